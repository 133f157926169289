import type { StaticScreenProps } from '@react-navigation/native';

export function TuningSheet(_props: StaticScreenProps<{ scaleId: string }>): null {
  return null;
}
