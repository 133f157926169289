import { Platform, type TextInputProps } from 'react-native';

/**
 * The keyboard for a typed pitch. Number pads have no slash or backslash, and `visible-password`
 * is the Android type that shows digits together with symbols.
 */
export const PITCH_INPUT_PROPS: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'none',
  autoComplete: 'off',
  importantForAutofill: 'no',
  spellCheck: false,
};
