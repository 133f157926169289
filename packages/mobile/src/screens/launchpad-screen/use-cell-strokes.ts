import {
  findGridCell,
  getActivePattern,
  getFrequencyHz,
  isGridCellOn,
  listGridCellsOnSegment,
  setGridCells,
  type GridCellAddress,
  type LaunchpadViewport,
  type PitchContext,
} from '@kleisma/core';
import { useState } from 'react';

import { useStores } from '../../hooks/app-context';
import { useAudition } from '../../hooks/use-audition';
import { useEditPattern } from '../../hooks/use-pattern';
import type { Pointer } from '../../hooks/use-pointer-tracking';
import { useStableCallback } from '../../hooks/use-stable-callback';

/** A shorter movement is ignored, so that a tap near an edge changes only one cell. */
const MIN_DRAG_DISTANCE = 10;

interface Stroke {
  /** The state that the stroke gives each cell. */
  isOn: boolean;
  gestureId: symbol;
  isDragging: boolean;
  lastPointer: Pointer;
}

interface CellStrokes {
  startStroke: (pointer: Pointer) => void;
  extendStroke: (pointer: Pointer) => void;
  endStroke: (pointerId: number) => void;
  endAllStrokes: () => void;
  /** Stable, so that memoized cells can receive it. */
  toggleCell: (cell: GridCellAddress) => void;
}

/** A stroke toggles its first cell and gives each cell that it is dragged over the same state. */
export function useCellStrokes(viewport: LaunchpadViewport, context: PitchContext): CellStrokes {
  const { studioStore, playbackStore } = useStores();
  const editPattern = useEditPattern();
  const auditionNote = useAudition();
  const [strokesByPointerId] = useState(() => new Map<number, Stroke>());

  function isCellOn({ degreeIndex, columnIndex }: GridCellAddress): boolean {
    return isGridCellOn(getActivePattern(studioStore.getState()), degreeIndex, columnIndex);
  }

  const toggleCell = useStableCallback((cell: GridCellAddress, gestureId?: symbol) => {
    const isOn = !isCellOn(cell);
    // During playback the note is heard in time, when the playhead reaches it.
    if (isOn && !playbackStore.getState().isSequencePlaying) {
      auditionNote(getFrequencyHz(context, cell.degreeIndex, 0));
    }
    editPattern((pattern) => setGridCells(pattern, [cell], isOn), gestureId);
  });

  function startStroke(pointer: Pointer): void {
    const cell = findGridCell(viewport, pointer);
    if (cell === null) return;
    // Simultaneous strokes are one gesture.
    const gestureId = Array.from(strokesByPointerId.values()).at(0)?.gestureId ?? Symbol('stroke');
    toggleCell(cell, gestureId);
    strokesByPointerId.set(pointer.id, {
      isOn: isCellOn(cell),
      gestureId,
      isDragging: false,
      lastPointer: pointer,
    });
  }

  function extendStroke(pointer: Pointer): void {
    const stroke = strokesByPointerId.get(pointer.id);
    if (!stroke) return;
    const { isOn, gestureId, isDragging, lastPointer } = stroke;
    const distance = Math.hypot(pointer.x - lastPointer.x, pointer.y - lastPointer.y);
    if (!isDragging && distance < MIN_DRAG_DISTANCE) return;

    strokesByPointerId.set(pointer.id, { ...stroke, isDragging: true, lastPointer: pointer });
    const cells = listGridCellsOnSegment(viewport, lastPointer, pointer);
    editPattern((pattern) => setGridCells(pattern, cells, isOn), gestureId);
  }

  return {
    startStroke,
    extendStroke,
    endStroke: (pointerId) => strokesByPointerId.delete(pointerId),
    endAllStrokes: () => strokesByPointerId.clear(),
    toggleCell,
  };
}
