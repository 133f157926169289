import { clampToRange, type PitchContext } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimatedPitchCircle } from '../../components/animated-pitch-circle';
import { AppText } from '../../components/app-text';
import { BackButton } from '../../components/back-button';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import type { TuningDescription } from './describe-tuning';

/** The circle takes this fraction of the height that the main control, keys and buttons leave. */
const CIRCLE_HEIGHT_FRACTION = 0.4;
const RESERVED_HEIGHT = 275;
const CIRCLE_SIZE_RANGE = { min: 110, max: 300 };

/** iOS shrinks a fitted text to 4 pt if its frame is rounded to just under a fixed line height. */
const FITTED_TITLE_STYLE = { lineHeight: undefined };
/** Leaves room for the circle on a 320 pt screen at the largest text size. */
const SURPRISE_BUTTON_STYLE = { paddingLeft: 12, paddingRight: 12 };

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

  const circle = <AnimatedPitchCircle context={context} size={circleSize} />;
  const alignmentClass = isCompact ? 'text-left' : 'text-center';
  const caption = (
    <>
      <AppText
        role="heading"
        size={isCompact ? 'heading' : 'title'}
        weight={isCompact ? 'semibold' : 'display'}
        numberOfLines={isCompact ? 2 : 1}
        adjustsFontSizeToFit
        style={FITTED_TITLE_STYLE}
        className={alignmentClass}
      >
        {description.title}
      </AppText>
      <AppText
        size="detail"
        color="detailText"
        numberOfLines={isCompact ? 2 : 1}
        isTabular
        className={alignmentClass}
      >
        {description.summary}
      </AppText>
    </>
  );

  // With the caption beside the circle, a short screen has room for two rows of controls.
  if (isCompact) {
    return (
      <View className="flex-row items-start gap-1 pl-4 pr-3 pt-1">
        <View className="flex-1">
          <View className="flex-row gap-2 py-1.5">
            <BackButton />
            <Button
              icon="shuffle"
              label={t('surprise')}
              style={SURPRISE_BUTTON_STYLE}
              onPress={onRandomize}
            />
          </View>
          {caption}
        </View>
        {circle}
      </View>
    );
  }

  return (
    <View className="px-4 pt-1">
      <View className="flex-row items-start">
        <View className="flex-1 pt-1.5">
          <BackButton />
        </View>
        {circle}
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
      {caption}
    </View>
  );
}
