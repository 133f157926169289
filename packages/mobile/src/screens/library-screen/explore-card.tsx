import type { ScalePitches } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { PitchCircle } from '../../components/pitch-circle';
import { Touchable } from '../../components/touchable';

interface ExploreCardProps {
  title: string;
  description: string;
  pitches: ScalePitches;
  onPress: () => void;
}

export function ExploreCard({
  title,
  description,
  pitches,
  onPress,
}: ExploreCardProps): ReactElement {
  return (
    <Card className="mx-4 mb-2 mt-1">
      <Touchable
        aria-label={title}
        accessibilityHint={description}
        onPress={onPress}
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
