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
import { useZoomLevel } from './use-zoom-level';

const STYLES = StyleSheet.create({ row: { pointerEvents: 'box-none' } });

interface FieldButtonsProps {
  camera: SharedValue<Camera>;
  isPinching: SharedValue<boolean>;
  viewport: Viewport;
}

/** The interval count, legend button and zoom buttons. */
export function FieldButtons({ camera, isPinching, viewport }: FieldButtonsProps): ReactElement {
  const { t } = useTranslation('galaxy');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const listHelpProps = useHelpProps(t('intervalList.help'));
  const zoomLevel = useZoomLevel(camera, isPinching);
  const intervalCount = listIntervalPoints(zoomLevel).length;
  const intervalCountText = t('intervalCount', { count: intervalCount });

  function stepZoom(requestedZoom: number): void {
    const direction = requestedZoom > zoomLevel ? 'in' : 'out';
    animateCamera(camera, stepCameraZoom(camera.get(), direction, viewport), 'move');
  }

  return (
    <View style={STYLES.row} className="flex-row gap-1.5">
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
  );
}
