import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { COLORS, type ColorName } from '../theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessible label. */
export function Icon({ name, size = 18, color = 'bodyText' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={COLORS[color]} aria-hidden />;
}
