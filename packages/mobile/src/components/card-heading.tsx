import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface CardHeadingProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description?: string;
  trailing?: ReactNode;
}

/** An icon tile beside a title, for the top of a card. */
export function CardHeading({
  icon,
  iconColor,
  title,
  description,
  trailing,
}: CardHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-9 w-9 items-center justify-center rounded-cell bg-controlBackground">
        <Icon name={icon} size={17} color={iconColor} />
      </View>
      <View className="flex-1">
        <AppText weight="medium">{title}</AppText>
        {description !== undefined && (
          <AppText size="detail" color="detailText">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
