import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';

// Android selects the text again when a focused field is next laid out, so the next digit would
// replace those already typed.
export const SELECT_ON_FOCUS = { selectTextOnFocus: Platform.OS !== 'android' };

// A phone's multiline input grows by itself.
export const GROWING_INPUT = undefined;

// iOS brings a one-line input above the keyboard, but not a note. `view` is the ScrollView's
// { offset, height }.
function revealFocusedInput(scrollView, view, margin) {
  const scrollTo = (left, top, width, height) => {
    const offset = top + height + margin - view.height;
    if (offset > view.offset && offset < top) scrollView.scrollTo({ y: offset });
  };
  // It fails for an input that is in some other scroll view, which is then left alone.
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scrollView.getInnerViewRef(),
    scrollTo,
    () => {},
  );
}

// Gives the props with which a ScrollView keeps the focused input `margin` points from its end.
export function useInputKeptInView(margin) {
  const scrollView = useRef(null);
  const view = useRef({ offset: 0, height: 0 });
  // The keyboard makes the view shorter, and a growing note makes its content longer.
  const reveal = () => revealFocusedInput(scrollView.current, view.current, margin);
  return {
    ref: scrollView,
    onLayout({ nativeEvent }) {
      view.current.height = nativeEvent.layout.height;
      reveal();
    },
    onContentSizeChange: reveal,
    onScroll({ nativeEvent }) {
      view.current.offset = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 100,
  };
}

// The return key reads Next, and leaves the keyboard up. iOS puts it above a number pad.
export const NEXT_KEY = { returnKeyType: 'next', submitBehavior: 'submit' };
