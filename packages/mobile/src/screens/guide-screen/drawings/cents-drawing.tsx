import { OCTAVE_CENTS, SEMITONE_CENTS } from '@kleisma/core';
import { Fragment, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { getPitchColor, getPitchTextColor } from '../../../theme/pitch-color';
import { COLORS } from '../../../theme/tokens';
import { getPianoKeyX, PianoKeys } from './piano-keys';
import { Label, PitchDot, RAST_CENTS } from './shapes';

const DOT_Y = 40;
const PIANO_Y = 68;

export function CentsDrawing(): ReactElement {
  return (
    <>
      <PianoKeys y={PIANO_Y} />
      {[...RAST_CENTS, OCTAVE_CENTS].map((cents) => {
        const x = getPianoKeyX(cents / SEMITONE_CENTS);
        const isBetweenKeys = cents % SEMITONE_CENTS !== 0;
        return (
          <Fragment key={cents}>
            <Label x={x} y={17} text={cents} color={getPitchTextColor(cents)} />
            <Path
              d={`M${x} ${DOT_Y}V${isBetweenKeys ? PIANO_Y + 34 : PIANO_Y - 5}`}
              stroke={getPitchColor(cents, isBetweenKeys ? 1 : 0.5)}
              strokeWidth={isBetweenKeys ? 3 : 1.5}
              strokeLinecap="round"
            />
            <PitchDot x={x} y={DOT_Y} cents={cents} radius={6} />
            {isBetweenKeys && (
              <Circle cx={x} cy={DOT_Y} r={10} fill="none" stroke={COLORS.accent} />
            )}
          </Fragment>
        );
      })}
    </>
  );
}
