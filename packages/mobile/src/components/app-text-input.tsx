import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';

import { COLORS, MAX_FONT_SCALE } from '../theme/tokens';

/** A TextInput in the app's font and colours, without a container. */
export function AppTextInput({
  className = '',
  ...inputProps
}: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  return (
    <TextInput
      autoCorrect={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS.captionText}
      cursorColor={COLORS.accent}
      selectionColor={COLORS.captionText}
      className={`min-w-0 flex-1 font-regular text-body text-bodyText ${className}`}
      {...inputProps}
    />
  );
}
