import { isGridCellOn, listVisibleDegrees, type LaunchpadViewport } from '@kleisma/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { getSoundingSurfaceStyle } from '../../components/pattern/sounding-style';
import { usePattern } from '../../hooks/use-pattern';
import { getCellShapeStyle } from './cell-shape';

const STYLES = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  cell: { position: 'absolute', left: 0, right: 0 },
});

interface ColumnGlowProps {
  columnIndex: number;
  viewport: LaunchpadViewport;
  degreeCents: readonly number[];
  playhead: SharedValue<number>;
}

/**
 * Covers a column's lit cells while the playhead is on it. With one animated style a column, the
 * cost of a step does not depend on the number of notes.
 */
export function ColumnGlow({
  columnIndex,
  viewport,
  degreeCents,
  playhead,
}: ColumnGlowProps): ReactElement {
  const { layout, lowestDegreeIndex } = viewport;
  const { headerWidth, columnWidth, rowHeight } = layout;
  const visibleDegrees = listVisibleDegrees(viewport);
  const litDegrees = usePattern(
    useShallow((pattern) =>
      visibleDegrees.filter((degree) => isGridCellOn(pattern, degree, columnIndex)),
    ),
  );
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: playhead.get() === columnIndex ? 1 : 0,
  }));
  const boundsStyle = { left: headerWidth + columnIndex * columnWidth, width: columnWidth };
  const shapeStyle = getCellShapeStyle(layout);
  const cellHeight = rowHeight - 2 * shapeStyle.margin;

  return (
    <Animated.View style={[STYLES.column, boundsStyle, opacityStyle]}>
      {litDegrees.map((degree) => (
        <View
          key={degree}
          style={[
            shapeStyle,
            STYLES.cell,
            { bottom: (degree - lowestDegreeIndex) * rowHeight, height: cellHeight },
            getSoundingSurfaceStyle(degreeCents[degree]),
          ]}
        />
      ))}
    </Animated.View>
  );
}
