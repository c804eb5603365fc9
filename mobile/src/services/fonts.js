import { useFonts } from 'expo-font';
import { FONT_FILES } from '../theme/fontFiles';

// A phone does not redraw text when its font arrives, so the first screen waits for it.
export function useFontsReady() {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || Boolean(error);
}
