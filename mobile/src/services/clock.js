import { dayOf } from '@mlm/books/text/days';
import { AppState } from 'react-native';

export const currentDay = () => dayOf(new Date());

// The app can stay open past midnight, or sleep for days.
export function onTimePassing(listener) {
  const timer = setInterval(listener, 60_000);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
