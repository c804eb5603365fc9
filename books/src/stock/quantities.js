// Product id → quantity, with repeated lines summed.
export function quantitiesOf(lines) {
  const quantities = new Map();
  for (const { productId, qty } of lines)
    quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}
