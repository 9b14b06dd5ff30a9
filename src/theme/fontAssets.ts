import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSans_300Light } from '@expo-google-fonts/noto-sans/300Light';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';

import { fontFamilies } from './typography';

// Imported by subpath: the packages' index files would bundle every weight and icon set.
export const FONT_ASSETS = {
  [fontFamilies.light]: NotoSans_300Light,
  [fontFamilies.regular]: NotoSans_400Regular,
  [fontFamilies.semibold]: NotoSans_600SemiBold,
  ...Ionicons.font,
};
