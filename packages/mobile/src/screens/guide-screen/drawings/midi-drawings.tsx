import { listIndices, ROOT_MIDI_NOTE, SEMITONE_CENTS } from '@kleisma/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { formatSignedNumber } from '../../../formatting/numbers';
import { getPitchTextColor } from '../../../theme/pitch-color';
import { COLORS } from '../../../theme/tokens';
import { getPianoKeyX, PIANO_KEY_INDICES, PianoKeys } from './piano-keys';
import { DRAWING_WIDTH, Label, PitchCell, RAST_CENTS } from './shapes';

const BENT_NOTES = [
  { semitoneIndex: 0, bendCents: 0 },
  { semitoneIndex: 1, bendCents: 50 },
  { semitoneIndex: 3, bendCents: -33 },
  { semitoneIndex: 2, bendCents: 31 },
];
const LANE_COUNT = 5;
const LANE_HEIGHT = 21;
const NOTE_SIZE = { width: 62, height: 15 };

function getLaneY(semitoneIndex: number): number {
  return 8 + LANE_HEIGHT * (LANE_COUNT - 1 - semitoneIndex);
}

export function PitchBendDrawing(): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <>
      {listIndices(LANE_COUNT).map((semitoneIndex) => (
        <Rect
          key={semitoneIndex}
          x={10}
          y={getLaneY(semitoneIndex)}
          width={DRAWING_WIDTH - 20}
          height={LANE_HEIGHT - 2}
          rx={4}
          fill={semitoneIndex % 2 === 0 ? COLORS.controlBackground : COLORS.panelBackground}
        />
      ))}
      {BENT_NOTES.map(({ semitoneIndex, bendCents }, noteIndex) => {
        const cents = semitoneIndex * SEMITONE_CENTS + bendCents;
        const x = 18 + 74 * noteIndex;
        const centerX = x + NOTE_SIZE.width / 2;
        const unbentY = getLaneY(semitoneIndex) + 2;
        const bentY = getLaneY(cents / SEMITONE_CENTS) + 2;
        return (
          <Fragment key={noteIndex}>
            <Rect
              {...NOTE_SIZE}
              x={x}
              y={unbentY}
              rx={4}
              fill="none"
              stroke={COLORS.captionText}
              strokeDasharray="3 2"
            />
            <PitchCell {...NOTE_SIZE} x={x} y={bentY} cents={cents} isLit />
            <Label
              x={centerX}
              y={Math.min(unbentY, bentY) - 11}
              text={t('cents', { cents: formatSignedNumber(bendCents) })}
              color={getPitchTextColor(cents)}
            />
            <Label
              x={centerX}
              y={125}
              text={t('drawings.channel', { channelNumber: noteIndex + 1 })}
            />
          </Fragment>
        );
      })}
    </>
  );
}

export function ScaleStepsDrawing(): ReactElement {
  return (
    <>
      <PianoKeys y={68} />
      {PIANO_KEY_INDICES.map((keyIndex) => {
        const x = getPianoKeyX(keyIndex);
        const degreeIndex = keyIndex % RAST_CENTS.length;
        return (
          <Fragment key={keyIndex}>
            <PitchCell
              x={x - 10}
              y={11}
              width={20}
              height={32}
              cents={RAST_CENTS[degreeIndex]}
              text={degreeIndex}
              isLit={degreeIndex === 0}
            />
            <Label x={x} y={56} text={ROOT_MIDI_NOTE + keyIndex} />
          </Fragment>
        );
      })}
    </>
  );
}
