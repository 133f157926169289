import type { LaunchpadLayout } from '@kleisma/core';
import { StyleSheet, type ViewStyle } from 'react-native';

import { RADII } from '../../theme/tokens';

const MIN_REGULAR_CELL_SIZE = 28;

const SHAPE_STYLES = StyleSheet.create({
  regular: { flex: 1, margin: 2, borderRadius: RADII.cell },
  dense: { flex: 1, margin: 1, borderRadius: RADII.cell / 2 },
});

/** Returns the style that insets a cell or a row header within the area that responds to touch. */
export function getCellShapeStyle(layout: LaunchpadLayout): ViewStyle & { margin: number } {
  const isDense = Math.min(layout.rowHeight, layout.columnWidth) < MIN_REGULAR_CELL_SIZE;
  return isDense ? SHAPE_STYLES.dense : SHAPE_STYLES.regular;
}
