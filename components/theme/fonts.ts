import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';
import { TYPEFACE } from '@/constants/theme';

/** Every font that the kit draws with, for expo-font's `useFonts`. */
export const FONT_ASSETS: Record<string, FontSource> = {
  [TYPEFACE.regular]: Poppins_400Regular,
  [TYPEFACE.medium]: Poppins_500Medium,
  [TYPEFACE.semibold]: Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};
