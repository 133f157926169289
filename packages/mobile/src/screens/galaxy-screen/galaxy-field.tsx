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
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useStudio } from '../../hooks/use-studio';
import { GalaxyCanvas } from './canvas/galaxy-canvas';
import type { DotHighlight } from './use-dot-highlight';
import { useDotPress } from './use-dot-press';
import { useFieldGesture } from './use-field-gesture';

interface GalaxyFieldProps {
  camera: SharedValue<Camera>;
  isPinching: SharedValue<boolean>;
  viewport: Viewport;
  highlight: DotHighlight;
  touchedCents: number;
  onTouchDegree: (degree: Degree) => void;
}

/** The canvas and its gestures. It fills its parent. */
export function GalaxyField({
  isPinching,
  onTouchDegree,
  ...canvasProps
}: GalaxyFieldProps): ReactElement {
  const { camera, viewport, highlight } = canvasProps;
  const { t } = useTranslation('galaxy');
  const draft = useStudio((data) => data.draft);
  const sourceScale = useStudio(findDraftSourceScale);
  const dots = useMemo(() => listGalaxyDots(draft, sourceScale), [draft, sourceScale]);
  const dotPress = useDotPress({ dots, camera, viewport, highlight, onTouchDegree });
  const gesture = useFieldGesture({ camera, isPinching, viewport, dotPress });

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
