import { getFrequencyHz, type Step } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { formatFrequencyHz } from '../../formatting/numbers';
import { useEditPattern, usePattern } from '../../hooks/use-pattern';
import { useActivePitchContext } from '../../hooks/use-pitch-context';

interface StepStatusProps {
  stepIndex: number;
  step: Step;
}

/**
 * Says what the step plays or why it is silent. It is always present, so that the sheet's buttons
 * do not move from one step to the next.
 */
export function StepStatus({ stepIndex, step }: StepStatusProps): ReactElement {
  const { t } = useTranslation('sequencer');
  const editPattern = useEditPattern();
  const context = useActivePitchContext();
  const stepCount = usePattern((pattern) => pattern.stepCount);
  const isOutOfRange = step.on && step.degree >= context.scale.degrees.length;
  const isInactive = !isOutOfRange && stepIndex >= stepCount;

  function formatStatus(): string {
    if (isOutOfRange) return t('editor.status.outOfRange', { degree: step.degree });
    if (isInactive) return t('editor.status.inactive', { stepCount });
    if (!step.on) return t('editor.status.rest');
    const frequencyHz = getFrequencyHz(context, step.degree, step.octave);
    return t('editor.status.sounding', { frequencyHz: formatFrequencyHz(frequencyHz) });
  }

  const hasWarning = isOutOfRange || isInactive;
  const color = hasWarning ? 'warning' : 'detailText';
  return (
    <View aria-live="polite" className="min-h-[38px] flex-row items-center gap-2">
      <Icon name={step.on && !hasWarning ? 'volume-2' : 'volume-x'} size={16} color={color} />
      <AppText size="detail" color={color} className="flex-1">
        {formatStatus()}
      </AppText>
      {isInactive && (
        <Button
          label={t('editor.extendLoop')}
          onPress={() => editPattern((pattern) => ({ ...pattern, stepCount: stepIndex + 1 }))}
        />
      )}
    </View>
  );
}
