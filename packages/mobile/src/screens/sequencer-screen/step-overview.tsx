import { compileLayer, getActivePattern } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { useDeferredPitchContext } from '../../hooks/deferred-pitch-context';
import { useLayoutSize } from '../../hooks/use-layout-size';
import { useStudio } from '../../hooks/use-studio';
import { LoopPlot } from './loop-plot';

/** All 32 steps in one row, or how to add a note while no active step has one. */
export function StepOverview({ playhead }: { playhead: SharedValue<number> }): ReactElement {
  const { t } = useTranslation('sequencer');
  const [size, handleLayout] = useLayoutSize();
  const columns = compileLayer(useStudio(getActivePattern), useDeferredPitchContext(), 'steps');
  const hasNotes = columns.some((notes) => notes.length > 0);

  return (
    <Card className="h-11 grow overflow-hidden pl-2">
      <View onLayout={handleLayout} className="flex-1 justify-center">
        {hasNotes && size && <LoopPlot columns={columns} size={size} playhead={playhead} />}
        {!hasNotes && (
          <AppText size="detail" color="detailText" className="pr-2 text-center">
            {t('emptyHint')}
          </AppText>
        )}
      </View>
    </Card>
  );
}
