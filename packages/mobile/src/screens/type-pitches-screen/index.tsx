import type { StaticScreenProps } from '@react-navigation/native';

export function TypePitchesScreen(
  _props: StaticScreenProps<{ scaleId: string } | undefined>,
): null {
  return null;
}
