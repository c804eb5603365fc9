import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import AppText from '../components/AppText';
import Glyph from '../components/Glyph';
import { useDrawn } from '../hooks/useDrawn';
import { space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import { TABS } from './routes';
import StackHost from './StackHost';

// Off by default on the web, where a tab that is not in view would stay in the keyboard's path.
enableScreens();

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 58;
const PRELOAD_AFTER_MS = 30;

function TabStack({ navigation, route }) {
  // Inventory is where she most often goes next, so it is drawn out of sight once Home is up.
  const drawn = useDrawn(PRELOAD_AFTER_MS);
  useEffect(() => {
    if (drawn && route.name === 'Home' && navigation.isFocused()) navigation.preload('Inventory');
  }, [drawn, navigation, route.name]);
  return <StackHost inTab routes={TABS[route.name].routes} />;
}

export default function MainTabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: palette.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {Object.entries(TABS).map(([name, { icon }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TabStack}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ color }) => <Glyph name={icon} color={color} />,
            tabBarLabel: ({ focused }) => (
              <AppText
                variant={focused ? 'tabOn' : 'tab'}
                tone={focused ? 'accent' : 'muted'}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {name}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

// A label may use its tab's padding, which "Customers" needs on a narrow phone.
const styles = StyleSheet.create({ label: { marginHorizontal: -space.tiny } });
