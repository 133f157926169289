import type { Degree } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Icon } from '../../../components/icon';
import { PitchDot } from '../../../components/pitch-dot';
import { Touchable } from '../../../components/touchable';
import { formatSpokenInterval } from '../../../formatting/interval-name';
import { formatCents, formatRatio } from '../../../formatting/numbers';

interface DegreeChipProps {
  degree: Degree;
  onPlay: (degree: Degree) => void;
  onRemove: (degree: Degree) => void;
  onMeasure: (degree: Degree, layout: LayoutRectangle) => void;
}

/** One degree of the draft. The root has no remove button. */
export const DegreeChip = memo(function DegreeChip({
  degree,
  onPlay,
  onRemove,
  onMeasure,
}: DegreeChipProps): ReactElement {
  const { t } = useTranslation('galaxy');
  const isRoot = degree.cents === 0;
  const interval = formatSpokenInterval(degree);
  const caption = [formatRatio(degree), degree.label].filter(Boolean).join(' · ');

  return (
    <View
      onLayout={(event) => onMeasure(degree, event.nativeEvent.layout)}
      className="min-h-[44px] flex-row rounded-key bg-controlBackground"
    >
      <Touchable
        aria-label={t('tray.play', { interval })}
        onPress={() => onPlay(degree)}
        className={`flex-row items-center gap-2 pl-2.5 ${isRoot ? 'pr-3' : 'pr-0'}`}
      >
        <PitchDot cents={degree.cents} size={8} />
        <View className="max-w-[120px]">
          <AppText size="detail" weight="medium">
            {formatCents(degree.cents)}
          </AppText>
          <AppText size="caption" color="detailText" numberOfLines={1}>
            {caption || t('tray.cents')}
          </AppText>
        </View>
      </Touchable>
      {!isRoot && (
        <Touchable
          aria-label={t('tray.remove', { interval })}
          hitSlop={{ left: 12 }}
          onPress={() => onRemove(degree)}
          className="w-8 items-center justify-center"
        >
          <Icon name="x" size={14} color="detailText" />
        </Touchable>
      )}
    </View>
  );
});
