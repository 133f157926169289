import { getBuiltInScale } from '@kleisma/core';
import type { ReactElement } from 'react';
import { Circle, Rect, Text } from 'react-native-svg';

import {
  getPitchColor,
  getPitchTextColor,
  RESTING_PITCH_OPACITY,
} from '../../../theme/pitch-color';
import { COLORS, FONT_FAMILIES } from '../../../theme/tokens';

export const DRAWING_WIDTH = 320;
export const DRAWING_HEIGHT = 140;
export const CENTER_X = DRAWING_WIDTH / 2;
export const CENTER_Y = DRAWING_HEIGHT / 2;

/** The cents of each degree of Maqam Rast, the guide's example scale. */
export const RAST_CENTS = getBuiltInScale('maqam-rast').degrees.map((degree) => degree.cents);

interface Position {
  x: number;
  y: number;
}

interface LabelProps extends Position {
  text: string | number;
  color?: string;
  fontSize?: number;
  anchor?: 'start' | 'middle' | 'end';
}

/** Text whose digits and capitals are vertically centred on `y`. */
export function Label({
  x,
  y,
  text,
  color = COLORS.detailText,
  fontSize = 12,
  anchor = 'middle',
}: LabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + 0.35 * fontSize}
      fill={color}
      fontSize={fontSize}
      fontFamily={FONT_FAMILIES.medium}
      textAnchor={anchor}
    >
      {String(text)}
    </Text>
  );
}

interface PitchDotProps extends Position {
  cents: number;
  radius?: number;
}

export function PitchDot({ x, y, cents, radius = 5 }: PitchDotProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={1.8 * radius} fill={getPitchColor(cents, 0.14)} />
      <Circle cx={x} cy={y} r={radius} fill={getPitchColor(cents)} />
    </>
  );
}

interface PitchCellProps extends Position {
  width: number;
  height: number;
  /** `null` draws an empty cell. */
  cents: number | null;
  isLit?: boolean;
  text?: string | number;
}

/** A key, step or grid cell whose top left corner is at `x` and `y`. */
export function PitchCell({ cents, isLit = false, text, ...frame }: PitchCellProps): ReactElement {
  const cornerRadius = Math.min(frame.width, frame.height) / 4;
  if (cents === null) return <Rect {...frame} rx={cornerRadius} fill={COLORS.controlBackground} />;
  return (
    <>
      <Rect
        {...frame}
        rx={cornerRadius}
        fill={getPitchColor(cents, isLit ? 1 : RESTING_PITCH_OPACITY)}
        stroke={getPitchColor(cents, 0.3)}
      />
      {text !== undefined && (
        <Label
          x={frame.x + frame.width / 2}
          y={frame.y + frame.height / 2}
          text={text}
          fontSize={15}
          color={isLit ? COLORS.onAccent : getPitchTextColor(cents)}
        />
      )}
    </>
  );
}
