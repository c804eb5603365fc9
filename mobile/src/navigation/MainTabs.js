import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import AppText from '../components/AppText';
import CrashBoundary from '../components/CrashBoundary';
import Glyph from '../components/Glyph';
import { useDrawn } from '../hooks/useDrawn';
import CustomersScreen from '../screens/customers/CustomersScreen';
import ProfitScreen from '../screens/home/ProfitScreen';
import StockScreen from '../screens/inventory/StockScreen';
import MoneyScreen from '../screens/money/MoneyScreen';
import MoreScreen from '../screens/more/MoreScreen';
import { space } from '../theme/sizes';
import { usePalette } from '../theme/themes';

// Off by default on the web, where a tab that is not in view would stay in the keyboard's path.
enableScreens();

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 58;
const PRELOAD_AFTER_MS = 30;

// Inventory is where she most often goes next, so it is drawn out of sight once Home is up.
function HomeTab({ navigation }) {
  const drawn = useDrawn(PRELOAD_AFTER_MS);
  useEffect(() => {
    if (drawn && navigation.isFocused()) navigation.preload('Inventory');
  }, [drawn, navigation]);
  return <ProfitScreen navigation={navigation} />;
}

const TABS = [
  { name: 'Home', icon: 'chart-line', getScreen: () => HomeTab },
  { name: 'Inventory', icon: 'package-variant-closed', getScreen: () => StockScreen },
  { name: 'Money', icon: 'cash-multiple', getScreen: () => MoneyScreen },
  { name: 'Customers', icon: 'account-group', getScreen: () => CustomersScreen },
  { name: 'More', icon: 'dots-horizontal', getScreen: () => MoreScreen },
];

const screenLayout = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

export default function MainTabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: palette.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon, getScreen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getScreen}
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
