import type { Scale } from '@kleisma/core';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { LIST_PROPS } from '../../components/list-props';
import { ScaleRow } from '../../components/scale-row';
import { useIsTabletScreen } from '../../hooks/use-is-tablet-screen';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';

interface ScaleListProps {
  scales: readonly Scale[];
  /** The list scrolls to the top whenever this changes. */
  filterKey: string;
  /** The scale that is in view when the list mounts. */
  initialScaleId?: string;
  header: ReactElement | null;
}

export function ScaleList({
  scales,
  filterKey,
  initialScaleId,
  header,
}: ScaleListProps): ReactElement {
  const navigation = useLibraryNavigation();
  const columnCount = useIsTabletScreen() ? 2 : 1;
  const listRef = useRef<FlashListRef<Scale>>(null);
  const shownFilterKey = useRef(filterKey);
  useScrollToTop(listRef);

  useEffect(() => {
    if (shownFilterKey.current !== filterKey) listRef.current?.scrollToTop();
    shownFilterKey.current = filterKey;
  }, [filterKey]);

  const openScale = useCallback(
    (scale: Scale) => {
      Keyboard.dismiss();
      navigation.navigate('ScaleDetail', { scaleId: scale.id });
    },
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: Scale }) => <ScaleRow scale={item} onOpen={openScale} />,
    [openScale],
  );
  const [initialIndex] = useState(() => scales.findIndex((scale) => scale.id === initialScaleId));

  return (
    <FlashList
      {...LIST_PROPS}
      ref={listRef}
      data={scales}
      numColumns={columnCount}
      renderItem={renderRow}
      keyExtractor={(scale) => scale.id}
      ListHeaderComponent={header}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
