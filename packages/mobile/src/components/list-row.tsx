import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ListRowProps extends Omit<PressableProps, 'children'> {
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  trailing?: ReactNode;
}

/** A pressable row for menus, pickers and cards. It includes its side padding. */
export function ListRow({
  label,
  description,
  icon,
  color = 'bodyText',
  trailing,
  className = '',
  ...pressableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      className={`min-h-[50px] flex-row items-center gap-3.5 px-4 py-2 ${className}`}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={19} color={color} />}
      <View className="flex-1">
        <AppText weight="medium" color={color}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText size="detail" color="detailText">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
