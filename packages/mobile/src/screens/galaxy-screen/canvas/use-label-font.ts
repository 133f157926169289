import type { MeasuredLabel } from '@kleisma/core';
import { useFont, type SkFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatCents } from '../../../formatting/numbers';
import { FONT_ASSETS } from '../../../theme/fonts';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '../../../theme/tokens';

const LABEL_CHARACTERS = '0123456789.';

interface LabelFont {
  font: SkFont;
  measureLabel: (cents: number) => MeasuredLabel;
}

/** `drawText` applies no kerning, so a label is as wide as its characters together. */
function createLabelFont(font: SkFont, fontSize: number): LabelFont {
  font.setLinearMetrics(true);
  // `getTextWidth` truncates each width to an integer on iOS and Android.
  const characterWidths = font.getGlyphWidths(font.getGlyphIDs(LABEL_CHARACTERS));
  const labelsByCents = new Map<number, MeasuredLabel>();

  function measureLabel(cents: number): MeasuredLabel {
    const cachedLabel = labelsByCents.get(cents);
    if (cachedLabel) return cachedLabel;
    const text = formatCents(cents);
    const width = [...text].reduce(
      (sum, character) => sum + characterWidths[LABEL_CHARACTERS.indexOf(character)],
      0,
    );
    const label = { text, width, height: fontSize };
    labelsByCents.set(cents, label);
    return label;
  }

  return { font, measureLabel };
}

/** Returns the font of the cents labels at the system text size, or `null` while it loads. */
export function useLabelFont(): LabelFont | null {
  const { fontScale } = useWindowDimensions();
  const fontSize = TEXT_SIZES.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const font = useFont(FONT_ASSETS[FONT_FAMILIES.medium], fontSize);
  return useMemo(() => font && createLabelFont(font, fontSize), [font, fontSize]);
}
