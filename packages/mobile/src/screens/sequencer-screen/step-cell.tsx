import { toggleStep } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Touchable } from '../../components/touchable';
import { useHaptic } from '../../hooks/use-haptic';
import { useEditPattern, usePattern } from '../../hooks/use-pattern';
import { getRestingAppearance, getSoundingAppearance } from './step-appearance';
import { StepFace } from './step-face';
import { formatStepLabel } from './step-label';

const STYLES = StyleSheet.create({
  soundingFace: { position: 'absolute', inset: 2, pointerEvents: 'none' },
});

interface StepCellProps {
  stepIndex: number;
  degreeCents: readonly number[];
  playhead: SharedValue<number>;
}

/** A tap opens the step editor and a long press toggles the step. */
export const StepCell = memo(function StepCell({
  stepIndex,
  degreeCents,
  playhead,
}: StepCellProps): ReactElement {
  const { t } = useTranslation('sequencer');
  const navigation = useNavigation();
  const editPattern = useEditPattern();
  const triggerHaptic = useHaptic();
  const step = usePattern((pattern) => pattern.steps[stepIndex]);
  const isActive = usePattern((pattern) => stepIndex < pattern.stepCount);
  const soundingStyle = useAnimatedStyle(() => ({ opacity: playhead.get() === stepIndex ? 1 : 0 }));
  const stepNumber = stepIndex + 1;
  const cents = step.on ? degreeCents.at(step.degree) : undefined;

  function handleLongPress(): void {
    triggerHaptic();
    editPattern((pattern) => toggleStep(pattern, stepIndex));
  }

  return (
    <Touchable
      aria-label={formatStepLabel(stepNumber, step, cents)}
      accessibilityHint={isActive ? undefined : t('cell.inactiveHint')}
      accessibilityActions={[{ name: 'longpress', label: t('cell.toggle') }]}
      onAccessibilityAction={handleLongPress}
      onPress={() => navigation.navigate('StepEditor', { stepIndex })}
      onLongPress={handleLongPress}
      className="flex-1 p-0.5"
    >
      <StepFace
        stepNumber={stepNumber}
        step={step}
        cents={cents}
        appearance={getRestingAppearance(cents, isActive)}
      />
      {isActive && (
        <Animated.View
          aria-hidden
          testID="sounding-step"
          style={[STYLES.soundingFace, soundingStyle]}
        >
          <StepFace
            stepNumber={stepNumber}
            step={step}
            cents={cents}
            appearance={getSoundingAppearance(cents)}
          />
        </Animated.View>
      )}
    </Touchable>
  );
});
