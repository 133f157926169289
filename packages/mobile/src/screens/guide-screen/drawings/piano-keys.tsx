import { listIndices } from '@kleisma/core';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { COLORS } from '../../../theme/tokens';

export const PIANO_KEY_INDICES = listIndices(13);

const BLACK_KEY_INDICES = [1, 3, 6, 8, 10];
const FIRST_KEY_X = 22;
const KEY_SPACING = 23;
const KEY_GAP = 2;

/** Returns the centre of a key's back end. `keyIndex` may be fractional. */
export function getPianoKeyX(keyIndex: number): number {
  return FIRST_KEY_X + keyIndex * KEY_SPACING;
}

/** A white key extends to the middle of a black neighbour. */
function getWhiteKeyEdgeX(keyIndex: number, direction: -1 | 1): number {
  const hasBlackNeighbor = BLACK_KEY_INDICES.includes(keyIndex + direction);
  return getPianoKeyX(keyIndex + direction * (hasBlackNeighbor ? 1 : 0.5));
}

/** One piano octave from C to C, with its top edge at `y`. */
export function PianoKeys({ y }: { y: number }): ReactElement {
  const whiteKeyIndices = PIANO_KEY_INDICES.filter((index) => !BLACK_KEY_INDICES.includes(index));
  return (
    <>
      {whiteKeyIndices.map((keyIndex) => (
        <Rect
          key={keyIndex}
          x={getWhiteKeyEdgeX(keyIndex, -1) + KEY_GAP / 2}
          y={y}
          width={getWhiteKeyEdgeX(keyIndex, 1) - getWhiteKeyEdgeX(keyIndex, -1) - KEY_GAP}
          height={62}
          rx={4}
          fill={COLORS.bodyText}
        />
      ))}
      {BLACK_KEY_INDICES.map((keyIndex) => (
        <Rect
          key={keyIndex}
          x={getPianoKeyX(keyIndex - 0.5)}
          y={y - 1}
          width={KEY_SPACING}
          height={39}
          rx={3}
          fill={COLORS.divider}
        />
      ))}
    </>
  );
}
