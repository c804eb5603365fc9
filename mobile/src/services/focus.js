import { AccessibilityInfo, Platform } from 'react-native';

// Handing the focus back after a sheet is for a browser's Tab key.
export const rememberFocus = () => () => {};

// A phone's views take no keyboard focus, so it is the screen reader that is sent there.
export const focusOn = (view, heading) =>
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');

// Android reads a live region by itself. VoiceOver has none.
export function announce(message) {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
