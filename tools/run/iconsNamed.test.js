import { expect, test } from '@jest/globals';
import { iconsNamed } from './iconsNamed.js';

const GLYPHS = { cash: 1, 'cash-plus': 2, eye: 3, 'eye-off': 4, 'numeric-1': 5 };

test.each([
  ['<Glyph name="cash-plus" />', { 'cash-plus': 2 }],
  ["icon={shown ? 'eye-off' : 'eye'}", { eye: 3, 'eye-off': 4 }],
  ["// It's her first.\nconst ICONS = { first: `numeric-1` };", { 'numeric-1': 5 }],
  ["const cash = 'cash in hand' + 'constructor';", {}],
])('finds the icons in %j', (source, icons) => {
  expect(iconsNamed([source], GLYPHS)).toEqual(icons);
});
