import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { getPitchColor } from '../../theme/pitch-color';
import { COLORS, FONT_FAMILIES, MAX_FONT_SCALE, RADII } from '../../theme/tokens';

/** The distance from a key to the edges of the cell that responds to touches. */
const KEY_INSET = 1.5;
const KEY_BOTTOM_OPACITY = 0.22;
const MIN_TALL_CELL_HEIGHT = 92;
const MIN_REGULAR_CELL_HEIGHT = 46;
const MIN_REGULAR_CELL_WIDTH = 42;
const MIN_LARGE_CELL_SIZE = { width: 90, height: 180 };
/** A cell of this width fits four-digit cents at the largest text scale. */
const MIN_SCALABLE_CELL_WIDTH = 52;

interface KeyStyles {
  key: ViewStyle;
  degree: TextStyle;
  caption: TextStyle;
  topCaption: TextStyle;
  colorBar: ViewStyle;
}

interface KeyMetrics {
  degreeFontSize: number;
  captionFontSize: number;
  barHeight: number;
  spacing: number;
  borderRadius: number;
}

function createKeyStyles(metrics: KeyMetrics): KeyStyles {
  const { degreeFontSize, captionFontSize, barHeight, spacing, borderRadius } = metrics;
  return StyleSheet.create({
    key: { alignItems: 'center', justifyContent: 'flex-end', margin: KEY_INSET, borderRadius },
    degree: {
      color: COLORS.bodyText,
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: degreeFontSize,
      lineHeight: degreeFontSize + 3,
    },
    caption: {
      color: COLORS.keyCaptionText,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: captionFontSize,
      lineHeight: captionFontSize + 3,
    },
    topCaption: { position: 'absolute', top: 8 },
    colorBar: {
      width: 18,
      height: barHeight,
      marginTop: spacing - 2,
      marginBottom: spacing,
      borderRadius: barHeight,
    },
  });
}

const LARGE_STYLES = createKeyStyles({
  degreeFontSize: 26,
  captionFontSize: 15,
  barHeight: 4,
  spacing: 12,
  borderRadius: RADII.key,
});
const TALL_STYLES = createKeyStyles({
  degreeFontSize: 18,
  captionFontSize: 11,
  barHeight: 3,
  spacing: 7,
  borderRadius: RADII.key,
});
const REGULAR_STYLES = createKeyStyles({
  degreeFontSize: 15,
  captionFontSize: 11,
  barHeight: 2,
  spacing: 4,
  borderRadius: RADII.cell,
});
const COMPACT_STYLES = createKeyStyles({
  degreeFontSize: 13,
  captionFontSize: 10,
  barHeight: 2,
  spacing: 3,
  borderRadius: RADII.cell,
});

export const STATE_STYLES = StyleSheet.create({
  soundingText: { color: COLORS.onAccent },
  unplayableKey: { opacity: 0.35 },
});

/** Returns the largest labels that fit a cell, and how far the system may enlarge them. */
export function getKeyVariant(
  cellWidth: number,
  cellHeight: number,
): { styles: KeyStyles; isTall: boolean; maxFontScale: number } {
  const isTall = cellHeight >= MIN_TALL_CELL_HEIGHT;
  const maxFontScale = isTall && cellWidth >= MIN_SCALABLE_CELL_WIDTH ? MAX_FONT_SCALE : 1;
  if (cellWidth < MIN_REGULAR_CELL_WIDTH || cellHeight < MIN_REGULAR_CELL_HEIGHT) {
    return { styles: COMPACT_STYLES, isTall, maxFontScale };
  }
  if (cellWidth >= MIN_LARGE_CELL_SIZE.width && cellHeight >= MIN_LARGE_CELL_SIZE.height) {
    return { styles: LARGE_STYLES, isTall, maxFontScale };
  }
  return { styles: isTall ? TALL_STYLES : REGULAR_STYLES, isTall, maxFontScale };
}

export function getKeySurfaceStyle(
  cents: number,
  cellWidth: number,
  cellHeight: number,
  isSounding: boolean,
): ViewStyle & { backgroundImage?: string } {
  const size = { width: cellWidth - 2 * KEY_INSET, height: cellHeight - 2 * KEY_INSET };
  if (isSounding) {
    const glow = `0 0 16px ${getPitchColor(cents, 0.55)}`;
    return { ...size, backgroundColor: getPitchColor(cents), boxShadow: glow };
  }
  const tint = getPitchColor(cents, KEY_BOTTOM_OPACITY);
  const gradient = `linear-gradient(${getPitchColor(cents, 0)}, ${tint})`;
  return {
    ...size,
    backgroundColor: COLORS.panelBackground,
    // Like a CSS vendor prefix: React Native reads the first name, standard CSS the second.
    experimental_backgroundImage: gradient,
    backgroundImage: gradient,
  };
}
