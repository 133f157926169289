import { placeLabels, type Camera, type GalaxyDot, type Viewport } from '@kleisma/core';
import { Canvas, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { DotHighlight } from '../use-dot-highlight';
import { useZoomLevel } from '../use-zoom-level';
import { getBackgroundPicture } from './background-picture';
import { recordFrame, type GalaxyScene } from './record-frame';
import { useLabelFont } from './use-label-font';

interface GalaxyCanvasProps {
  dots: readonly GalaxyDot[];
  camera: SharedValue<Camera>;
  viewport: Viewport;
  highlight: DotHighlight;
  touchedCents: number;
}

/** Draws on the UI thread, and only when the scene, the camera or the highlight changes. */
export function GalaxyCanvas({
  dots,
  camera,
  viewport,
  highlight: { highlightedCents, intensity },
  touchedCents,
}: GalaxyCanvasProps): ReactElement {
  const zoomLevel = useZoomLevel(camera);
  const labelFont = useLabelFont();
  const scene = useSharedValue<GalaxyScene | null>(null);

  useEffect(() => {
    if (labelFont === null) return;
    const { font, measureLabel } = labelFont;
    scene.set({
      viewport,
      background: getBackgroundPicture(zoomLevel),
      dots,
      selectedDots: dots.filter((dot) => dot.isSelected),
      labels: placeLabels(dots, { zoomLevel, viewport, touchedCents, measureLabel }),
      font,
    });
  }, [dots, labelFont, scene, touchedCents, viewport, zoomLevel]);

  const picture = useDerivedValue(() =>
    recordFrame(scene.get(), {
      camera: camera.get(),
      highlightedCents: highlightedCents.get(),
      highlightIntensity: intensity.get(),
    }),
  );

  // Skia rebuilds its drawing commands whenever the children of Canvas change.
  return useMemo(
    () => (
      <Canvas colorSpace="srgb" style={{ flex: 1 }}>
        <Picture picture={picture} />
      </Canvas>
    ),
    [picture],
  );
}
