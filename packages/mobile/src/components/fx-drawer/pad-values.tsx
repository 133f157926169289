import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

import { COLORS, FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '../../theme/tokens';
import type { PadDisplay } from './use-pad-display';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const STYLES = StyleSheet.create({
  container: { pointerEvents: 'none' },
  text: {
    padding: 0,
    color: COLORS.detailText,
    fontFamily: FONT_FAMILIES.regular,
    fontVariant: ['tabular-nums'],
  },
});

interface PadValuesProps {
  display: SharedValue<PadDisplay>;
  textSize: keyof typeof TEXT_SIZES;
}

/** A read-only TextInput, because Reanimated can set its text without a render, unlike a Text's. */
export function PadValues({ display, textSize }: PadValuesProps): ReactElement {
  const textProps = useAnimatedProps(() => {
    const { valueText } = display.get();
    return { text: valueText, defaultValue: valueText };
  });
  return (
    <View aria-hidden style={STYLES.container}>
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        animatedProps={textProps}
        style={[STYLES.text, { fontSize: TEXT_SIZES[textSize].fontSize }]}
      />
    </View>
  );
}
