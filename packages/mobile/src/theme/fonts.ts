import Feather from '@expo/vector-icons/Feather';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Syne_700Bold } from '@expo-google-fonts/syne/700Bold';

import { FONT_FAMILIES } from './tokens';

/** The bundled font files, by family name. */
export const FONT_ASSETS = {
  ...Feather.font,
  [FONT_FAMILIES.regular]: Outfit_400Regular,
  [FONT_FAMILIES.medium]: Outfit_500Medium,
  [FONT_FAMILIES.semibold]: Outfit_600SemiBold,
  [FONT_FAMILIES.display]: Syne_700Bold,
};
