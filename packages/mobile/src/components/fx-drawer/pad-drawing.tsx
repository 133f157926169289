import type { FxPadId } from '@kleisma/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { LayoutSize } from '../../hooks/use-layout-size';
import { COLORS } from '../../theme/tokens';
import { createGridPath } from './effect-paths';
import type { PadDisplay } from './use-pad-display';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const STROKE_WIDTHS = { filter: 2, reverb: 2, delay: 6 };

interface PadDrawingProps {
  padId: FxPadId;
  size: LayoutSize;
  display: SharedValue<PadDisplay>;
}

/** The picture of an effect, on a grid of dots. */
export function PadDrawing({ padId, size, display }: PadDrawingProps): ReactElement {
  const color = COLORS[`${padId}Effect`];
  const pathProps = useAnimatedProps(() => ({ d: display.get().effectPath }));
  return (
    <Svg aria-hidden width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Path
        d={createGridPath(size)}
        stroke={COLORS.divider}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <G
        fill={color}
        fillOpacity={0.14}
        stroke={color}
        strokeWidth={STROKE_WIDTHS[padId]}
        strokeLinecap="round"
      >
        <AnimatedPath animatedProps={pathProps} />
      </G>
    </Svg>
  );
}
