import { getBuiltInScale } from '@kleisma/core';
import type { ReactElement } from 'react';
import { Circle, G, Polygon } from 'react-native-svg';

import { getCirclePoint } from '../../../theme/circle-point';
import { COLORS } from '../../../theme/tokens';
import { CENTER_X, Label, PitchDot } from './shapes';

const SCALES = ['maqam-rast', 'slendro-javanese-average', 'bhairav-thaat'].map(getBuiltInScale);
const CIRCLE_RADIUS = 38;

export function LibraryDrawing(): ReactElement[] {
  return SCALES.map(({ id, degrees, periodCents, tradition }, scaleIndex) => {
    const dots = degrees.map(({ cents }) => ({
      cents,
      ...getCirclePoint(cents / periodCents, CIRCLE_RADIUS),
    }));
    return (
      <G key={id} transform={`translate(${CENTER_X + 102 * (scaleIndex - 1)} 60)`}>
        <Circle r={CIRCLE_RADIUS} fill={COLORS.panelBackground} stroke={COLORS.divider} />
        <Polygon
          points={dots.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ')}
          fill={COLORS.controlBackground}
          stroke={COLORS.track}
        />
        {dots.map((dot) => (
          <PitchDot key={dot.cents} {...dot} radius={4.5} />
        ))}
        <Label x={0} y={61} text={tradition ?? ''} />
      </G>
    );
  });
}
