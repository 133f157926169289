import { listIntegers, STEP_OCTAVE_RANGE, VELOCITY_RANGE } from '@kleisma/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '../../components/section-label';
import { SegmentedControl } from '../../components/segmented-control';
import { Sheet } from '../../components/sheet';
import { SliderRow } from '../../components/slider-row';
import { formatSignedNumber } from '../../formatting/numbers';
import { DegreePicker } from './degree-picker';
import { StepEditorHeader } from './step-editor-header';
import { StepStatus } from './step-status';
import { useStepEditor } from './use-step-editor';

const OCTAVE_OPTIONS = listIntegers(STEP_OCTAVE_RANGE).map((octave) => ({
  value: octave,
  label: formatSignedNumber(octave),
}));

export function StepEditorSheet({ route }: StaticScreenProps<{ stepIndex: number }>): ReactElement {
  const { t } = useTranslation('sequencer');
  const [stepIndex, setStepIndex] = useState(route.params.stepIndex);
  const { step, changeStep, dragVelocity, endVelocityDrag } = useStepEditor(stepIndex);
  const title = t('editor.title', { stepNumber: stepIndex + 1 });
  const header = (
    <StepEditorHeader
      title={title}
      stepIndex={stepIndex}
      isOn={step.on}
      onSelectStep={setStepIndex}
      onToggle={(on) => changeStep({ on })}
    />
  );

  return (
    <Sheet title={title} header={header}>
      <View>
        <View className="gap-2.5 pb-1">
          <SectionLabel label={t('editor.degree')} />
          <DegreePicker
            selectedDegree={step.on ? step.degree : null}
            onSelect={(degree) => changeStep({ degree, on: true })}
          />
        </View>
        <StepStatus stepIndex={stepIndex} step={step} />
        <View className="gap-2.5 pb-4 pt-1.5">
          <SectionLabel label={t('editor.octave')} />
          <SegmentedControl
            label={t('editor.octave')}
            helpText={t('editor.octaveHelp')}
            options={OCTAVE_OPTIONS}
            value={step.octave}
            onChange={(octave) => changeStep({ octave })}
          />
        </View>
        <SectionLabel label={t('editor.velocity')} />
        <SliderRow
          label={t('editor.velocity')}
          leading={null}
          value={step.velocity}
          range={VELOCITY_RANGE}
          onChange={dragVelocity}
          onSlidingComplete={endVelocityDrag}
        />
      </View>
    </Sheet>
  );
}
