// react-native-web's own selects a moment later, which can be after her first digit.
export const SELECT_ON_FOCUS = { onFocus: (event) => event.target.select() };

export const GROWING_INPUT = { fieldSizing: 'content' };

// A browser keeps the caret in view by itself.
export function useInputKeptInView() {}

export const NEXT_KEY = { enterKeyHint: 'next', blurOnSubmit: false };
