import { CommonActions } from '@react-navigation/native';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Glyph from '../components/Glyph';
import Tappable from '../components/Tappable';
import { usePalette } from '../theme/themes';
import { TABS } from './routes';

// VoiceOver has no role for a tab.
const ROLE = Platform.select({ ios: 'button', default: 'tab' });

const Tab = memo(function Tab({ name, focused, navigation }) {
  // A tap on the tab that she is in takes its stack back to the start.
  function press() {
    const { key, routes } = navigation.getState();
    navigation.emit({ type: 'tabPress', target: routes.find((route) => route.name === name).key });
    if (!focused) navigation.dispatch({ ...CommonActions.navigate(name), target: key });
  }
  const tone = focused ? 'accent' : 'muted';
  return (
    <Tappable
      repeats
      role={ROLE}
      aria-selected={focused}
      label={name}
      onPress={press}
      style={styles.tab}
    >
      <Glyph name={TABS[name].icon} tone={tone} />
      <AppText variant={focused ? 'tabOn' : 'tab'} tone={tone} maxFontSizeMultiplier={1.2}>
        {name}
      </AppText>
    </Tappable>
  );
});

// The library's own bar draws each icon twice, and all five tabs again whenever a page opens.
export default function TabBar({ state, navigation }) {
  const { card, border } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: card, borderColor: border, paddingBottom: bottom }]}
    >
      {state.routes.map(({ name }, index) => (
        <Tab key={name} name={name} focused={index === state.index} navigation={navigation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 57,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
