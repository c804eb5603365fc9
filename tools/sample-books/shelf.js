import { addToGroup } from '../../books/src/collections.js';

const TRIES = 30;

// What the seller has as the days pass, so that she sells what she holds and orders what she lacks.
export function createShelf(random, products) {
  const onHand = new Map();
  const deliveries = new Map();
  const awaited = new Set();
  // Products that were asked for, or ran low.
  const wanted = new Set();
  const countedOrIn = new Set();
  const countOf = (product) => onHand.get(product) ?? 0;
  const want = (product) => !awaited.has(product) && wanted.add(product);

  function add(product, qty) {
    onHand.set(product, countOf(product) + qty);
    if (qty > 0) countedOrIn.add(product);
  }

  function findInStock() {
    let product = random.favourite(products);
    if (countOf(product) < 1) want(product);
    for (let tries = 0; tries < TRIES && countOf(product) < 1; tries++) {
      product = random.favourite(products);
    }
    return product;
  }

  return {
    add,
    countOf,
    isNew: (product) => !countedOrIn.has(product),
    correct(product, counted) {
      onHand.set(product, counted);
      countedOrIn.add(product);
    },
    // Now and then she records what the books say she does not have, as real sellers do.
    take(most) {
      const product = random.chance(0.002) ? random.favourite(products) : findInStock();
      const qty = Math.max(Math.min(most, countOf(product)), 1);
      add(product, -qty);
      if (countOf(product) <= product.lowStockAt) want(product);
      return { product, qty };
    },
    receiveAny(qty) {
      const product = random.favourite(products);
      add(product, qty);
      return { product, qty };
    },
    shoppingList(count) {
      const list = new Set([...wanted].slice(-count));
      while (list.size < count) list.add(random.favourite(products));
      for (const product of list) wanted.delete(product);
      return [...list];
    },
    expect(day, item) {
      awaited.add(item.product);
      addToGroup(deliveries, day, item);
    },
    endDay(day) {
      for (const { product, qty } of deliveries.get(day) ?? []) {
        awaited.delete(product);
        add(product, qty);
      }
    },
  };
}
