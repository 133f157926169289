import { compileLayer, getActivePattern, STEP_COUNT_RANGE } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { NotePlot } from '../../components/pattern/note-plot';
import { PlayheadBar } from '../../components/pattern/playhead-bar';
import { useLayoutSize } from '../../hooks/use-layout-size';
import { useActivePitchContext } from '../../hooks/use-pitch-context';
import { useStudio } from '../../hooks/use-studio';

const PLOT_MARGIN = 7;
const NOTE_HEIGHT = 5;

/** All 32 steps in one row. The part after the last active step is darker. */
export function StepOverview({ playhead }: { playhead: SharedValue<number> }): ReactElement {
  const { t } = useTranslation('sequencer');
  const [size, handleLayout] = useLayoutSize();
  const columns = compileLayer(useStudio(getActivePattern), useActivePitchContext(), 'steps');
  const hasNotes = columns.some((notes) => notes.length > 0);
  const stepWidth = (size?.width ?? 0) / STEP_COUNT_RANGE.max;
  const activeWidth = stepWidth * columns.length;

  return (
    <Card className="min-h-[44px] grow basis-[44px] overflow-hidden px-2">
      <View onLayout={handleLayout} className="flex-1 justify-center">
        {!hasNotes && (
          <AppText size="detail" color="detailText" className="text-center">
            {t('emptyHint')}
          </AppText>
        )}
        {hasNotes && size && (
          <View className="absolute inset-0 justify-center">
            {columns.length < STEP_COUNT_RANGE.max && (
              <View
                className="absolute -right-2 bottom-0 top-0 border-l border-track bg-screenBackground"
                style={{ left: activeWidth }}
              />
            )}
            <PlayheadBar playhead={playhead} left={0} width={stepWidth} />
            <View>
              <NotePlot
                columns={columns}
                width={activeWidth}
                height={size.height - 2 * PLOT_MARGIN}
                noteHeight={NOTE_HEIGHT}
              />
            </View>
          </View>
        )}
      </View>
    </Card>
  );
}
