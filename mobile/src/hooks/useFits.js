import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, textStyles } from '../theme/sizes';

// The average width of a bold digit or sign in the app's font, as a share of its size.
const CHARACTER_WIDTH = 0.62;

function fits({ width, fontScale }, texts, { variant, columns, inset }) {
  const longest = Math.max(...texts.map((text) => text.length));
  const needed = longest * textStyles[variant].fontSize * fontScale * CHARACTER_WIDTH;
  return needed <= (Math.min(width, COLUMN_WIDTH) - inset) / columns;
}

// Whether figures fit side by side in `columns`, once `inset` points of the screen are spent on
// other things. An amount is never clipped or broken: the layout stacks instead.
export const useFits = (texts, layout) => fits(useWindowDimensions(), texts, layout);

// For figures that already have a line each: the first of `variants` in which they fit, or the last.
export function useFittingVariant(texts, variants, inset) {
  const screen = useWindowDimensions();
  return (
    variants.find((variant) => fits(screen, texts, { variant, columns: 1, inset })) ??
    variants.at(-1)
  );
}
