import { convertFxValueToFraction, FX_PAD_AXES, type FxPadId } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LayoutSize } from '../../hooks/use-layout-size';
import { COLORS } from '../../theme/tokens';
import {
  createDelayPath,
  createFilterPath,
  createGridPath,
  createReverbPath,
} from './effect-paths';
import { convertPositionToPoint } from './pad-geometry';
import { useFxValue } from './use-fx';

const HANDLE_RADIUS = 10;
const HALO_RADIUS = 16;
/** Large enough to show around a fingertip. */
const DRAGGING_HALO_RADIUS = 28;

const EFFECT_DRAWINGS = {
  filter: { createPath: createFilterPath, color: COLORS.filterEffect, strokeWidth: 2 },
  reverb: { createPath: createReverbPath, color: COLORS.reverbEffect, strokeWidth: 2 },
  delay: { createPath: createDelayPath, color: COLORS.delayEffect, strokeWidth: 6 },
};

const DotGrid = memo(function DotGrid({ size }: { size: LayoutSize }): ReactElement {
  return (
    <Path d={createGridPath(size)} stroke={COLORS.divider} strokeWidth={2} strokeLinecap="round" />
  );
});

interface PadDrawingProps {
  padId: FxPadId;
  size: LayoutSize;
  isDragging: boolean;
}

/** The picture of an effect, with the handle and its crosshair. */
export function PadDrawing({ padId, size, isDragging }: PadDrawingProps): ReactElement {
  const axes = FX_PAD_AXES[padId];
  const position = {
    xFraction: convertFxValueToFraction(axes.x, useFxValue(axes.x)),
    yFraction: convertFxValueToFraction(axes.y, useFxValue(axes.y)),
  };
  const { createPath, color, strokeWidth } = EFFECT_DRAWINGS[padId];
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
      <Circle
        cx={x}
        cy={y}
        r={isDragging ? DRAGGING_HALO_RADIUS : HALO_RADIUS}
        fill={isDragging ? color : COLORS.accent}
        fillOpacity={isDragging ? 0.4 : 0.16}
      />
      <Circle cx={x} cy={y} r={HANDLE_RADIUS} fill={COLORS.accent} />
    </Svg>
  );
}
