import { sumOf } from '@mlm/books/collections';
import tradeYear from '../../../fixtures/trade-year.json';
import { clippedIn, heightOf, pointsToScroll, safeArea, scrollIn } from '../support/clipping';
import { fill, onAndroid, openApp, startExpense, tap, wait } from '../support/driver';
import { boxesIn, layOutDialog, setWindow } from '../support/layout';
import { holdBooksWrites, phone } from '../support/phone';
import { make } from '../support/sellers';

const PHONES = onAndroid
  ? [
      { name: 'small', width: 360, height: 640, insets: { top: 24, bottom: 48 } },
      { name: 'usual', width: 412, height: 915, insets: { top: 40, bottom: 24 } },
    ]
  : [
      { name: 'small', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
      { name: 'usual', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
    ];

const products = make.many(60, (index) => make.product({ name: `Shade ${index + 1}` }));

// The dialog or sheet in front, which must hold `names` and cut nothing off.
async function expectWhole(...names) {
  const dialog = await layOutDialog();
  const held = boxesIn(dialog).map(({ label, text }) => label ?? text);
  expect(held).toEqual(expect.arrayContaining(names));
  expect(clippedIn(dialog)).toEqual([]);
  return dialog;
}

function expectScrollsInMostOfWindow(dialog) {
  expect(pointsToScroll(dialog)).toBeGreaterThan(0);
  expect(heightOf(scrollIn(dialog))).toBeGreaterThan(heightOf(safeArea()) / 2);
}

async function pickBackup(text) {
  phone.disk.picked = { text };
  await tap('More', /^Backup and restore/, 'Restore from a file');
}

describe.each(PHONES)('on a $name phone', (window) => {
  beforeEach(() => setWindow(window));

  test('a question shows its last line and both buttons', async () => {
    await openApp();
    await tap('More', 'Sign out');
    expect(pointsToScroll(await expectWhole('Sign out?', 'Cancel', 'Sign out'))).toBe(0);
  });

  test('a notice shows its last line and its button', async () => {
    await openApp();
    await pickBackup('Date,Amount');
    expect(pointsToScroll(await expectWhole('Your books were not changed', 'OK'))).toBe(0);
  });

  test('a prompt of two paragraphs is read without scrolling', async () => {
    await openApp();
    await pickBackup(JSON.stringify(tradeYear));
    expect(pointsToScroll(await expectWhole('Cancel', 'Restore'))).toBe(0);
  });

  test('a prompt in text of twice the size keeps its buttons in view', async () => {
    setWindow({ ...window, fontScale: 2 });
    await openApp();
    await pickBackup(JSON.stringify(tradeYear));
    await expectWhole('Cancel', 'Restore');
  });

  test('a very long prompt scrolls above its buttons', async () => {
    const loan = make.lend({ lines: products.map((product) => make.given(1, product)) });
    await openApp({ products, trades: [loan] });
    await tap('Inventory', 'Trades', /^Lent to Distributor A, /, 'Share receipt');
    const dialog = await expectWhole('Receipt', 'Cancel', 'Share');
    expectScrollsInMostOfWindow(dialog);
    expect(dialog.top).toBeGreaterThanOrEqual(safeArea().top);
    expect(dialog.bottom).toBeLessThanOrEqual(safeArea().bottom);
  });

  test('the progress dialog shows its bar, with room below it', async () => {
    await openApp();
    await pickBackup(JSON.stringify(tradeYear));
    const release = holdBooksWrites();
    await tap('Restore');
    // A restore left half done would stall the store's queue for the next test.
    const dialog = await expectWhole('Restoring…', 'Restoring').finally(() => {
      release();
      return wait(100);
    });
    expect(pointsToScroll(dialog)).toBe(0);
    expect(heightOf(dialog)).toBeCloseTo(sumOf(dialog.children, heightOf));
  });

  test('the picker scrolls its list between the search field and the buttons', async () => {
    await openApp({ products });
    await tap('Money', 'Add sale', 'Add product');
    expectScrollsInMostOfWindow(await expectWhole('Close', 'Search name or SKU', 'New product'));
  });

  test('a short form sheet shows its fields, their errors and its buttons', async () => {
    await openApp();
    await tap('Custom');
    await fill({ From: 'soon', To: 'later' });
    await tap('Show');
    expect(pointsToScroll(await expectWhole('From', 'To', 'Cancel', 'Show'))).toBe(0);
  });

  test('a long form sheet keeps its title and buttons in view', async () => {
    await openApp();
    await tap('Money', 'Add sale', 'Add product', 'New product');
    await expectWhole('Close', 'Name', 'Cancel', 'Save product');
  });

  test('the calendar holds a month of six weeks', async () => {
    await openApp();
    await startExpense('1');
    await fill({ Date: 'Aug 31, 2025' });
    await tap('Calendar for date');
    await expectWhole('Close', 'August 2025', 'Previous', 'Next', '31');
  });
});
