import { listKeyRows, type PitchContext } from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayoutSize } from '../../hooks/use-layout-size';
import { useLiveNotes } from '../../hooks/use-live-notes';
import { IconButton } from '../icon-button';
import { PlayableKeys } from './playable-keys';

const STRIP_HEIGHT = 64;
/** Leaves room for the two page buttons on a 320 pt screen. */
const MAX_PAGE_KEY_COUNT = 6;

/** One row of playable keys for any scale. A scale that needs more rows is shown page by page. */
export function KeyStrip({ context }: { context: PitchContext }): ReactElement {
  const { t } = useTranslation('keyboard');
  const liveNotes = useLiveNotes(context);
  const [size, handleLayout] = useLayoutSize();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const degreeCount = context.scale.degrees.length;
  const isPaged = listKeyRows(degreeCount, [0]).length > 1;
  const pages = listKeyRows(degreeCount, [0], isPaged ? MAX_PAGE_KEY_COUNT : degreeCount);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const grid = size && {
    rows: [pages[pageIndex]],
    keyWidth: size.width / pages[0].keyCount,
    rowHeight: STRIP_HEIGHT,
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
      <View onLayout={handleLayout} className="flex-1" style={{ height: STRIP_HEIGHT }}>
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
