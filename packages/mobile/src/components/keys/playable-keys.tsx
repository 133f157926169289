import {
  findKeyAtPoint,
  getKeyRowTop,
  isKeyPlayable,
  type KeyGrid,
  type PitchContext,
  type ScaleKey,
} from '@kleisma/core';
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
  function findPlayableKey(x: number, y: number): ScaleKey | null {
    const key = findKeyAtPoint(grid, x, y);
    return key !== null && isKeyPlayable(context, key) ? key : null;
  }

  const gesture = usePointerTracking(
    {
      onPointerDown: ({ id, x, y }) => liveNotes.pressKey(id, findPlayableKey(x, y)),
      onPointerMove: ({ id, x, y }) => liveNotes.slideToKey(id, findPlayableKey(x, y)),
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
