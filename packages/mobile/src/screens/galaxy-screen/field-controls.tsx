import {
  listIntervalPoints,
  stepCameraZoom,
  ZOOM_RANGE,
  type Camera,
  type Viewport,
} from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Stepper } from '../../components/stepper';
import { useHelpProps } from '../../hooks/use-help-props';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { animateCamera } from './animate-camera';
import { Minimap } from './minimap';
import { useZoomLevel } from './use-zoom-level';

const MAX_ZOOM_WITHOUT_MINIMAP = 2;

const STYLES = StyleSheet.create({ row: { pointerEvents: 'box-none' } });

interface FieldControlsProps {
  camera: SharedValue<Camera>;
  viewport: Viewport;
}

/** The minimap, interval count, legend button and zoom buttons, which float above the canvas. */
export function FieldControls({ camera, viewport }: FieldControlsProps): ReactElement {
  const { t } = useTranslation('galaxy');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const listHelpProps = useHelpProps(t('intervalList.help'));
  const zoomLevel = useZoomLevel(camera);
  const intervalCount = listIntervalPoints(zoomLevel).length;
  const intervalCountText = t('intervalCount', { count: intervalCount });

  function stepZoom(requestedZoom: number): void {
    const direction = requestedZoom > zoomLevel ? 'in' : 'out';
    animateCamera(camera, stepCameraZoom(camera.get(), direction, viewport), 'move');
  }

  return (
    <>
      {zoomLevel > MAX_ZOOM_WITHOUT_MINIMAP && (
        <View className="absolute right-4 top-3">
          <Minimap camera={camera} viewport={viewport} />
        </View>
      )}
      <View style={STYLES.row} className="absolute inset-x-4 bottom-2.5 flex-row gap-1.5">
        <Button
          icon="list"
          label={isNarrowScreen ? t('shortIntervalCount', { intervalCount }) : intervalCountText}
          aria-label={intervalCountText}
          onPress={() => navigation.navigate('IntervalList', { zoom: zoomLevel })}
          className="shrink"
          {...listHelpProps}
        />
        <IconButton
          icon="help-circle"
          label={t('legend.title')}
          onPress={() => navigation.navigate('GalaxyLegend')}
          className="mr-auto"
        />
        <Stepper
          label={t('zoom.label')}
          value={zoomLevel}
          valueText={t('zoom.value', { zoom: zoomLevel })}
          range={ZOOM_RANGE}
          helpText={t('zoom.help')}
          onChange={stepZoom}
        />
      </View>
    </>
  );
}
