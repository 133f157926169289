import { listIndices, STEP_COUNT_RANGE } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useDeferredPitchContext } from '../../hooks/deferred-pitch-context';
import { useDegreeCents } from '../../hooks/use-degree-cents';
import { StepCell } from './step-cell';

const COLUMN_COUNT = 8;
const ROW_COUNT = STEP_COUNT_RANGE.max / COLUMN_COUNT;

export function StepGrid({ playhead }: { playhead: SharedValue<number> }): ReactElement {
  const degreeCents = useDegreeCents(useDeferredPitchContext());
  return (
    <View className="-m-0.5 grow-[8]">
      {listIndices(ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} className="h-[57px] grow flex-row">
          {listIndices(COLUMN_COUNT).map((columnIndex) => (
            <StepCell
              key={columnIndex}
              stepIndex={rowIndex * COLUMN_COUNT + columnIndex}
              degreeCents={degreeCents}
              playhead={playhead}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
