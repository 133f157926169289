import { useNavigation, type StaticParamList } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { LibraryStack } from './library-stack';

type LibraryNavigation = NativeStackNavigationProp<StaticParamList<typeof LibraryStack>>;

/** Returns the navigation object of a screen in the Library stack. */
export function useLibraryNavigation(): LibraryNavigation {
  return useNavigation<LibraryNavigation>();
}
