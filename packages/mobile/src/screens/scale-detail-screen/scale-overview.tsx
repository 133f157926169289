import { getPeriodDegree, isSamePitch, OCTAVE_CENTS, type PitchContext } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { PitchCircle } from '../../components/pitch-circle';
import { PreviewButton } from '../../components/preview-button';
import { formatPitch } from '../../formatting/numbers';
import { formatScaleSummary } from '../../formatting/scale-summary';
import { usePreviewDegreeIndex } from '../../hooks/use-scale-preview';
import { useSetting, useUpdateSettings } from '../../hooks/use-studio';

/** A longer name uses the heading size, so that it fits three lines on a small phone. */
const MAX_TITLE_LENGTH = 30;

export function ScaleOverview({ context }: { context: PitchContext }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { scale } = context;
  const litDegreeIndex = usePreviewDegreeIndex(context);
  const isActive = useSetting('activeScaleId') === scale.id;
  const updateSettings = useUpdateSettings();

  const periodText = isSamePitch(scale.periodCents, OCTAVE_CENTS)
    ? t('detail.repeatsAtOctave')
    : t('detail.repeatsAt', { period: formatPitch(getPeriodDegree(scale)) });

  return (
    <View className="items-center gap-1">
      <PitchCircle pitches={scale} size={180} litDegreeIndex={litDegreeIndex} />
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
        <Button
          size="large"
          variant={isActive ? 'secondary' : 'primary'}
          icon={isActive ? 'check-circle' : undefined}
          label={t(isActive ? 'detail.active' : 'common:actions.activate')}
          className="flex-1"
          onPress={() => updateSettings({ activeScaleId: scale.id })}
        />
      </View>
    </View>
  );
}
