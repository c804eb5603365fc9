import { Platform } from 'react-native';

// Android selects the text again when a focused field is next laid out, so the next digit would
// replace those already typed.
export const CAN_SELECT_ON_FOCUS = Platform.OS !== 'android';
