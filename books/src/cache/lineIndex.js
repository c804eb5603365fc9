import { sumOf } from '../collections.js';
import { cached } from './cached.js';

const NONE = [];

const filed = (record, line) => ({ id: record.id, record, line });

// A screen asks for few of the products, so each starts as a chain of `links`, three numbers a line:
// the product's link before it, the record's place in the collection, and the line's in the record.
function chainsOf(records, linesOf) {
  const products = new Map();
  const links = new Int32Array(3 * sumOf(records, (record) => linesOf(record).length));
  let at = 0;
  records.forEach((record, place) => {
    const lines = linesOf(record);
    for (let number = 0; number < lines.length; number += 1, at += 3) {
      const { productId } = lines[number];
      let product = products.get(productId);
      if (!product) products.set(productId, (product = { last: -1, group: null }));
      links[at] = product.last;
      links[at + 1] = place;
      links[at + 2] = number;
      product.last = at;
    }
  });

  function follow(last) {
    const group = [];
    for (let link = last; link >= 0; link = links[link]) {
      const record = records[links[link + 1]];
      group.push(filed(record, linesOf(record)[links[link + 2]]));
    }
    return group.reverse();
  }

  function get(productId) {
    const product = products.get(productId);
    return product ? (product.group ??= follow(product.last)) : NONE;
  }

  const edit = (productId, change) =>
    products.set(productId, { last: -1, group: change(get(productId)) });
  return { get, edit };
}

// As a referenceIndex, from a collection and a product's id to its lines, as { id, record, line },
// where `id` is the record's.
export function lineIndex(linesOf) {
  const indexOf = cached(
    (records) => chainsOf(records, linesOf),
    (index, { before, after }) => {
      for (const { productId } of before ? linesOf(before) : NONE)
        index.edit(productId, (group) => group.filter(({ record }) => record !== before));
      for (const line of after ? linesOf(after) : NONE)
        index.edit(line.productId, (group) => [...group, filed(after, line)]);
      return index;
    },
  );
  return (records, productId) => indexOf(records).get(productId);
}
