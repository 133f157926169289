import { listIndices } from '@kleisma/core';
import { Fragment, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { COLORS } from '../../../theme/tokens';
import { Label, PitchCell, RAST_CENTS } from './shapes';

const PRESSED_DEGREE_INDICES = [0, 2, 4];

/** The degree of each step, or `null` for a rest. */
const STEP_DEGREE_INDICES = [0, null, 2, 3, 4, 6, null, 5];
const PLAYHEAD_INDEX = 4;

/** The lit columns of each grid row, from the root up. */
const LIT_COLUMN_INDICES = [
  [0, 4, 8],
  [1, 11],
  [2, 4, 7],
  [3, 6, 10],
  [4, 9],
];
const GRID_COLUMN_COUNT = 12;

function Playhead({ x, width }: { x: number; width: number }): ReactElement {
  return <Rect x={x} y={5} width={width} height={130} rx={9} fill={COLORS.accent} opacity={0.12} />;
}

export function KeyboardDrawing(): ReactElement[] {
  return RAST_CENTS.map((cents, degreeIndex) => {
    const x = 12 + 43 * degreeIndex;
    return (
      <Fragment key={cents}>
        <PitchCell
          x={x}
          y={14}
          width={38}
          height={94}
          cents={cents}
          text={degreeIndex}
          isLit={PRESSED_DEGREE_INDICES.includes(degreeIndex)}
        />
        <Label x={x + 19} y={123} text={cents} />
      </Fragment>
    );
  });
}

export function SequencerDrawing(): ReactElement[] {
  return STEP_DEGREE_INDICES.map((degreeIndex, stepIndex) => {
    const frame = { x: 11 + 38 * stepIndex, y: 86, width: 32, height: 44 };
    if (degreeIndex === null) return <PitchCell key={stepIndex} {...frame} cents={null} />;
    const cents = RAST_CENTS[degreeIndex];
    const isPlaying = stepIndex === PLAYHEAD_INDEX;
    return (
      <Fragment key={stepIndex}>
        {isPlaying && <Playhead x={frame.x - 3} width={frame.width + 6} />}
        <PitchCell {...frame} y={66 - cents / 20} height={7} cents={cents} isLit />
        <PitchCell {...frame} cents={cents} text={degreeIndex} isLit={isPlaying} />
      </Fragment>
    );
  });
}

export function LaunchpadDrawing(): ReactElement {
  const getColumnX = (columnIndex: number): number => 47 + 22 * columnIndex;
  return (
    <>
      {LIT_COLUMN_INDICES.map((columnIndices, degreeIndex) => {
        const cents = RAST_CENTS[degreeIndex];
        const rowFrame = { y: 107.5 - 24 * degreeIndex, height: 21 };
        return (
          <Fragment key={cents}>
            <PitchCell {...rowFrame} x={12} width={29} cents={cents} text={degreeIndex} />
            {listIndices(GRID_COLUMN_COUNT).map((columnIndex) => (
              <PitchCell
                key={columnIndex}
                {...rowFrame}
                x={getColumnX(columnIndex)}
                width={19}
                cents={columnIndices.includes(columnIndex) ? cents : null}
                isLit
              />
            ))}
          </Fragment>
        );
      })}
      <Playhead x={getColumnX(PLAYHEAD_INDEX) - 2} width={23} />
    </>
  );
}
