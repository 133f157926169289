import {
  findDraftSourceScale,
  listGalaxyDots,
  type Camera,
  type Degree,
  type Viewport,
} from '@kleisma/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useStudio } from '../../hooks/use-studio';
import { GalaxyCanvas } from './canvas/galaxy-canvas';
import { useCameraGesture } from './use-camera-gesture';
import { useDotGestures } from './use-dot-gestures';
import type { DotHighlight } from './use-dot-highlight';

interface GalaxyFieldProps {
  camera: SharedValue<Camera>;
  viewport: Viewport;
  highlight: DotHighlight;
  touchedCents: number;
  onTouchDegree: (degree: Degree) => void;
}

/** The canvas and its gestures. It fills its parent. */
export function GalaxyField({ onTouchDegree, ...canvasProps }: GalaxyFieldProps): ReactElement {
  const { camera, viewport, highlight } = canvasProps;
  const { t } = useTranslation('galaxy');
  const draft = useStudio((data) => data.draft);
  const sourceScale = useStudio(findDraftSourceScale);
  const dots = useMemo(() => listGalaxyDots(draft, sourceScale), [draft, sourceScale]);
  const cameraGesture = useCameraGesture(camera, viewport);
  const { tapGesture, longPressGesture } = useDotGestures({
    dots,
    camera,
    viewport,
    highlight,
    onTouchDegree,
  });
  // The long press is outside the race, so that a finger that rests first can still pan or pinch.
  const gesture = Gesture.Simultaneous(longPressGesture, Gesture.Race(cameraGesture, tapGesture));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('field.label')}
        accessibilityHint={t('field.hint')}
        collapsable={false}
        className="absolute inset-0"
      >
        <GalaxyCanvas dots={dots} {...canvasProps} />
      </View>
    </GestureDetector>
  );
}
