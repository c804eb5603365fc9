import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useDrawn } from '../hooks/useDrawn';
import { TABS } from './routes';
import StackHost from './StackHost';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
const PRELOAD_AFTER_MS = 30;

// Inventory is where she most often goes next, so it is drawn out of sight once Home is up.
function InventoryPreload({ navigation }) {
  const drawn = useDrawn(PRELOAD_AFTER_MS);
  useEffect(() => {
    if (drawn && navigation.isFocused()) navigation.preload('Inventory');
  }, [drawn, navigation]);
  return null;
}

function TabStack({ navigation, route }) {
  return (
    <>
      <StackHost inTab routes={TABS[route.name].routes} />
      {route.name === 'Home' && <InventoryPreload navigation={navigation} />}
    </>
  );
}

export default function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
