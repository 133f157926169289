import type { SequenceNote } from '@kleisma/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getPitchColor } from '../../theme/pitch-color';

/** A melody that spans less is not stretched to the full height. */
const MIN_SPAN_CENTS = 700;
const NOTE_WIDTH_FRACTION = 0.85;

interface NotePlotProps {
  /** From `compileLayer`. */
  columns: readonly (readonly SequenceNote[])[];
  width: number;
  height: number;
  noteHeight: number;
}

/** Draws a layer as a piano roll: time runs to the right and pitch upward. */
export function NotePlot({ columns, width, height, noteHeight }: NotePlotProps): ReactElement {
  const noteCents = columns.flat().map((note) => note.centsAboveRoot);
  const minCents = Math.min(...noteCents);
  const maxCents = Math.max(...noteCents);
  const pointsPerCent = (height - noteHeight) / Math.max(MIN_SPAN_CENTS, maxCents - minCents);
  const columnWidth = width / columns.length;
  const lineLength = Math.max(0.1, columnWidth * NOTE_WIDTH_FRACTION - noteHeight);

  // One path a pitch keeps the element count low when a grid has hundreds of notes.
  const pathsByCents = new Map<number, string>();
  columns.forEach((notes, columnIndex) => {
    const x = (columnIndex + 0.5) * columnWidth - lineLength / 2;
    for (const { centsAboveRoot: cents } of notes) {
      const y = height / 2 - (cents - (minCents + maxCents) / 2) * pointsPerCent;
      pathsByCents.set(cents, `${pathsByCents.get(cents) ?? ''}M${x} ${y}h${lineLength}`);
    }
  });

  return (
    <Svg aria-hidden width={width} height={height}>
      {Array.from(pathsByCents, ([cents, path]) => (
        <Path
          key={cents}
          d={path}
          stroke={getPitchColor(cents)}
          strokeWidth={noteHeight}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
