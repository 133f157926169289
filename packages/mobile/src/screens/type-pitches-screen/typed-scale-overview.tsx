import {
  DEGREE_COUNT_RANGE,
  isInRange,
  PitchTextError,
  type Degree,
  type PitchContext,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimatedPitchCircle } from '../../components/animated-pitch-circle';
import { AppText } from '../../components/app-text';
import { PITCH_INPUT_PROPS } from '../../components/pitch-input-props';
import { PreviewButton } from '../../components/preview-button';
import { TextField } from '../../components/text-field';
import { formatCentsWithUnit } from '../../formatting/numbers';
import { formatPitchTextError } from '../../formatting/pitch-text-error';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';

interface TypedScaleOverviewProps {
  context: PitchContext;
  periodText: string;
  period: Degree | PitchTextError;
  onChangePeriodText: (text: string) => void;
}

export function TypedScaleOverview({
  context,
  periodText,
  period,
  onChangePeriodText,
}: TypedScaleOverviewProps): ReactElement {
  const { t } = useTranslation(['typePitches', 'common']);
  const circleSize = useIsNarrowScreen() ? 112 : 132;
  const degreeCount = context.scale.degrees.length;
  const hasPeriodError = period instanceof PitchTextError;

  return (
    <View className="flex-row items-start gap-3">
      <View className="items-center">
        <AnimatedPitchCircle context={context} size={circleSize} />
        <AppText size="detail" color="detailText" isTabular>
          {t('common:noteCount', { count: degreeCount })}
        </AppText>
      </View>
      <View className="flex-1 gap-2 pt-3">
        <TextField
          {...PITCH_INPUT_PROPS}
          label={t('period')}
          accessibilityHint={t('periodHint')}
          value={periodText}
          suffix={hasPeriodError ? undefined : formatCentsWithUnit(period.cents)}
          errorMessage={hasPeriodError ? formatPitchTextError(period) : null}
          returnKeyType="done"
          onChangeText={onChangePeriodText}
        />
        <PreviewButton
          context={context}
          disabled={hasPeriodError || !isInRange(degreeCount, DEGREE_COUNT_RANGE)}
        />
      </View>
    </View>
  );
}
