import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { COLORS, MAX_FONT_SCALE, type ColorName } from '../theme/tokens';

const SIZE_CLASSES = {
  caption: 'text-caption',
  detail: 'text-detail',
  body: 'text-body',
  heading: 'text-heading',
  title: 'text-title',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  display: 'font-display',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };
/** The display font defaults to old-style figures, which look uneven in names such as 19-TET. */
const DISPLAY_STYLE: TextStyle = { fontVariant: ['lining-nums'] };

interface AppTextProps extends TextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'bodyText',
  isTabular = false,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[
        { color: COLORS[color] },
        weight === 'display' && DISPLAY_STYLE,
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
