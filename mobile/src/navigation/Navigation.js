import { NavigationContainer } from '@react-navigation/native';
import { useAppearance } from '../context/AppearanceContext';
import { LINKING } from './linking';
import SessionGate from './SessionGate';

const DOCUMENT_TITLE = { enabled: false };

// The app's one container. Which navigator it holds follows the session and the books.
export default function Navigation() {
  const { theme } = useAppearance();
  return (
    <NavigationContainer theme={theme.navigation} documentTitle={DOCUMENT_TITLE} linking={LINKING}>
      <SessionGate />
    </NavigationContainer>
  );
}
