import { clampToRange, type PitchContext } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimatedPitchCircle } from '../../components/animated-pitch-circle';
import { AppText } from '../../components/app-text';
import { BackButton } from '../../components/back-button';
import { IconButton } from '../../components/icon-button';
import type { TuningDescription } from './describe-tuning';

/** The circle takes this fraction of the height that the main control, keys and buttons leave. */
const CIRCLE_HEIGHT_FRACTION = 0.4;
const RESERVED_HEIGHT = 240;
const CIRCLE_SIZE_RANGE = { min: 104, max: 300 };

/** iOS shrinks a fitted text to 4 pt if its frame is rounded to just under a fixed line height. */
const FITTED_TITLE_STYLE = { lineHeight: undefined };

interface TuningOverviewProps {
  context: PitchContext;
  description: TuningDescription;
  screenHeight: number;
  isCompact: boolean;
  onRandomize: () => void;
}

export function TuningOverview({
  context,
  description,
  screenHeight,
  isCompact,
  onRandomize,
}: TuningOverviewProps): ReactElement {
  const { t } = useTranslation('explore');
  const circleSize = clampToRange(
    Math.round((screenHeight - RESERVED_HEIGHT) * CIRCLE_HEIGHT_FRACTION),
    CIRCLE_SIZE_RANGE,
  );

  return (
    <View className="px-4 pt-1">
      <View className="flex-row items-start">
        <View className="flex-1 pt-1.5">
          <BackButton />
        </View>
        <AnimatedPitchCircle context={context} size={circleSize} />
        <View className="flex-1 items-end pt-1.5">
          <View className="items-center gap-1">
            <IconButton
              icon="shuffle"
              label={t('surprise')}
              hitSlop={{ top: 3, right: 8, bottom: 32, left: 8 }}
              onPress={onRandomize}
            />
            <AppText
              aria-hidden
              size="caption"
              color="detailText"
              className="pointer-events-none text-center"
            >
              {t('surpriseCaption')}
            </AppText>
          </View>
        </View>
      </View>
      <AppText
        role="heading"
        size={isCompact ? 'heading' : 'title'}
        weight="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={FITTED_TITLE_STYLE}
        className="text-center"
      >
        {description.title}
      </AppText>
      <AppText size="detail" color="detailText" numberOfLines={1} isTabular className="text-center">
        {description.summary}
      </AppText>
    </View>
  );
}
