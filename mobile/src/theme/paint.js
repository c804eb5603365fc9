import { StyleSheet } from 'react-native';

const sheets = {};

// One of the theme's values as a registered style, for what is drawn many times over. On the web an
// inline style is worked out again for every element at every render.
export function paint(property, value) {
  const sheet = (sheets[property] ??= {});
  return (sheet[value] ??= StyleSheet.create({ style: { [property]: value } }).style);
}
