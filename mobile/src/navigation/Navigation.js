import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { navigationTheme } from '../theme/themes';
import { LINKING } from './linking';
import SessionGate from './SessionGate';

const DOCUMENT_TITLE = { enabled: false };

// The app's one container. Which navigator it holds follows the session and the books.
export default function Navigation() {
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={DOCUMENT_TITLE}
      linking={LINKING}
    >
      <SessionGate />
    </NavigationContainer>
  );
}
