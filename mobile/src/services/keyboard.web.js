export const CAN_SELECT_ON_FOCUS = true;

export const GROWING_INPUT = { fieldSizing: 'content' };

// A browser keeps the caret in view by itself.
export function revealFocusedInput() {}
