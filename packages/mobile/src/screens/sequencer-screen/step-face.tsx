import { VELOCITY_RANGE, type Step } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/app-text';
import { formatCents, formatSignedNumber } from '../../formatting/numbers';
import { useIsTabletScreen } from '../../hooks/use-is-tablet-screen';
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
  /** Shown on tablets. `undefined` for a step without a pitch. */
  cents: number | undefined;
  appearance: StepAppearance;
}

/** Shows the step's number and, while it is on, its degree, octave and velocity. */
export function StepFace({ stepNumber, step, cents, appearance }: StepFaceProps): ReactElement {
  const isTabletScreen = useIsTabletScreen();
  const degreeStyle = { color: appearance.degreeColor };
  const isLabelWide = step.degree >= 10 && step.octave !== 0;
  const phoneDegreeSize = isLabelWide ? 'detail' : 'heading';
  return (
    <View
      className={`flex-1 justify-between rounded-cell border border-transparent ${isTabletScreen ? 'px-2.5 pb-2.5 pt-1.5' : 'px-1 pb-1.5 pt-0.5'}`}
      style={appearance.surfaceStyle}
    >
      <AppText size={isTabletScreen ? 'detail' : 'caption'} color={appearance.numberColor}>
        {stepNumber}
      </AppText>
      {step.on && (
        <>
          <View className="-m-1 flex-row justify-center">
            <AppText
              size={isTabletScreen ? 'title' : phoneDegreeSize}
              weight="semibold"
              style={degreeStyle}
            >
              {step.degree}
            </AppText>
            {step.octave !== 0 && (
              <AppText
                size={isTabletScreen ? 'body' : 'caption'}
                weight="medium"
                style={degreeStyle}
              >
                {formatSignedNumber(step.octave)}
              </AppText>
            )}
          </View>
          {isTabletScreen && cents !== undefined && (
            <AppText
              size="detail"
              className="absolute inset-x-0 bottom-5 text-center"
              style={degreeStyle}
            >
              {formatCents(cents)}
            </AppText>
          )}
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
