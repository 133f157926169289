import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the caller's screen or sheet. A second press does nothing, where
 * `navigation.goBack` would also close the route below.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
