import { BackHandler } from 'react-native';

// Takes over Android's back button, until the function that it returns is called.
export function onBackButton(handle) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
