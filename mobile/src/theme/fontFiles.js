import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { fontNames } from './sizes';

// The web build swaps these for the subsets that tools/run/buildWebFonts.js makes.
export const FONT_FILES = {
  [fontNames.regular]: Inter_400Regular,
  [fontNames.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};
