import type { EqualDivision } from '@kleisma/core';
import type { StaticScreenProps } from '@react-navigation/native';

export function ExploreTuningsScreen(
  _props: StaticScreenProps<{ equalDivision: EqualDivision } | undefined>,
): null {
  return null;
}
