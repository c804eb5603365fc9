// A browser needs no gesture root, so a list can be drawn before the swipe code has loaded.
export { View as GestureRoot } from 'react-native';
