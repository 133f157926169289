import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes any sheet and shows My Scales with `scaleId`'s row in view. */
export function useShowMyScales(): (scaleId: string) => void {
  const navigation = useNavigation();
  return (scaleId) =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'Library',
        params: {
          screen: 'ScaleList',
          params: { savedScaleId: scaleId, savedAtMs: Date.now() },
          pop: true,
        },
      },
      { pop: true },
    );
}
