import type { StaticScreenProps } from '@react-navigation/native';

export function ScaleDetailScreen(_props: StaticScreenProps<{ scaleId: string }>): null {
  return null;
}
