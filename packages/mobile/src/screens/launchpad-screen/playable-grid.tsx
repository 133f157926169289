import {
  findHeaderDegree,
  listIndices,
  listVisibleDegrees,
  type LaunchpadViewport,
  type PitchContext,
  type ScaleKey,
} from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useDegreeCents } from '../../hooks/use-degree-cents';
import { useHaptic } from '../../hooks/use-haptic';
import { useLiveNotes } from '../../hooks/use-live-notes';
import { usePointerTracking, type Pointer } from '../../hooks/use-pointer-tracking';
import { ColumnGlow } from './column-glow';
import { GridRow } from './grid-row';
import { useCellStrokes } from './use-cell-strokes';

interface PlayableGridProps extends LaunchpadViewport {
  context: PitchContext;
  playhead: SharedValue<number>;
}

/** The rows in view. A touch that starts on a header plays, and one that starts on a cell edits. */
export const PlayableGrid = memo(function PlayableGrid({
  context,
  playhead,
  ...viewport
}: PlayableGridProps): ReactElement {
  const degreeCents = useDegreeCents(context);
  const liveNotes = useLiveNotes(context);
  const strokes = useCellStrokes(viewport, context);
  const triggerHaptic = useHaptic();

  function findHeaderKey(pointer: Pointer): ScaleKey | null {
    const degreeIndex = findHeaderDegree(viewport, pointer);
    return degreeIndex === null ? null : { degreeIndex, octaveOffset: 0 };
  }

  const gesture = usePointerTracking(
    {
      onPointerDown: (pointer) => {
        const key = findHeaderKey(pointer);
        if (key) liveNotes.pressKey(pointer.id, key);
        else strokes.startStroke(pointer);
        triggerHaptic();
      },
      onPointerMove: (pointer) => {
        liveNotes.slideToKey(pointer.id, findHeaderKey(pointer));
        strokes.extendStroke(pointer);
      },
      onPointerUp: (pointer) => {
        liveNotes.liftPointer(pointer.id);
        strokes.endStroke(pointer.id);
      },
      onPointersEnd: () => {
        liveNotes.cancelPointers();
        strokes.endAllStrokes();
      },
    },
    'launchpad',
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        {listVisibleDegrees(viewport).map((degreeIndex) => (
          <GridRow
            key={degreeIndex}
            degreeIndex={degreeIndex}
            cents={degreeCents[degreeIndex]}
            layout={viewport.layout}
            liveNotes={liveNotes}
            onToggle={strokes.toggleCell}
          />
        ))}
        {listIndices(viewport.layout.columnCount).map((columnIndex) => (
          <ColumnGlow
            key={columnIndex}
            columnIndex={columnIndex}
            viewport={viewport}
            degreeCents={degreeCents}
            playhead={playhead}
          />
        ))}
      </View>
    </GestureDetector>
  );
});
