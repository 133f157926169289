import { INITIAL_CAMERA, type Camera, type GalaxyDot, type Viewport } from '@kleisma/core';
import { Canvas, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { DotHighlight } from '../use-dot-highlight';
import { recordFrame, type GalaxyScene, type LabelLayout } from './record-frame';
import { createSpoke } from './spokes';
import { useBackgroundPictures } from './use-background-pictures';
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
  const backgrounds = useBackgroundPictures();
  const labelFont = useLabelFont();
  const scene = useSharedValue<GalaxyScene | null>(null);
  // It is mutated and never set, because setting it would record another frame.
  const labelLayout = useSharedValue<LabelLayout>({ zoom: INITIAL_CAMERA.zoom, labels: [] });

  useEffect(() => {
    if (labelFont === null) return;
    const { glyphs, measureLabel } = labelFont;
    scene.set({
      viewport,
      dots,
      spokes: dots.filter((dot) => dot.isSelected).map(createSpoke),
      labels: dots.map((dot) => measureLabel(dot.degree.cents)),
      glyphs,
      touchedCents,
    });
  }, [dots, labelFont, scene, touchedCents, viewport]);

  const picture = useDerivedValue(() =>
    recordFrame(scene.get(), {
      camera: camera.get(),
      backgrounds: backgrounds.get(),
      labelLayout: labelLayout.get(),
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
