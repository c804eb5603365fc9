import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { revealFocusedInput } from '../services/keyboard';
import { space } from '../theme/sizes';

export default function Scroll({ contentStyle, ...props }) {
  const scrollView = useRef(null);
  const view = useRef({ offset: 0, height: 0 });
  // The keyboard makes the view shorter, and a growing note makes its content longer.
  const reveal = () => revealFocusedInput(scrollView.current, view.current, space.page);
  return (
    <ScrollView
      ref={scrollView}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
      onScroll={({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.page, gap: space.gap } });
