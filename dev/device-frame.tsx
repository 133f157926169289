import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/**
 * Provides a phone's safe-area insets. With a mouse the app is centred at phone size; on a touch
 * screen it fills the window.
 */
export function DeviceFrame({ children }: { children: ReactNode }): ReactElement {
  const windowSize = useWindowDimensions();
  const isFramed = navigator.maxTouchPoints === 0 || matchMedia('(hover: hover)').matches;
  const width = isFramed ? Math.min(PHONE_SIZE.width, windowSize.width) : windowSize.width;
  const height = isFramed ? Math.min(PHONE_SIZE.height, windowSize.height) : windowSize.height;
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS;

  return (
    <View
      style={{ width, height, margin: 'auto', overflow: 'hidden', borderRadius: isFramed ? 36 : 0 }}
    >
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}
