// Well-formed records with few words. Ids and entry times count up, so every run is the same.
let made = 0;

export const newId = () => `10000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

const builder = (defaults) => (fields) => ({
  id: newId(),
  createdAt: new Date(Date.UTC(2026, 0, 1) + made * 1000).toISOString(),
  ...defaults,
  ...fields,
});

/** The id and entry time of the next record. */
export const stamp = () => builder()();

const date = '2026-03-01';

export const product = builder({
  name: 'Product',
  retailPrice: 2000,
  defaultCost: 1000,
  lowStockAt: 2,
  archived: false,
});
export const order = builder({
  orderDate: date,
  status: 'ordered',
  shipping: 0,
  discount: 0,
  tax: 0,
});
export const sale = builder({
  date,
  discount: 0,
  taxCollected: 0,
  shippingCharged: 0,
  paymentMethod: 'cash',
  paid: true,
});
export const adjustment = builder({
  date,
  direction: 'in',
  qty: 1,
  reason: 'count_correction',
  unitCost: 1000,
});
export const count = builder({ date });
export const companyReturn = builder({ date, kind: 'company', amount: 0, tax: 0, lines: [] });
export const customerReturn = ({ id, date: day }, fields) =>
  companyReturn({ kind: 'customer', saleId: id, date: day, ...fields });
export const customer = builder({ name: 'Customer A' });
export const commission = builder({ date, amount: 4000, reversed: false });
export const expense = builder({ date, category: 'Supplies', amount: 1500, reversed: false });
export const trip = builder({ date, purpose: 'Delivery', miles: 1000, roundTrip: false });
export const mileageRate = builder({ year: 2026, ratePerMile: 700 });

const trade = (kind) => builder({ date, kind, distributor: 'Distributor A', cash: 0 });
export const swap = trade('swap');
export const lend = trade('lend');
export const borrow = trade('borrow');
export const settlement = (loan, fields) =>
  builder({ date: loan.date, kind: 'settlement', loanId: loan.id, cash: 0, lines: [] })(fields);

export const units = (qty, { id }) => ({ productId: id, qty });
export const ways = ({ id }, counts) => ({
  productId: id,
  returned: 0,
  replaced: 0,
  paid: 0,
  writtenOff: 0,
  setOff: 0,
  ...counts,
});
export const cleared = (qty, item, way = 'writtenOff') => ways(item, { [way]: qty });
const line = (qty, item, fields) => ({ id: newId(), ...units(qty, item), ...fields });
export const bought = (qty, item, unitCost = item.defaultCost) => line(qty, item, { unitCost });
export const sold = (qty, item, unitPrice = item.retailPrice) => line(qty, item, { unitPrice });
export const sentBack = (qty, item) => line(qty, item);
export const broughtBack = (qty, item, restocked = true) => line(qty, item, { restocked });
export const counted = (number, item, fields) => ({
  id: newId(),
  productId: item.id,
  counted: number,
  unitCost: item.defaultCost,
  opening: false,
  ...fields,
});

const traded =
  (direction) =>
  (qty, item, unitCost = item.defaultCost, unitRetail = item.retailPrice) =>
    line(qty, item, { direction, unitCost, unitRetail });
export const given = traded('out');
export const got = traded('in');

export const received = (day, lines, fields) =>
  order({ orderDate: day, receivedDate: day, status: 'received', lines, ...fields });

export const red = product({ name: 'Red' });
export const pink = product({ name: 'Pink' });
export const plum = product({ name: 'Plum', defaultCost: 1100, retailPrice: 2200 });

export const many = (length, make) => Array.from({ length }, (_, index) => make(index));

export const stocked = (products, qty) =>
  products.map((one) => adjustment({ ...units(qty, one), date: '2026-01-01' }));
