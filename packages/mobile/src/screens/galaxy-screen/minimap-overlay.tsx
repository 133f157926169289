import { getZoomLevel, type Camera, type Viewport } from '@kleisma/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Minimap } from './minimap';
import { useZoomLevel } from './use-zoom-level';

const MAX_ZOOM_WITHOUT_MINIMAP = 2;

const STYLES = StyleSheet.create({ hidden: { pointerEvents: 'none' } });

interface MinimapOverlayProps {
  camera: SharedValue<Camera>;
  isPinching: SharedValue<boolean>;
  viewport: Viewport;
}

/** Shows the minimap above 2×. It is always mounted, so that a pinch reveals it without a render. */
export function MinimapOverlay({
  camera,
  isPinching,
  viewport,
}: MinimapOverlayProps): ReactElement {
  const isHidden = useZoomLevel(camera, isPinching) <= MAX_ZOOM_WITHOUT_MINIMAP;
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: getZoomLevel(camera.get().zoom) <= MAX_ZOOM_WITHOUT_MINIMAP ? 0 : 1,
  }));

  return (
    <View
      aria-hidden={isHidden}
      style={isHidden && STYLES.hidden}
      className="absolute right-4 top-3"
    >
      <Animated.View style={opacityStyle}>
        <Minimap camera={camera} viewport={viewport} />
      </Animated.View>
    </View>
  );
}
