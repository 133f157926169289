import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'onAccent', weight: 'semibold' },
  secondary: { background: 'bg-controlBackground', color: 'bodyText', weight: 'medium' },
  danger: { background: 'bg-danger', color: 'onAccent', weight: 'semibold' },
} as const satisfies Record<string, { background: string; color: ColorName; weight: string }>;

const SIZES = {
  regular: { container: 'min-h-[38px] px-4', textSize: 'detail', iconSize: 15, hitSlop: 3 },
  large: { container: 'min-h-[46px] px-5', textSize: 'body', iconSize: 17, hitSlop: 0 },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Button({
  label,
  variant = 'secondary',
  size = 'regular',
  icon,
  trailingIcon,
  className = '',
  ...pressableProps
}: ButtonProps): ReactElement {
  const { background, color, weight } = VARIANTS[variant];
  const { container, textSize, iconSize, hitSlop } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      hitSlop={hitSlop}
      className={`flex-row items-center justify-center gap-1.5 rounded-full ${background} ${container} ${className}`}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText size={textSize} weight={weight} color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}
