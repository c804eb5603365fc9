import { diallable } from '@mlm/books/text/phoneNumbers';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const LINKS = {
  call: (phone) => `tel:${diallable(phone)}`,
  text: (phone) => `sms:${diallable(phone)}`,
  email: (address) => `mailto:${encodeURIComponent(address).replace(/%40(?!.*%40)/, '@')}`,
};

// Hands off to the dialer, messages or mail. Resolves to false if no app can take it.
export async function openContact(way, address) {
  const url = LINKS[way](address);
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    // iOS also rejects when she cancels its call prompt.
    return Platform.OS === 'ios' && Linking.canOpenURL(url).catch(() => false);
  }
}
