import { STEP_COUNT_RANGE, type SequenceNote } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { NotePlot } from '../../components/pattern/note-plot';
import { PlayheadBar } from '../../components/pattern/playhead-bar';
import type { LayoutSize } from '../../hooks/use-layout-size';
import { useLoopEndGesture } from './use-loop-end-gesture';

const VERTICAL_MARGIN = 7;
const NOTE_HEIGHT = 5;
const HANDLE_WIDTH = 12;

interface LoopPlotProps {
  /** The notes of each active step. */
  columns: SequenceNote[][];
  size: LayoutSize;
  playhead: SharedValue<number>;
}

/** Draws the active steps, then the handle that marks the end of the loop. */
export function LoopPlot({ columns, size, playhead }: LoopPlotProps): ReactElement {
  const stepWidth = (size.width - HANDLE_WIDTH) / STEP_COUNT_RANGE.max;
  const gesture = useLoopEndGesture(stepWidth);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="loop-plot" collapsable={false} className="absolute inset-0 flex-row">
        <PlayheadBar playhead={playhead} left={0} width={stepWidth} />
        <View className="justify-center">
          <NotePlot
            columns={columns}
            width={stepWidth * columns.length}
            height={size.height - 2 * VERTICAL_MARGIN}
            noteHeight={NOTE_HEIGHT}
          />
        </View>
        <View className="flex-1 justify-center border-l border-divider bg-screenBackground">
          <View className="ml-1 h-5 w-[3px] rounded-full bg-captionText" />
        </View>
      </View>
    </GestureDetector>
  );
}
