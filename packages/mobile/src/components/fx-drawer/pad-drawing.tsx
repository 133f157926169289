import type { FxPadId } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LayoutSize } from '../../hooks/use-layout-size';
import { COLORS } from '../../theme/tokens';
import {
  createDelayPath,
  createFilterPath,
  createGridPath,
  createReverbPath,
} from './effect-paths';
import { convertPositionToPoint } from './pad-geometry';
import { usePadPosition } from './use-fx';

const EFFECT_DRAWINGS = {
  filter: { createPath: createFilterPath, strokeWidth: 2 },
  reverb: { createPath: createReverbPath, strokeWidth: 2 },
  delay: { createPath: createDelayPath, strokeWidth: 6 },
};

const DotGrid = memo(function DotGrid({ size }: { size: LayoutSize }): ReactElement {
  return (
    <Path d={createGridPath(size)} stroke={COLORS.divider} strokeWidth={2} strokeLinecap="round" />
  );
});

/** The picture of an effect, with a crosshair at its values. */
export function PadDrawing({ padId, size }: { padId: FxPadId; size: LayoutSize }): ReactElement {
  const position = usePadPosition(padId);
  const color = COLORS[`${padId}Effect`];
  const { createPath, strokeWidth } = EFFECT_DRAWINGS[padId];
  const { x, y } = convertPositionToPoint(position, size);
  return (
    <Svg aria-hidden width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <DotGrid size={size} />
      <Path d={`M${x} 0V${size.height}M0 ${y}H${size.width}`} stroke={COLORS.track} />
      <Path
        d={createPath(position, size)}
        fill={color}
        fillOpacity={0.14}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
