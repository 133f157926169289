import { INITIAL_CAMERA, ROOT_DEGREE, type Degree } from '@kleisma/core';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useLayoutSize } from '../../hooks/use-layout-size';
import { useSetting, useStudio, useUpdateSettings } from '../../hooks/use-studio';
import { EditBanner } from './edit-banner';
import { FieldControls } from './field-controls';
import { FirstUseHint } from './first-use-hint';
import { GalaxyField } from './galaxy-field';
import { IntervalReadout } from './interval-readout';
import { MinimapOverlay } from './minimap-overlay';
import { DraftTray } from './tray/draft-tray';
import { useDotHighlight } from './use-dot-highlight';

export function GalaxyScreen(): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  const [touchedDegree, setTouchedDegree] = useState(ROOT_DEGREE);
  const isHintDismissed = useSetting('isGalaxyHintDismissed');
  const updateSettings = useUpdateSettings();
  const camera = useSharedValue(INITIAL_CAMERA);
  const isPinching = useSharedValue(false);
  const highlight = useDotHighlight();
  const sourceScaleId = useStudio((data) => data.draft.sourceScaleId);

  // A scale that is loaded for editing is shown whole.
  useEffect(() => {
    if (sourceScaleId !== null) camera.set(INITIAL_CAMERA);
  }, [camera, sourceScaleId]);

  const showDegree = useCallback(
    (degree: Degree) => {
      setTouchedDegree(degree);
      if (!isHintDismissed) updateSettings({ isGalaxyHintDismissed: true });
    },
    [isHintDismissed, updateSettings],
  );

  return (
    <View className="flex-1">
      <EditBanner />
      <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
        {viewport && (
          <GalaxyField
            camera={camera}
            isPinching={isPinching}
            viewport={viewport}
            highlight={highlight}
            touchedCents={touchedDegree.cents}
            onTouchDegree={showDegree}
          />
        )}
        {viewport && <MinimapOverlay camera={camera} isPinching={isPinching} viewport={viewport} />}
        {isHintDismissed ? (
          <IntervalReadout degree={touchedDegree} />
        ) : (
          viewport && (
            <FirstUseHint
              viewport={viewport}
              onDismiss={() => updateSettings({ isGalaxyHintDismissed: true })}
            />
          )
        )}
      </View>
      <FieldControls camera={camera} isPinching={isPinching} viewport={viewport} />
      <DraftTray highlight={highlight} onTouchDegree={showDegree} />
    </View>
  );
}
