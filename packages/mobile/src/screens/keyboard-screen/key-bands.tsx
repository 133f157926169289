import {
  clampFirstRowIndex,
  fitKeyRows,
  getFrequencyHz,
  listKeyRows,
  type PitchContext,
} from '@kleisma/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlayableKeys } from '../../components/keys/playable-keys';
import { SCROLL_RAIL_WIDTH, ScrollRail } from '../../components/scroll-rail';
import { formatNoteName } from '../../formatting/note-name';
import type { LayoutSize } from '../../hooks/use-layout-size';
import type { LiveNotes } from '../../stores/live-notes';

interface KeyBandsProps {
  context: PitchContext;
  bandOffsets: readonly number[];
  /** The octave offset of the band that is scrolled into view at first. */
  initialBandOffset: number;
  size: LayoutSize;
  liveNotes: LiveNotes;
}

/** One band of keys for each octave. Only the rows that fit are rendered; a rail scrolls the rest. */
export const KeyBands = memo(function KeyBands({
  context,
  bandOffsets,
  initialBandOffset,
  size,
  liveNotes,
}: KeyBandsProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const rows = listKeyRows(context.scale.degrees.length, bandOffsets);
  const [requestedRowIndex, setRequestedRowIndex] = useState(() =>
    rows.findIndex((row) => row.octaveOffset === initialBandOffset),
  );

  const { visibleRowCount, rowHeight, bandGap } = fitKeyRows(rows, size.height);
  const firstRowIndex = clampFirstRowIndex(requestedRowIndex, rows.length, visibleRowCount);
  const hasRail = visibleRowCount < rows.length;
  const grid = {
    rows: rows.slice(firstRowIndex, firstRowIndex + visibleRowCount),
    keyWidth: (size.width - (hasRail ? SCROLL_RAIL_WIDTH : 0)) / rows[0].keyCount,
    rowHeight,
    bandGap,
  };

  return (
    <View className="flex-1 flex-row">
      <PlayableKeys context={context} grid={grid} liveNotes={liveNotes} />
      {hasRail && (
        <ScrollRail
          label={t('scrollKeys')}
          rowCount={rows.length}
          visibleRowCount={visibleRowCount}
          firstRowIndex={firstRowIndex}
          sectionLabels={bandOffsets.map((offset) =>
            formatNoteName(getFrequencyHz(context, 0, offset)),
          )}
          onChange={setRequestedRowIndex}
        />
      )}
    </View>
  );
});
