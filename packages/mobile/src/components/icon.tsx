import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { COLORS, type ColorName } from '../theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessible label. */
export const Icon = memo(function Icon({
  name,
  size = 18,
  color = 'bodyText',
}: IconProps): ReactElement {
  // The square means stop. Feather's is an outline, which looks like an empty checkbox.
  if (name === 'square') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Rect x={4} y={4} width={16} height={16} rx={2.5} fill={COLORS[color]} />
      </Svg>
    );
  }
  return <Feather name={name} size={size} color={COLORS[color]} aria-hidden />;
});
