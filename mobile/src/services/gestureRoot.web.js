// A browser needs no gesture root, so Home can be drawn before the swipe code has loaded.
export { View as GestureRoot } from 'react-native';
