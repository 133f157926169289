import type { ScalePitches } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

import { getCirclePoint } from '../theme/circle-point';
import { getPitchColor } from '../theme/pitch-color';
import { COLORS } from '../theme/tokens';
import { createTickPath, formatPolygonPoints, listDotPaths } from './pitch-circle-paths';

/** From this size up, the circle has semitone ticks and halos. */
const MIN_DETAILED_SIZE = 100;
/** Smaller dots merge into a ring, which needs fewer colours. */
const MIN_DISTINCT_DOT_DIAMETER = 4;
const HALO_SCALE = 1.7;
const LIT_HALO_RADIUS = 14;

interface PitchCircleProps {
  pitches: ScalePitches;
  size: number;
  litDegreeIndex?: number | null;
}

/** A scale's artwork: one dot a degree, clockwise around the period. */
export const PitchCircle = memo(function PitchCircle({
  pitches,
  size,
  litDegreeIndex = null,
}: PitchCircleProps): ReactElement {
  const { degrees, periodCents } = pitches;
  const isDetailed = size >= MIN_DETAILED_SIZE;
  const maxDotRadius = isDetailed ? 6.5 : size * 0.07;
  const radius = size / 2 - (isDetailed ? LIT_HALO_RADIUS : maxDotRadius);
  const dotDiameter = 2 * Math.min(maxDotRadius, Math.max(1, (2.6 * radius) / degrees.length));
  const maxColorCount = dotDiameter < MIN_DISTINCT_DOT_DIAMETER ? 12 : 24;
  const dots = listDotPaths(pitches, radius, maxColorCount).map(({ color, path }, pathIndex) => (
    <Path key={pathIndex} d={path} stroke={color} />
  ));
  const litDegree = litDegreeIndex === null ? undefined : degrees.at(litDegreeIndex);

  function renderLitDot(cents: number): ReactElement {
    const { x, y } = getCirclePoint(cents / periodCents, radius);
    return (
      <G fill={getPitchColor(cents)}>
        <Circle cx={x} cy={y} r={LIT_HALO_RADIUS} fillOpacity={0.35} />
        <Circle cx={x} cy={y} r={maxDotRadius + 1} stroke={COLORS.accent} strokeWidth={2} />
      </G>
    );
  }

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
        points={formatPolygonPoints(pitches, radius)}
        fill={COLORS.accent}
        fillOpacity={0.05}
        stroke={COLORS.accent}
        strokeOpacity={0.22}
      />
      {isDetailed && (
        <G strokeLinecap="round" strokeWidth={dotDiameter * HALO_SCALE} strokeOpacity={0.12}>
          {dots}
        </G>
      )}
      <G strokeLinecap="round" strokeWidth={dotDiameter}>
        {dots}
      </G>
      {litDegree && renderLitDot(litDegree.cents)}
    </Svg>
  );
});
