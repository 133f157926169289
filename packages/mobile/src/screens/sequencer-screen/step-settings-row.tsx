import { STEP_COUNT_RANGE, STEP_LENGTHS } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { ControlLabel } from '../../components/control-label';
import { PatternToolsButton } from '../../components/pattern/pattern-tools-button';
import { Stepper } from '../../components/stepper';
import { useDialogs } from '../../dialogs/use-dialogs';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { useEditPattern, usePattern } from '../../hooks/use-pattern';

/** The active step count, the step length and the button that opens the step tools. */
export function StepSettingsRow(): ReactElement {
  const { t } = useTranslation('sequencer');
  const { requestChoice } = useDialogs();
  const isNarrowScreen = useIsNarrowScreen();
  const editPattern = useEditPattern();
  const stepCount = usePattern((pattern) => pattern.stepCount);
  const stepLength = usePattern((pattern) => pattern.stepLength);

  async function selectStepLength(): Promise<void> {
    const selectedLength = await requestChoice({
      title: t('stepLength.title'),
      message: t('stepLength.help'),
      choices: STEP_LENGTHS.map((value) => ({
        value,
        label: value,
        description: t(`stepLength.names.${value}`),
      })),
      selectedValue: stepLength,
    });
    if (selectedLength) editPattern((pattern) => ({ ...pattern, stepLength: selectedLength }));
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-2">
      <View className="flex-row items-center gap-2">
        <ControlLabel label={t('stepCount.label')} helpText={t('stepCount.help')} />
        <Stepper
          label={t('stepCount.label')}
          helpText={t('stepCount.help')}
          value={stepCount}
          range={STEP_COUNT_RANGE}
          onChange={(count) => editPattern((pattern) => ({ ...pattern, stepCount: count }))}
        />
      </View>
      <View className="flex-row items-center gap-2">
        {!isNarrowScreen && (
          <ControlLabel label={t('stepLength.label')} helpText={t('stepLength.help')} />
        )}
        <Button
          label={stepLength}
          aria-label={t('stepLength.button', { stepLength })}
          trailingIcon="chevron-down"
          onPress={selectStepLength}
        />
        <PatternToolsButton layer="steps" />
      </View>
    </View>
  );
}
