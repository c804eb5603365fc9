import { readFileSync } from 'node:fs';
import { readBooksFile } from '../../src/files/backup.js';

export const fixtureText = (name) =>
  readFileSync(new URL(`../../../fixtures/${name}.json`, import.meta.url), 'utf8');

export const fixtureBooks = (name) => readBooksFile(fixtureText(name));

export const named = (books, name) => books.products.find((product) => product.name === name);

/** The statement of 2026 in shelf-year.json. */
export const SHELF_YEAR_FIGURES = {
  sales: 26000,
  refunds: 6300,
  commissions: 7500,
  expensesByCategory: { Supplies: 2500, Postage: 800 },
  tradeCashReceived: 2300,
  tradeCashPaid: 0,
  taxCollected: 1256,
  taxPrepaid: 3200,
  openingStock: 0,
  stockBroughtIn: 19000,
  personalUse: 2000,
  closingStock: 22980,
  costOfGoodsSold: 17420,
  profitAfterStock: 8780,
};
