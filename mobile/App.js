import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame';
import TapShield from './src/components/TapShield';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { FeedbackProvider } from './src/context/FeedbackContext';
import { SessionProvider } from './src/context/SessionContext';
import Navigation from './src/navigation/Navigation';
import { GestureRoot } from './src/services/gestureRoot';

export default function App() {
  return (
    <GestureRoot style={styles.root}>
      <SessionProvider>
        <AppearanceProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <FeedbackProvider>
              <TapShield>
                <AppFrame>
                  <Navigation />
                </AppFrame>
              </TapShield>
            </FeedbackProvider>
          </SafeAreaProvider>
        </AppearanceProvider>
      </SessionProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
