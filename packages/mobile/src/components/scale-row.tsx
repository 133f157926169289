import { selectAutoTuning, type Scale } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatScaleSummary } from '../formatting/scale-summary';
import { formatTuningName } from '../formatting/tuning-name';
import { useStudio } from '../hooks/use-studio';
import { AppText } from './app-text';
import { Icon } from './icon';
import { PitchCircle } from './pitch-circle';
import { ScalePreviewButton } from './scale-preview-button';
import { Touchable } from './touchable';

interface ScaleRowProps {
  scale: Scale;
  /** Ends the second line. Defaults to the best-fit tuning. */
  detail?: string;
  onOpen: (scale: Scale) => void;
}

export const ScaleRow = memo(function ScaleRow({
  scale,
  detail = formatTuningName(selectAutoTuning(scale), scale),
  onOpen,
}: ScaleRowProps): ReactElement {
  const { t } = useTranslation('library');
  const isActive = useStudio((data) => data.settings.activeScaleId === scale.id);
  // The tradition is a separate text, so that it alone is truncated on a narrow screen.
  const tradition = scale.tradition ?? '';
  const summary = formatScaleSummary(scale, detail);

  return (
    <View
      className={`grow flex-row items-center border-b border-divider pr-4 ${isActive ? 'bg-panelBackground' : 'bg-transparent'}`}
    >
      <Touchable
        aria-label={t(isActive ? 'row.activeLabel' : 'row.label', { name: scale.name, summary })}
        onPress={() => onOpen(scale)}
        className="min-h-[65px] flex-1 flex-row items-center gap-3.5 py-2 pl-4 pr-1"
      >
        <PitchCircle pitches={scale} size={44} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <AppText weight="medium" numberOfLines={2} className="shrink">
              {scale.name}
            </AppText>
            {isActive && <Icon name="check-circle" size={14} color="accent" />}
          </View>
          <View className="flex-row">
            <AppText size="detail" color="detailText" numberOfLines={1} className="shrink">
              {tradition}
            </AppText>
            <AppText size="detail" color="detailText" className="shrink-0">
              {summary.slice(tradition.length)}
            </AppText>
          </View>
        </View>
      </Touchable>
      <ScalePreviewButton scale={scale} />
    </View>
  );
});
