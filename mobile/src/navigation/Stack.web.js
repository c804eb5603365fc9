import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useIsFocused,
  useNavigationBuilder,
} from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

const Scene = memo(function Scene({ descriptor }) {
  return descriptor.render();
});

function Scenes({ state, descriptors, navigation }) {
  const inView = useIsFocused();

  // As on a phone, a tap on the tab that she is in takes its stack back to the start.
  const canReturn = inView && state.index > 0;
  useEffect(() => {
    const toStart = () => navigation.dispatch(StackActions.popToTop());
    return canReturn ? navigation.addListener?.('tabPress', toStart) : undefined;
  }, [navigation, canReturn]);

  return state.routes.map(({ key }, index) => {
    const covered = !inView || index !== state.index;
    return (
      <View key={key} aria-hidden={covered} style={[styles.scene, covered && styles.covered]}>
        <Scene descriptor={descriptors[key]} />
      </View>
    );
  });
}

// A browser has no native stack. The library's stand-in measures the page for a header that we do
// not show, and throws away a covered screen's layout, which is then worked out again on Back.
function BrowserStack(props) {
  const { render, ...stack } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes {...stack} />);
}

export const Stack = createNavigatorFactory(BrowserStack)();

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, contain: 'strict' },
  covered: { contentVisibility: 'hidden' },
});
