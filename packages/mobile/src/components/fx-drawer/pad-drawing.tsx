import type { FxPadId } from '@kleisma/core';
import type { ReactElement } from 'react';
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
import { usePadPosition } from './use-fx';

const EFFECT_DRAWINGS = {
  filter: { createPath: createFilterPath, strokeWidth: 2 },
  reverb: { createPath: createReverbPath, strokeWidth: 2 },
  delay: { createPath: createDelayPath, strokeWidth: 6 },
};

interface PadDrawingProps {
  padId: FxPadId;
  size: LayoutSize;
}

function EffectPath({ padId, size }: PadDrawingProps): ReactElement {
  const position = usePadPosition(padId);
  const color = COLORS[`${padId}Effect`];
  const { createPath, strokeWidth } = EFFECT_DRAWINGS[padId];
  return (
    <Path
      d={createPath(position, size)}
      fill={color}
      fillOpacity={0.14}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  );
}

/** The picture of an effect, on a grid of dots. */
export function PadDrawing({ padId, size }: PadDrawingProps): ReactElement {
  return (
    <Svg aria-hidden width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Path
        d={createGridPath(size)}
        stroke={COLORS.divider}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <EffectPath padId={padId} size={size} />
    </Svg>
  );
}
