import {
  createEqualDivisionPitches,
  formatEqualDivisionName,
  getBuiltInScale,
  type EqualDivision,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { PitchCircle } from '../../components/pitch-circle';
import { Touchable } from '../../components/touchable';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';

const ARTWORK_SCALE = getBuiltInScale('53-tet-chromatic');

interface ExploreCardProps {
  /** The tuning that the search query names, if any. */
  equalDivision: EqualDivision | null;
}

export function ExploreCard({ equalDivision }: ExploreCardProps): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useLibraryNavigation();
  const title = equalDivision
    ? t('explore.offerTitle', { name: formatEqualDivisionName(equalDivision) })
    : t('explore.title');
  const description = t(equalDivision ? 'explore.offerDescription' : 'explore.description');
  const pitches = equalDivision ? createEqualDivisionPitches(equalDivision) : ARTWORK_SCALE;

  return (
    <Card className="mx-4 mb-2 mt-1">
      <Touchable
        aria-label={title}
        accessibilityHint={description}
        onPress={() =>
          navigation.navigate('ExploreTunings', equalDivision ? { equalDivision } : undefined)
        }
        className="flex-row items-center gap-3 px-3 py-2.5"
      >
        <View className="items-center justify-center">
          <PitchCircle pitches={pitches} size={42} />
          <View className="absolute">
            <Icon name="compass" color="accent" />
          </View>
        </View>
        <View className="flex-1">
          <AppText weight="semibold">{title}</AppText>
          <AppText size="detail" color="detailText">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-right" color="detailText" />
      </Touchable>
    </Card>
  );
}
