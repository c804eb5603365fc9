const productOf = (factors) =>
  factors.reduce((product, factor) => product * BigInt(factor), BigInt(1));

// The exact sum of fractions, rounded once, half up. Each is [factors above the line, factors below].
export function roundedSum(fractions) {
  let [sum, denominator] = [BigInt(0), BigInt(1)];
  for (const [above, below] of fractions) {
    const [top, bottom] = [productOf(above), productOf(below)];
    if (top % bottom === BigInt(0)) sum += (top / bottom) * denominator;
    else [sum, denominator] = [sum * bottom + top * denominator, denominator * bottom];
  }
  return Number((BigInt(2) * sum + denominator) / (BigInt(2) * denominator));
}
