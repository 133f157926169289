import {
  clampCamera,
  getFieldPosition,
  getFieldRadius,
  getNearestZoomLevel,
  listIndices,
  OCTAVE_CENTS,
  type Camera,
  type Viewport,
} from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { getPitchColor } from '../../theme/pitch-color';
import { COLORS } from '../../theme/tokens';
import { animateCamera } from './animate-camera';

const PIXEL_RATIO = PixelRatio.get();
const SIZE = 68;
const CENTER = SIZE / 2;
/** The length of one field unit on the minimap. */
const MAP_RADIUS = 28;
const RING_RADIUS = 0.84 * MAP_RADIUS;
const ARC_COUNT = 24;
const ARC_CENTS = OCTAVE_CENTS / ARC_COUNT;

const ARCS = listIndices(ARC_COUNT).map((arcIndex) => {
  const cents = arcIndex * ARC_CENTS;
  const start = getFieldPosition(cents - ARC_CENTS / 2, RING_RADIUS);
  const end = getFieldPosition(cents + ARC_CENTS / 2, RING_RADIUS);
  return {
    d: `M${start.x} ${start.y}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end.x} ${end.y}`,
    stroke: getPitchColor(cents, 0.6),
  };
});

const STYLES = StyleSheet.create({
  viewFrame: { position: 'absolute', borderColor: COLORS.accent, borderRadius: 3, borderWidth: 1 },
});

function roundToPixel(length: number): number {
  'worklet';
  return Math.round(length * PIXEL_RATIO) / PIXEL_RATIO;
}

interface MinimapProps {
  camera: SharedValue<Camera>;
  viewport: Viewport;
}

/** Shows the part of the field that is in view. A tap moves the camera there. */
export const Minimap = memo(function Minimap({ camera, viewport }: MinimapProps): ReactElement {
  const { t } = useTranslation('galaxy');

  // Most frames move the view frame by less than a pixel. Rounding skips their layout and style.
  const scale = useDerivedValue(() => MAP_RADIUS / getFieldRadius(camera.get().zoom, viewport));
  const width = useDerivedValue(() => Math.round(viewport.width * scale.get()));
  const height = useDerivedValue(() => Math.round(viewport.height * scale.get()));
  const offsetX = useDerivedValue(() => roundToPixel(camera.get().x * MAP_RADIUS));
  const offsetY = useDerivedValue(() => roundToPixel(camera.get().y * MAP_RADIUS));
  const viewFrameStyle = useAnimatedStyle(() => ({
    width: width.get(),
    height: height.get(),
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  const tapGesture = Gesture.Tap().onStart((event) => {
    const target = clampCamera({
      x: (event.x - CENTER) / MAP_RADIUS,
      y: (event.y - CENTER) / MAP_RADIUS,
      zoom: getNearestZoomLevel(camera.get().zoom),
    });
    animateCamera(camera, target, 'move');
  });

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="img"
        aria-label={t('minimap')}
        collapsable={false}
        className="items-center justify-center overflow-hidden rounded-full bg-panelBackground"
      >
        <Svg
          aria-hidden
          width={SIZE}
          height={SIZE}
          viewBox={`${-CENTER} ${-CENTER} ${SIZE} ${SIZE}`}
        >
          <Circle r={CENTER - 0.5} fill="none" stroke={COLORS.divider} />
          {ARCS.map((arc) => (
            <Path key={arc.stroke} {...arc} fill="none" strokeWidth={7} />
          ))}
          <Circle r={2} fill={getPitchColor(0)} />
        </Svg>
        <Animated.View testID="minimap-view-frame" style={[STYLES.viewFrame, viewFrameStyle]} />
      </View>
    </GestureDetector>
  );
});
