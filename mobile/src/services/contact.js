import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const NUMBER = /\+?[\d(][\d\s()./\-‐‑–]*/g;

// A slash with a whole number on each side parts two numbers. Otherwise it ends an area code.
function firstOf(number) {
  const parts = number.split('/');
  return parts.every((part) => part.replace(/\D/g, '').length >= 7) ? parts[0] : number;
}

const digitsOf = (number) =>
  firstOf(number)
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');

// The first whole number in the text, without its extension or the "(0)" of "+44 (0)20 …". It is
// empty if there is none, or if two have run together.
export function diallable(phone) {
  const numbers = phone.normalize('NFKC').replace(/\(\+/, '+(').match(NUMBER) ?? [];
  return numbers.map(digitsOf).find((digits) => /^\+?\d{3,15}$/.test(digits)) ?? '';
}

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
