import { getNearestZoomLevel, listIntervalPoints, ZOOM_LEVELS, type Camera } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '../../components/app-text';

const ROW_HEIGHT = 38;

const ROWS = ZOOM_LEVELS.map((zoom) => ({ zoom, intervalCount: listIntervalPoints(zoom).length }));

/**
 * Shows the zoom level and interval count at which a pinch would settle. It holds a row for each
 * level and shifts one into view on the UI thread, so that a pinch needs no React render.
 */
export const PinchReadout = memo(function PinchReadout({
  camera,
}: {
  camera: SharedValue<Camera>;
}): ReactElement {
  const { t } = useTranslation('galaxy');
  const zoomLevel = useDerivedValue(() => getNearestZoomLevel(camera.get().zoom));
  const rowsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -ROW_HEIGHT * ZOOM_LEVELS.indexOf(zoomLevel.get()) }],
  }));

  return (
    <View
      aria-hidden
      style={{ height: ROW_HEIGHT }}
      className="overflow-hidden rounded-full bg-controlBackground px-4"
    >
      <Animated.View style={[{ height: ROW_HEIGHT * ROWS.length }, rowsStyle]}>
        {ROWS.map((row) => (
          <View key={row.zoom} className="flex-1 items-center justify-center">
            <AppText size="detail" weight="medium">
              {t('pinchReadout', row)}
            </AppText>
          </View>
        ))}
      </Animated.View>
    </View>
  );
});
