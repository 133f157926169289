import { listIndices, SEMITONE_CENTS, type ScalePitches } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';

import { getCirclePoint } from '../theme/circle-point';
import { getPitchColor } from '../theme/pitch-color';
import { COLORS } from '../theme/tokens';

/** From this size up, the circle has semitone ticks and halos. */
const MIN_DETAILED_SIZE = 100;
const MAX_TICK_COUNT = 48;
const HALO_SCALE = 1.7;
const LIT_HALO_RADIUS = 14;

interface PitchCircleProps {
  pitches: ScalePitches;
  size: number;
  litDegreeIndex?: number | null;
}

function createTickPath(periodCents: number, radius: number): string {
  const tickCount = Math.ceil(periodCents / SEMITONE_CENTS);
  return listIndices(tickCount <= MAX_TICK_COUNT ? tickCount : 1)
    .map((tickIndex) => {
      const turnFraction = (tickIndex * SEMITONE_CENTS) / periodCents;
      const start = getCirclePoint(turnFraction, radius - 4);
      const end = getCirclePoint(turnFraction, radius + 4);
      return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}L${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
    })
    .join('');
}

/** A scale's artwork: one dot a degree, clockwise around the period. */
export const PitchCircle = memo(function PitchCircle({
  pitches: { degrees, periodCents },
  size,
  litDegreeIndex = null,
}: PitchCircleProps): ReactElement {
  const isDetailed = size >= MIN_DETAILED_SIZE;
  const maxDotRadius = isDetailed ? 6.5 : size * 0.07;
  const radius = size / 2 - (isDetailed ? LIT_HALO_RADIUS : maxDotRadius);
  const dotRadius = Math.min(maxDotRadius, Math.max(1, (2.6 * radius) / degrees.length));
  const dots = degrees.map(({ cents }) => {
    const { x, y } = getCirclePoint(cents / periodCents, radius);
    return { cx: x.toFixed(2), cy: y.toFixed(2), fill: getPitchColor(cents) };
  });
  const litDot = litDegreeIndex === null ? undefined : dots[litDegreeIndex];

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
    >
      <Circle r={radius} fill={COLORS.panelBackground} stroke={COLORS.track} strokeOpacity={0.7} />
      {isDetailed && <Path d={createTickPath(periodCents, radius)} stroke={COLORS.track} />}
      <Polygon
        points={dots.map((dot) => `${dot.cx},${dot.cy}`).join(' ')}
        fill={COLORS.accent}
        fillOpacity={0.05}
        stroke={COLORS.accent}
        strokeOpacity={0.22}
      />
      {isDetailed &&
        dots.map((dot, degreeIndex) => (
          <Circle key={degreeIndex} {...dot} r={dotRadius * HALO_SCALE} fillOpacity={0.12} />
        ))}
      {dots.map((dot, degreeIndex) => (
        <Circle key={degreeIndex} {...dot} r={dotRadius} />
      ))}
      {litDot && <Circle {...litDot} r={LIT_HALO_RADIUS} fillOpacity={0.35} />}
      {litDot && <Circle {...litDot} r={maxDotRadius + 1} stroke={COLORS.accent} strokeWidth={2} />}
    </Svg>
  );
});
