import { readFileSync } from 'node:fs';
import { readBooksFile } from '../../src/files/backup.js';

export const fixtureText = (name) =>
  readFileSync(new URL(`../../../fixtures/${name}.json`, import.meta.url), 'utf8');

export const fixtureBooks = (name) => readBooksFile(fixtureText(name));

export const named = (books, name) => books.products.find((product) => product.name === name);
