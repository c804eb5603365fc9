import { Platform } from 'react-native';

export const space = { tiny: 4, small: 8, gap: 12, page: 16, large: 24 };
export const radius = { control: 8, card: 12, chip: 16, sheet: 20, round: 999 };
export const TOUCH = 44;
export const COLUMN_WIDTH = 560;
export const iconSize = { small: 18, normal: 24, disc: 36, empty: 48, mark: 88 };

export const fontNames = { regular: 'InterRegular', bold: 'InterBold' };

// Left to itself, a browser uses a serif font for whatever Inter lacks. A phone takes one name.
const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });
export const fonts = { regular: family(fontNames.regular), bold: family(fontNames.bold) };

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const textStyles = {
  headline: face(fonts.bold, 32, 40),
  page: face(fonts.bold, 28, 34),
  figure: face(fonts.bold, 24, 30),
  section: face(fonts.bold, 18, 24),
  title: face(fonts.bold, 16, 22),
  body: face(fonts.regular, 16, 22),
  strong: face(fonts.bold, 14, 20),
  small: face(fonts.regular, 14, 20),
  control: face(fonts.bold, 13, 18),
  caption: face(fonts.regular, 13, 18),
  badge: face(fonts.bold, 12, 16),
  tiny: face(fonts.regular, 12, 16),
  tab: face(fonts.regular, 11, 16),
  tabOn: face(fonts.bold, 11, 16),
};
