import type { GridCellAddress } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { getActivationProps } from '../../components/accessibility-props';
import { i18n } from '../../locales/i18n';
import { COLORS } from '../../theme/tokens';

const COLUMNS_PER_GROUP = 4;

const EMPTY_STYLES = StyleSheet.create({
  groupStart: { backgroundColor: COLORS.divider },
  regular: { backgroundColor: COLORS.panelBackground },
});

interface GridCellProps extends GridCellAddress {
  /** `null` while the cell is off, so that a change of scale does not render the empty cells. */
  litColor: string | null;
  shapeStyle: ViewStyle;
  /** Called by a screen reader. The grid's gesture handles touches. */
  onToggle: (cell: GridCellAddress) => void;
}

/** Up to 384 of these are mounted, so each is one view with no hook. */
export const GridCell = memo(function GridCell({
  degreeIndex,
  columnIndex,
  litColor,
  shapeStyle,
  onToggle,
}: GridCellProps): ReactElement {
  const emptyStyle =
    columnIndex % COLUMNS_PER_GROUP === 0 ? EMPTY_STYLES.groupStart : EMPTY_STYLES.regular;
  return (
    <View
      role="checkbox"
      aria-label={i18n.t('launchpad:cell', { degree: degreeIndex, columnNumber: columnIndex + 1 })}
      aria-checked={litColor !== null}
      style={[shapeStyle, litColor === null ? emptyStyle : { backgroundColor: litColor }]}
      {...getActivationProps(() => onToggle({ degreeIndex, columnIndex }))}
    />
  );
});
