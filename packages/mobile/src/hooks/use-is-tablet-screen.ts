import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TABLET_WIDTH = 700;

/** Returns whether keys and cells have room for their large arrangement. */
export function useIsTabletScreen(): boolean {
  return useSafeAreaFrame().width >= MIN_TABLET_WIDTH;
}
