import { readBooksFile, writeBooksFile } from '../../src/files/backup.js';
import { applyAction, deleting, saving } from '../../src/records/actions.js';
import { emptyBooks } from '../../src/records/books.js';
import { checkAction } from '../../src/records/check.js';
import { Refusal } from '../../src/records/refusal.js';
import { stockEffects } from '../../src/stock/effects.js';
import { stockLookup } from '../../src/stock/onHand.js';
import { pink, plum, red } from './records.js';

/** Books that hold Red, Pink and Plum and the given collections, unchecked. */
export const booksWith = (parts) => ({ ...emptyBooks(), products: [red, pink, plum], ...parts });

export const inCurrency = (currency, books) => ({
  ...books,
  settings: { ...books.settings, currency },
});

export const commit = (books, change, plan) => applyAction(books, checkAction(books, change, plan));
export const save = (books, type, record, plan) => commit(books, saving(type, record), plan);
export const remove = (books, type, { id }) => commit(books, deleting(type, id));

export const stockOf = (books, { id }) => stockLookup(books)(id);

export const allStock = (books) =>
  Object.fromEntries(books.products.map((item) => [item.id, stockOf(books, item)]));

export const warningsOf = (books, change) =>
  [...stockEffects(books, change).values()]
    .filter((effect) => effect.shortfall)
    .map(({ productId, shortfall }) => ({ productId, ...shortfall }));

export const throughFile = (books) => readBooksFile(writeBooksFile(books));

/** The message that `attempt` is refused with, or null. Any other error is a crash, and is thrown. */
export function refusalOf(attempt) {
  try {
    attempt();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}
