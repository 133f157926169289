import { getComplexityDistance, getFieldPosition, listIntervalPoints } from '@kleisma/core';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Line } from 'react-native-svg';

import { getPitchColor } from '../../../theme/pitch-color';
import { COLORS } from '../../../theme/tokens';
import { CENTER_X, CENTER_Y, PitchDot } from './shapes';

const ZOOM = 5;
const FIELD_RADIUS = 78;
/** The circular field is widened to fill the drawing. */
const HORIZONTAL_SCALE = 2.2;
const RING_COMPLEXITIES = [2, 5, 9];
const SELECTED_RATIOS = ['5/4', '3/2', '7/4'];

function getRingRadius(complexity: number): number {
  return FIELD_RADIUS * getComplexityDistance(complexity);
}

export function GalaxyDrawing(): ReactElement {
  const dots = listIntervalPoints(ZOOM).map(({ ratioNum, ratioDen, cents, complexity }) => {
    const { x, y } = getFieldPosition(cents, getRingRadius(complexity));
    const radius = Math.max(1, 11 - 1.25 * complexity);
    return { ratio: `${ratioNum}/${ratioDen}`, cents, radius, x: HORIZONTAL_SCALE * x, y };
  });
  const selectedDots = dots.filter((dot) => SELECTED_RATIOS.includes(dot.ratio));

  return (
    <G transform={`translate(${CENTER_X} ${CENTER_Y})`} fill="none">
      {RING_COMPLEXITIES.map(getRingRadius).map((radius) => (
        <Ellipse key={radius} rx={HORIZONTAL_SCALE * radius} ry={radius} stroke={COLORS.divider} />
      ))}
      {selectedDots.map(({ ratio, cents, radius, x, y }) => (
        <G key={ratio} strokeWidth={1.5}>
          <Line x2={x} y2={y} stroke={getPitchColor(cents, 0.55)} />
          <Circle cx={x} cy={y} r={radius + 3} stroke={COLORS.accent} />
        </G>
      ))}
      {dots.map(({ ratio, ...dot }) => (
        <PitchDot key={ratio} {...dot} />
      ))}
    </G>
  );
}
