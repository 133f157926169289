import {
  getFrequencyHz,
  getSoundingCents,
  isKeyPlayable,
  listIndices,
  type KeyRow,
  type PitchContext,
} from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNoteName } from '../../formatting/note-name';
import { formatCents, formatSignedNumber } from '../../formatting/numbers';
import type { LiveNotes } from '../../stores/live-notes';
import { PitchKey } from './pitch-key';

interface RowKeysProps extends KeyRow {
  context: PitchContext;
  keyWidth: number;
  rowHeight: number;
  liveNotes: LiveNotes;
}

/** Memoized without the row's position, so that scrolling renders only the rows that enter. */
export const RowKeys = memo(function RowKeys({
  octaveOffset,
  firstDegreeIndex,
  keyCount,
  context,
  keyWidth,
  rowHeight,
  liveNotes,
}: RowKeysProps): ReactElement[] {
  const { t } = useTranslation('keyboard');
  const octave = formatSignedNumber(octaveOffset);
  const rootNoteName = formatNoteName(getFrequencyHz(context, 0, octaveOffset));

  return listIndices(keyCount).map((columnIndex) => {
    const degreeIndex = firstDegreeIndex + columnIndex;
    const scaleKey = { degreeIndex, octaveOffset };
    const cents = getSoundingCents(context, degreeIndex);
    return (
      <PitchKey
        key={degreeIndex}
        scaleKey={scaleKey}
        isPlayable={isKeyPlayable(context, scaleKey)}
        cents={cents}
        label={t('keyLabel', { degreeIndex, cents: formatCents(cents), octave })}
        noteName={degreeIndex === 0 ? rootNoteName : null}
        cellWidth={keyWidth}
        cellHeight={rowHeight}
        liveNotes={liveNotes}
      />
    );
  });
});
