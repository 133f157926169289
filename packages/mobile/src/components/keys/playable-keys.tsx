import { findKeyAtPoint, getKeyRowTop, type KeyGrid, type PitchContext } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePointerTracking } from '../../hooks/use-pointer-tracking';
import type { LiveNotes } from '../../stores/live-notes';
import { RowKeys } from './row-keys';

interface PlayableKeysProps {
  context: PitchContext;
  grid: KeyGrid;
  liveNotes: LiveNotes;
}

/** Draws the keys of `grid` and plays the ones under each pointer. */
export function PlayableKeys({ context, grid, liveNotes }: PlayableKeysProps): ReactElement {
  const gesture = usePointerTracking(
    {
      onPointerDown: ({ id, x, y }) => liveNotes.pressKey(id, findKeyAtPoint(grid, x, y)),
      onPointerMove: ({ id, x, y }) => liveNotes.slideToKey(id, findKeyAtPoint(grid, x, y)),
      onPointerUp: ({ id }) => liveNotes.liftPointer(id),
      onPointersEnd: liveNotes.cancelPointers,
    },
    'keys',
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        {grid.rows.map((row, rowIndex) => (
          <View
            key={`${row.octaveOffset}:${row.firstDegreeIndex}`}
            className="absolute flex-row"
            style={{ top: getKeyRowTop(grid, rowIndex) }}
          >
            <RowKeys
              {...row}
              context={context}
              keyWidth={grid.keyWidth}
              rowHeight={grid.rowHeight}
              liveNotes={liveNotes}
            />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
