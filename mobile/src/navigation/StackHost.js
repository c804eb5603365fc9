import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import CrashBoundary from '../components/CrashBoundary';
import ModalHost from '../components/ModalHost';
import { navigationTheme } from '../theme/themes';

export const Stack = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };

// Each screen has its own portal host, so that a sheet keeps its screen's navigation and stays
// behind when another screen opens above it.
const screenLayout = ({ navigation, children }) => (
  <CrashBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
    <ModalHost>{children}</ModalHost>
  </CrashBoundary>
);

// A stack of `children`, then of `routes`: name → a function that gives the screen. A screen's
// code runs only when it is first opened.
export default function StackHost({ routes = {}, children }) {
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={screenLayout}>
        {children}
        {Object.entries(routes).map(([name, getScreen]) => (
          <Stack.Screen key={name} name={name} getComponent={getScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
