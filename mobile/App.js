import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame';
import TapShield from './src/components/TapShield';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { FeedbackProvider } from './src/context/FeedbackContext';
import { SessionProvider } from './src/context/SessionContext';
import SessionGate from './src/navigation/SessionGate';

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SessionProvider>
        <AppearanceProvider>
          <FeedbackProvider>
            <TapShield>
              <AppFrame>
                <SessionGate />
              </AppFrame>
            </TapShield>
          </FeedbackProvider>
        </AppearanceProvider>
      </SessionProvider>
    </SafeAreaProvider>
  );
}
