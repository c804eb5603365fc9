import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppearance } from '../context/AppearanceContext';
import { useFontsReady } from '../services/fonts';
import { COLUMN_WIDTH } from '../theme/sizes';
import { PaletteContext } from '../theme/themes';
import CrashBoundary from './CrashBoundary';
import FeedbackHost from './FeedbackHost';
import Glyph from './Glyph';
import ModalHost from './ModalHost';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Glyph name={name} size={size} color={color} />,
};

// The theme, the font, and the centred column that the app keeps to on a wide window.
export default function AppFrame({ children }) {
  const { palette, paper } = useAppearance().theme;
  const fontsReady = useFontsReady();
  return (
    <SafeAreaView
      edges={['left', 'right']}
      style={[styles.window, { backgroundColor: palette.margin }]}
    >
      <StatusBar style="light" />
      <View role="main" style={[styles.column, { backgroundColor: palette.background }]}>
        {fontsReady && (
          <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
            {/* PaperProvider puts its own animation scale into the theme. */}
            <ThemeProvider theme={paper}>
              <PaletteContext value={palette}>
                <ModalHost above={<FeedbackHost />}>
                  <CrashBoundary>{children}</CrashBoundary>
                </ModalHost>
              </PaletteContext>
            </ThemeProvider>
          </PaperProvider>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});
