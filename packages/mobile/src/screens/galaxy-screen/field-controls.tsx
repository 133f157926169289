import type { Camera, Viewport } from '@kleisma/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FieldButtons } from './field-buttons';
import { PinchReadout } from './pinch-readout';

/** On a shorter screen, floating buttons would cover the dots to which a zoom leads. */
const MIN_FLOATING_SCREEN_HEIGHT = 700;

const STYLES = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  readout: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});

interface FieldControlsProps {
  camera: SharedValue<Camera>;
  isPinching: SharedValue<boolean>;
  /** `null` until the field has been measured. */
  viewport: Viewport | null;
}

/**
 * The row of buttons over the field's bottom edge, or below it on a short screen. During a pinch
 * the readout replaces the buttons.
 */
export function FieldControls({ camera, isPinching, viewport }: FieldControlsProps): ReactElement {
  const isFloating = useSafeAreaFrame().height >= MIN_FLOATING_SCREEN_HEIGHT;
  const buttonsStyle = useAnimatedStyle(() => ({ opacity: isPinching.get() ? 0 : 1 }));
  const readoutStyle = useAnimatedStyle(() => ({ opacity: isPinching.get() ? 1 : 0 }));
  const layoutClasses = isFloating ? '-mt-[58px] h-[58px]' : 'h-[51px] border-t border-divider';

  return (
    <View style={STYLES.container} className={`justify-center px-4 ${layoutClasses}`}>
      <Animated.View pointerEvents="box-none" style={buttonsStyle}>
        {viewport && <FieldButtons camera={camera} isPinching={isPinching} viewport={viewport} />}
      </Animated.View>
      <Animated.View style={[STYLES.readout, readoutStyle]}>
        <PinchReadout camera={camera} />
      </Animated.View>
    </View>
  );
}
