import { listKeyRows, type PitchContext } from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTabletScreen } from '../../hooks/use-is-tablet-screen';
import { useLayoutSize } from '../../hooks/use-layout-size';
import { useLiveNotes } from '../../hooks/use-live-notes';
import { IconButton } from '../icon-button';
import { PlayableKeys } from './playable-keys';

/** `maxPageKeyCount` leaves room for the two page buttons. */
const PHONE_METRICS = { height: 64, maxKeyCount: 8, maxPageKeyCount: 6 };
const TABLET_METRICS = { height: 148, maxKeyCount: 13, maxPageKeyCount: 12 };

/** One row of playable keys for any scale. A scale that needs more rows is shown page by page. */
export function KeyStrip({ context }: { context: PitchContext }): ReactElement {
  const { t } = useTranslation('keyboard');
  const liveNotes = useLiveNotes(context);
  const { height, maxKeyCount, maxPageKeyCount } = useIsTabletScreen()
    ? TABLET_METRICS
    : PHONE_METRICS;
  const [size, handleLayout] = useLayoutSize();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const degreeCount = context.scale.degrees.length;
  const isPaged = degreeCount > maxKeyCount;
  const pages = listKeyRows(degreeCount, [0], isPaged ? maxPageKeyCount : degreeCount);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const grid = size && {
    rows: [pages[pageIndex]],
    keyWidth: size.width / pages[0].keyCount,
    rowHeight: height,
    bandGap: 0,
  };

  return (
    <View className="flex-row items-center gap-0.5">
      {isPaged && (
        <IconButton
          icon="chevron-left"
          label={t('lowerKeys')}
          disabled={pageIndex === 0}
          onPress={() => setRequestedPageIndex(pageIndex - 1)}
        />
      )}
      <View onLayout={handleLayout} className="flex-1" style={{ height }}>
        {grid && <PlayableKeys context={context} grid={grid} liveNotes={liveNotes} />}
      </View>
      {isPaged && (
        <IconButton
          icon="chevron-right"
          label={t('higherKeys')}
          disabled={pageIndex === pages.length - 1}
          onPress={() => setRequestedPageIndex(pageIndex + 1)}
        />
      )}
    </View>
  );
}
