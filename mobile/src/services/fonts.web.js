import { loadAsync } from 'expo-font';
import { FONT_FILES } from '../theme/fontFiles';

// A browser redraws text when its font arrives, or falls back if it never does.
loadAsync(FONT_FILES).catch(() => {});

export const useFontsReady = () => true;
