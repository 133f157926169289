import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { SectionLabel } from '../../components/section-label';
import { Sheet } from '../../components/sheet';
import { GALAXY_GESTURES } from '../galaxy-screen/galaxy-gestures';
import { LEGEND_TOPICS, LegendArtwork } from './legend-artwork';

interface LegendRowProps {
  artwork: ReactElement;
  title: string;
  description: string;
}

function LegendRow({ artwork, title, description }: LegendRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-4">
      <View className="w-11 items-center">{artwork}</View>
      <View className="flex-1">
        <AppText weight="medium">{title}</AppText>
        <AppText size="detail" color="detailText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

export function GalaxyLegendSheet(): ReactElement {
  const { t } = useTranslation('galaxy');
  return (
    <Sheet title={t('legend.title')}>
      <SectionLabel label={t('legend.dots')} />
      {LEGEND_TOPICS.map((topic) => (
        <LegendRow
          key={topic}
          artwork={<LegendArtwork topic={topic} />}
          title={t(`legend.${topic}.title`)}
          description={t(`legend.${topic}.description`)}
        />
      ))}
      <SectionLabel label={t('legend.gestures')} />
      {GALAXY_GESTURES.map(({ gestureName, icon }) => (
        <LegendRow
          key={gestureName}
          artwork={<Icon name={icon} size={20} />}
          title={t(`gestures.${gestureName}.title`)}
          description={t(`gestures.${gestureName}.description`)}
        />
      ))}
    </Sheet>
  );
}
