import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SHELF_YEAR_FIGURES } from '../books/test/support/fixtures.js';

const pathOf = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const YEAR = pathOf('../fixtures/trade-year.json');
const yearText = readFileSync(YEAR, 'utf8');

const folder = mkdtempSync(join(tmpdir(), 'report-'));
afterAll(() => rmSync(folder, { recursive: true }));

const run = (...args) =>
  spawnSync(process.execPath, [pathOf('./report.js'), ...args], { encoding: 'utf8' });

function report(...args) {
  const { status, stdout, stderr } = run(...args);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return JSON.parse(stdout);
}

function failure(...args) {
  const { status, stdout, stderr } = run(...args);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^.+\n$/);
  return stderr;
}

function fileOf(content) {
  const path = join(folder, 'books.json');
  writeFileSync(path, content);
  return path;
}

function alteredYear(alter) {
  const file = JSON.parse(yearText);
  alter(file);
  return fileOf(JSON.stringify(file));
}

const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const YEAR_END_STOCK = {
  [id(1)]: { name: 'Red', onHand: 6, onOrder: 0, lent: 0, borrowed: 0 },
  [id(2)]: { name: 'Pink', onHand: 3, onOrder: 5, lent: 1, borrowed: 0 },
  [id(3)]: { name: 'Serum', onHand: 4, onOrder: 0, lent: 0, borrowed: 1 },
  [id(4)]: { name: 'Plum', onHand: 2, onOrder: 0, lent: 0, borrowed: 0 },
};

test('reports the worked year', () => {
  expect(report(YEAR)).toEqual({
    income: 35000,
    costOfGoods: 38800,
    expenses: 1500,
    tradeCash: 100,
    net: -5200,
    stock: YEAR_END_STOCK,
  });
});

test('a period includes both its days, and narrows profit but not stock', () => {
  expect(report(YEAR, '--from', '2026-04-03', '--to', '2026-05-10')).toEqual({
    income: 25000,
    costOfGoods: 0,
    expenses: 0,
    tradeCash: 500,
    net: 25500,
    stock: YEAR_END_STOCK,
  });
});

test('a period may be open at either end', () => {
  expect(report(YEAR, '--to', '2026-01-05').net).toBe(-27200);
  expect(report(YEAR, '--from', '2026-11-15').net).toBe(4000);
});

test('reports the example of IRS Publication 334', () => {
  const path = pathOf('../fixtures/pub-334.json');
  expect(report(path, '--from', '2026-01-01', '--to', '2026-12-31')).toMatchObject({
    income: 40000000,
    costOfGoods: 28590000,
    expenses: 1494000,
    net: 9916000,
    stock: { [id(1)]: { onHand: 32955 } },
  });
});

describe('--statement', () => {
  const shelfYear = [
    pathOf('../fixtures/shelf-year.json'),
    '--from',
    '2026-01-01',
    '--to',
    '2026-12-31',
  ];

  test('gives the statement of the period', () => {
    expect(report(...shelfYear, '--statement').statement).toEqual(SHELF_YEAR_FIGURES);
  });

  test('adds that one key, and changes nothing else', () => {
    const { statement, ...rest } = report(...shelfYear, '--statement');
    expect(Object.keys(rest)).toEqual([
      'income',
      'costOfGoods',
      'expenses',
      'tradeCash',
      'net',
      'stock',
    ]);
    expect(run(...shelfYear).stdout).toBe(`${JSON.stringify(rest, null, 2)}\n`);
  });

  test('reads format 1 over all time, with cash paid as a positive figure', () => {
    expect(report(YEAR, '--statement').statement).toMatchObject({
      tradeCashReceived: 1500,
      tradeCashPaid: 1400,
      openingStock: 0,
    });
  });
});

test('lists archived products too', () => {
  const path = alteredYear(({ products }) => (products[0].archived = true));
  expect(report(path).stock).toEqual(YEAR_END_STOCK);
});

test('reads a file saved on Windows', () => {
  expect(report(fileOf(`\ufeff${yearText.replace(/\r?\n/g, '\r\n')}`)).net).toBe(-5200);
});

test.each([
  ['a dangling id', ({ sales }) => (sales[0].lines[0].productId = id(99)), 19, /not in the books/],
  ['a repeated id', ({ expenses }) => expenses.push(expenses[0]), 33, /used twice/],
  ['an over-return', ({ trades }) => (trades[2].clears[0].qty = 5), 15, /only 4 are still owed/],
  ['a day that does not exist', ({ sales }) => (sales[0].date = '2026-02-30'), 19, /real date/],
])('%s exits 1 with one line that names the record and the cause', (_, alter, record, cause) => {
  const line = failure(alteredYear(alter));
  expect(line).toContain(id(record));
  expect(line).toMatch(cause);
});

test('a damaged, foreign, oversized or missing file exits 1 with the cause', () => {
  expect(failure(fileOf(yearText.slice(0, 500)))).toMatch(/damaged/);
  expect(failure(fileOf('[]'))).toMatch(/not a backup/);
  const large = fileOf(yearText);
  truncateSync(large, 64 * 2 ** 20 + 1);
  expect(failure(large)).toMatch(/over 64 MB/);
  expect(failure(join(folder, 'absent.json'))).toMatch(/absent\.json/);
});

test('wrong arguments exit 1 with the cause', () => {
  expect(failure()).toMatch(/^Usage/);
  expect(failure(YEAR, '--from', '2026-02-30')).toMatch(/not a real date/);
  expect(failure(YEAR, '--from', '2026-02-02', '--to', '2026-02-01')).toMatch(/after --to/);
  expect(failure(YEAR, '--year', '2026')).toMatch(/--year/);
});
