import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { fonts } from './sizes';

export const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};
