import { getPeriodDegree, type PitchContext } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { PitchCircle } from '../../components/pitch-circle';
import { PreviewButton } from '../../components/preview-button';
import { formatPeriod, formatScaleSummary } from '../../formatting/scale-summary';
import { useIsTabletScreen } from '../../hooks/use-is-tablet-screen';
import { usePreviewDegreeIndex } from '../../hooks/use-scale-preview';
import { ActivateScaleButton } from './activate-scale-button';

/** A longer name uses the heading size, so that it fits three lines on a small phone. */
const MAX_TITLE_LENGTH = 30;

export function ScaleOverview({ context }: { context: PitchContext }): ReactElement {
  const { scale } = context;
  const circleSize = useIsTabletScreen() ? 260 : 180;
  const litDegreeIndex = usePreviewDegreeIndex(context);
  const periodText = formatPeriod(getPeriodDegree(scale));

  return (
    <View className="items-center gap-1">
      <PitchCircle pitches={scale} size={circleSize} litDegreeIndex={litDegreeIndex} />
      <AppText
        role="heading"
        size={scale.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        weight="display"
        className="max-w-full text-center"
      >
        {scale.name}
      </AppText>
      <AppText size="detail" color="detailText" className="max-w-full text-center">
        {formatScaleSummary(scale, periodText)}
      </AppText>
      <View className="mt-2 flex-row gap-2 self-stretch">
        <PreviewButton context={context} size="large" className="flex-1" />
        <ActivateScaleButton scaleId={scale.id} />
      </View>
    </View>
  );
}
