import { listIndices, type PitchContext } from '@kleisma/core';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { LIST_PROPS } from '../../components/list-props';
import { usePreviewDegreeIndex } from '../../hooks/use-scale-preview';
import { DegreeRow } from './degree-row';
import { DegreeTableHeader } from './degree-table-header';
import { ModeCard } from './mode-card';
import { ScaleOverview } from './scale-overview';
import { ScaleSource } from './scale-source';
import { SimilarScales } from './similar-scales';
import { TuningCard } from './tuning-card';

const COLUMN_CLASS = 'w-full max-w-[640px] self-center';

/** A row index of the degree table, or everything below the table. */
type ListItem = number | 'footer';

const ListHeader = memo(function ListHeader({ context }: { context: PitchContext }): ReactElement {
  return (
    <View className={`gap-3 px-4 pt-3 ${COLUMN_CLASS}`}>
      <ScaleOverview context={context} />
      <TuningCard context={context} />
      <DegreeTableHeader />
    </View>
  );
});

const ListFooter = memo(function ListFooter({ scale }: Pick<PitchContext, 'scale'>): ReactElement {
  return (
    <View className={`gap-6 pb-8 pt-6 ${COLUMN_CLASS}`}>
      <ModeCard key={scale.updatedAt} scale={scale} />
      <SimilarScales scale={scale} />
      <ScaleSource scale={scale} />
    </View>
  );
});

interface DetailListProps {
  context: PitchContext;
  onScroll: (scrollOffset: number) => void;
}

/** The scrolling content. Its table has up to 73 rows, so only the items near view are mounted. */
export function DetailList({ context, onScroll }: DetailListProps): ReactElement {
  const litDegreeIndex = usePreviewDegreeIndex(context);
  const items: ListItem[] = [...listIndices(context.scale.degrees.length + 1), 'footer'];

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item === 'footer') return <ListFooter scale={context.scale} />;
    return (
      <View className={`px-4 ${COLUMN_CLASS}`}>
        <DegreeRow context={context} rowIndex={item} isLit={item === litDegreeIndex} />
      </View>
    );
  }

  return (
    <FlashList
      {...LIST_PROPS}
      data={items}
      renderItem={renderItem}
      getItemType={(item) => (item === 'footer' ? 'footer' : 'degree')}
      ListHeaderComponent={<ListHeader context={context} />}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
    />
  );
}
