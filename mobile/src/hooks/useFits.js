import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, textStyles } from '../theme/sizes';

// The average width of a bold digit or sign in the app's font, as a share of its size.
const CHARACTER_WIDTH = 0.62;

// Whether figures fit side by side in `columns`, once `inset` points of the screen are spent on
// other things. An amount is never clipped or broken: the layout stacks instead.
export function useFits(texts, { variant, columns, inset }) {
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(...texts.map((text) => text.length));
  const needed = longest * textStyles[variant].fontSize * fontScale * CHARACTER_WIDTH;
  return needed <= (Math.min(width, COLUMN_WIDTH) - inset) / columns;
}
