import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'onAccent' },
  secondary: { background: 'bg-controlBackground', color: 'bodyText' },
  plain: { background: 'bg-transparent', color: 'detailText' },
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  className = '',
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      hitSlop={3}
      className={`h-[38px] w-[38px] items-center justify-center rounded-full ${background} ${className}`}
      {...pressableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
