import type { StaticScreenProps } from '@react-navigation/native';

export function LibraryScreen(
  _props: StaticScreenProps<{ savedScaleId: string } | undefined>,
): null {
  return null;
}
