// react-native-web's own selects a moment later, which can be after her first digit.
export const SELECT_ON_FOCUS = { onFocus: (event) => event.target.select() };

export const GROWING_INPUT = { fieldSizing: 'content' };

// A browser keeps the caret in view by itself.
export function revealFocusedInput() {}

export const NEXT_KEY = { enterKeyHint: 'next', blurOnSubmit: false };

// A browser would redraw each field at every frame of its label's animation, also as a form opens.
export const INPUT_THEME = { animation: { scale: 0 } };
