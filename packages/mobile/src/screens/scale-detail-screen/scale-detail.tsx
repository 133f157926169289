import type { Scale } from '@kleisma/core';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { usePitchContext } from '../../hooks/use-pitch-context';
import { DegreeTable } from './degree-table';
import { DetailToolbar } from './detail-toolbar';
import { ModeCard } from './mode-card';
import { ScaleOverview } from './scale-overview';
import { ScaleSource } from './scale-source';
import { SimilarScales } from './similar-scales';
import { TuningCard } from './tuning-card';

const OPAQUE_TOOLBAR_SCROLL_OFFSET = 100;

export const ScaleDetail = memo(function ScaleDetail({ scale }: { scale: Scale }): ReactElement {
  const context = usePitchContext(scale);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1">
      <DetailToolbar context={context} isOpaque={isScrolled} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_TOOLBAR_SCROLL_OFFSET)
        }
        contentContainerClassName="w-full max-w-[640px] gap-6 self-center pb-8"
      >
        <View className="gap-3 px-4 pt-3">
          <ScaleOverview context={context} />
          <TuningCard context={context} />
          <DegreeTable context={context} />
        </View>
        <ModeCard key={scale.updatedAt} scale={scale} />
        <SimilarScales scale={scale} />
        <ScaleSource scale={scale} />
      </ScrollView>
    </View>
  );
});
