import { VELOCITY_RANGE, type Step } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/app-text';
import { formatSignedNumber } from '../../formatting/numbers';
import type { ColorName } from '../../theme/tokens';

export interface StepAppearance {
  surfaceStyle: ViewStyle;
  numberColor: ColorName;
  degreeColor: string;
  velocityColor: string;
}

interface StepFaceProps {
  stepNumber: number;
  step: Step;
  appearance: StepAppearance;
}

/** Shows the step's number and, while it is on, its degree, octave and velocity. */
export function StepFace({ stepNumber, step, appearance }: StepFaceProps): ReactElement {
  const degreeStyle = { color: appearance.degreeColor };
  const isLabelWide = step.degree >= 10 && step.octave !== 0;
  return (
    <View
      className="flex-1 justify-between rounded-cell border border-transparent px-1 pb-1.5 pt-0.5"
      style={appearance.surfaceStyle}
    >
      <AppText size="caption" color={appearance.numberColor}>
        {stepNumber}
      </AppText>
      {step.on && (
        <>
          <View className="-m-1 flex-row justify-center">
            <AppText
              size={isLabelWide ? 'detail' : 'heading'}
              weight="semibold"
              style={degreeStyle}
            >
              {step.degree}
            </AppText>
            {step.octave !== 0 && (
              <AppText size="caption" weight="medium" style={degreeStyle}>
                {formatSignedNumber(step.octave)}
              </AppText>
            )}
          </View>

          <View
            className="h-[3px] min-w-[3px] rounded-full"
            style={{
              width: `${(100 * step.velocity) / VELOCITY_RANGE.max}%`,
              backgroundColor: appearance.velocityColor,
            }}
          />
        </>
      )}
    </View>
  );
}
