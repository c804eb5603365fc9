import { StyleSheet } from 'react-native';

const sheets = new Map();

// A colour as a registered style, for what is drawn many times over. On the web an inline colour
// is worked out again for every element at every render.
export function paint(property, color) {
  const key = `${property} ${color}`;
  if (!sheets.has(key)) sheets.set(key, StyleSheet.create({ style: { [property]: color } }));
  return sheets.get(key).style;
}
