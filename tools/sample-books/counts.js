// She counts in the evening, once all else of the day is entered.
function countOf({ random, calendar, shelf }, day, products, numberOf) {
  const lines = products.map((product) => {
    const line = {
      id: random.id(),
      productId: product.id,
      counted: numberOf(product),
      unitCost: product.defaultCost,
      opening: shelf.isNew(product),
    };
    shelf.correct(product, line.counted);
    return line;
  });
  const date = calendar.dateOf(day);
  return { id: random.id(), createdAt: `${date}T22:30:00.000Z`, date, lines };
}

// What she had before her first orders, and then most products at the end of each year.
export function makeCounts(world, day) {
  const { random, calendar, shelf, products } = world;
  if (day === 0) {
    const held = products.filter((product) => shelf.isNew(product) && random.chance(0.2));
    return [countOf(world, day, held, () => random.few(1, 6))];
  }
  if (!calendar.dateOf(day).endsWith('12-31')) return [];
  const found = (product) =>
    Math.max(shelf.countOf(product) + (random.chance(0.06) ? random.pick([-2, -1, -1, 1]) : 0), 0);
  return [
    countOf(
      world,
      day,
      products.filter(() => random.chance(0.9)),
      found,
    ),
  ];
}
