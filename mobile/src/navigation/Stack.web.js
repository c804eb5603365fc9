import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useIsFocused,
  useNavigationBuilder,
} from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { paint } from '../theme/paint';
import { usePalette } from '../theme/themes';

const Scene = memo(function Scene({ descriptor, covered }) {
  const view = useRef(null);
  const ground = paint('backgroundColor', usePalette().background);
  // A caret left in a covered screen is looked for again before every frame.
  useEffect(() => {
    const selection = window.getSelection();
    if (covered && view.current.contains(selection.anchorNode)) selection.removeAllRanges();
  }, [covered]);
  return (
    <View
      ref={view}
      aria-hidden={covered}
      style={[styles.scene, ground, covered && styles.covered]}
    >
      {useMemo(() => descriptor.render(), [descriptor])}
    </View>
  );
});

function Scenes({ state, descriptors, navigation }) {
  const inView = useIsFocused();

  // As on a phone, a tap on the tab that she is in takes its stack back to the start.
  const canReturn = inView && state.index > 0;
  useEffect(() => {
    const toStart = () => navigation.dispatch(StackActions.popToTop());
    return canReturn ? navigation.addListener?.('tabPress', toStart) : undefined;
  }, [navigation, canReturn]);

  return state.routes.map(({ key }, index) => (
    <Scene key={key} descriptor={descriptors[key]} covered={!inView || index !== state.index} />
  ));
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
