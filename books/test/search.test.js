import { findCurrencies } from '../src/text/currency.js';
import { createSearch } from '../src/text/search.js';

const ITEMS = [
  ['Lip-Gloss', 'LP-002'],
  ['Mom’s Crème', 'CR 77'],
  ['Lipliner', undefined],
  ['Søren', '5551234567'],
  ['Distributor A', '(555) 010-0199'],
  ['Distributor B'],
];
const find = (query) => createSearch(ITEMS, (fields) => fields)(query).map(([name]) => name);

test.each([
  ['lp002', 'Lip-Gloss'],
  ['lipgloss', 'Lip-Gloss'],
  ['gloss LP 002', 'Lip-Gloss'],
  ['CR77', 'Mom’s Crème'],
  ['moms', 'Mom’s Crème'],
  ["mom's creme", 'Mom’s Crème'],
  ['lip liner', 'Lipliner'],
  ['soren', 'Søren'],
  ['555-123-4567', 'Søren'],
  ['٥٥٥٠١٠', 'Distributor A'],
  ['distributor b', 'Distributor B'],
])('%j finds %s alone', (query, name) => expect(find(query)).toEqual([name]));

test('a word does not run from one field into the next', () => {
  expect(find('glosslp')).toEqual([]);
});

test.each([
  ['canada', 'CAD'],
  ['£', 'GBP'],
  ['$', 'USD'],
  ['euro', 'EUR'],
  ['xcg', 'XCG'],
  ['', 'JPY'],
])('a search of currencies for %j puts %s first', (query, code) => {
  expect(findCurrencies(query, 'JPY')[0].code).toBe(code);
});
