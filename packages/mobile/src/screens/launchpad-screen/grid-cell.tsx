import type { GridCellAddress, LaunchpadLayout } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { getActivationProps } from '../../components/accessibility-props';
import { i18n } from '../../locales/i18n';
import { getPitchColor } from '../../theme/pitch-color';
import { COLORS } from '../../theme/tokens';
import { CellGlow } from './cell-glow';
import { getCellShape } from './cell-shape';

const COLUMNS_PER_GROUP = 4;
const LIT_OPACITY = 0.82;

/** An empty cell is translucent, so that the playhead shows through it. */
const EMPTY_STYLES = StyleSheet.create({
  groupStart: { backgroundColor: COLORS.accent, opacity: 0.1 },
  regular: { backgroundColor: COLORS.accent, opacity: 0.055 },
});

export interface GridCellProps extends GridCellAddress {
  isOn: boolean;
  cents: number;
  layout: LaunchpadLayout;
  playhead: SharedValue<number>;
  /** Called by a screen reader. The grid's gesture handles touches. */
  onToggle: (cell: GridCellAddress) => void;
}

/** Up to 384 of these are mounted, so an empty cell is one view with no hook. */
export const GridCell = memo(function GridCell({
  degreeIndex,
  columnIndex,
  isOn,
  cents,
  layout,
  playhead,
  onToggle,
}: GridCellProps): ReactElement {
  const shape = getCellShape(layout, layout.columnWidth);
  const emptyStyle =
    columnIndex % COLUMNS_PER_GROUP === 0 ? EMPTY_STYLES.groupStart : EMPTY_STYLES.regular;
  return (
    <View
      role="checkbox"
      aria-label={i18n.t('launchpad:cell', { degree: degreeIndex, columnNumber: columnIndex + 1 })}
      aria-checked={isOn}
      style={[shape, isOn ? { backgroundColor: getPitchColor(cents, LIT_OPACITY) } : emptyStyle]}
      {...getActivationProps(() => onToggle({ degreeIndex, columnIndex }))}
    >
      {isOn && (
        <CellGlow
          cents={cents}
          columnIndex={columnIndex}
          borderRadius={shape.borderRadius}
          playhead={playhead}
        />
      )}
    </View>
  );
});
