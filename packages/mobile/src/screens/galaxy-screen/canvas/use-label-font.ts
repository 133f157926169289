import type { MeasuredLabel } from '@kleisma/core';
import { useFont, type SkFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatCents } from '../../../formatting/numbers';
import { FONT_ASSETS } from '../../../theme/fonts';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '../../../theme/tokens';

const LABEL_CHARACTERS = '0123456789.';

export interface LabelGlyphs {
  font: SkFont;
  fontSize: number;
  glyphsByCharacter: Record<string, { id: number; width: number }>;
}

interface LabelFont {
  glyphs: LabelGlyphs;
  measureLabel: (cents: number) => MeasuredLabel;
}

/** Labels are drawn without kerning, so each is as wide as its characters together. */
function createLabelFont(font: SkFont, fontSize: number): LabelFont {
  font.setLinearMetrics(true);
  const glyphIds = font.getGlyphIDs(LABEL_CHARACTERS);
  // `getTextWidth` truncates each width to an integer on iOS and Android.
  const glyphWidths = font.getGlyphWidths(glyphIds);
  const glyphsByCharacter = Object.fromEntries(
    [...LABEL_CHARACTERS].map((character, index) => [
      character,
      { id: glyphIds[index], width: glyphWidths[index] },
    ]),
  );
  const labelsByCents = new Map<number, MeasuredLabel>();

  function measureLabel(cents: number): MeasuredLabel {
    const cachedLabel = labelsByCents.get(cents);
    if (cachedLabel) return cachedLabel;
    const text = formatCents(cents);
    const width = [...text].reduce((sum, character) => sum + glyphsByCharacter[character].width, 0);
    const label = { text, width, height: fontSize };
    labelsByCents.set(cents, label);
    return label;
  }

  return { glyphs: { font, fontSize, glyphsByCharacter }, measureLabel };
}

/** Returns the font of the cents labels at the system text size, or `null` while it loads. */
export function useLabelFont(): LabelFont | null {
  const { fontScale } = useWindowDimensions();
  const fontSize = TEXT_SIZES.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const font = useFont(FONT_ASSETS[FONT_FAMILIES.medium], fontSize);
  return useMemo(() => font && createLabelFont(font, fontSize), [font, fontSize]);
}
