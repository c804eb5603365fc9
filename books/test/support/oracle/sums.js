const FIRST_DAY = '0000-01-01';
export const LAST_DAY = '9999-12-31';

export const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

export const linesFor = (lines, productId) => lines.filter((line) => line.productId === productId);

export const qtyOf = (lines, productId) => sum(linesFor(lines, productId), (line) => line.qty);

export const withStatus = (books, status) =>
  books.orders.filter((order) => order.status === status);

export const within = (records, { from = FIRST_DAY, to = LAST_DAY } = {}, field = 'date') =>
  records.filter((record) => from <= record[field] && record[field] <= to);
