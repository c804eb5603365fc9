import { doubleTap, expectShown, onAndroid, openApp, shown, tap, title } from '../support/driver';
import { createShareSheet } from '../support/fakeShareSheet';
import { make } from '../support/sellers';

let mockSheet;

jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: require('../support/fakeShareSheet').fakeAndroidShare(() => mockSheet),
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: require('../support/fakeShareSheet').fakeIosShare(() => mockSheet),
}));

const { red, pink } = make;
const books = {
  products: [red, pink],
  orders: [make.received('2026-01-05', [make.bought(6, pink)])],
  trades: [
    make.lend({ lines: [make.given(4, pink)], dueDate: '2026-03-20', note: 'Slow to pay' }),
    make.borrow({ lines: [make.got(1, red)] }),
  ],
};

describe.each([
  {
    name: 'a trade’s receipt',
    path: [],
    button: 'Share receipt',
    text: 'Lent to Distributor A, Mar 1, 2026\nI gave:\n• 4 Pink\nDue Mar 20, 2026',
  },
  {
    name: 'a distributor’s balance',
    path: ['All trades with Distributor A'],
    button: 'Share balance',
    text: [
      'Balance with Distributor A, Mar 15, 2026',
      'Distributor A still owes me ($40.00 at cost):',
      '• 4 Pink',
      'I still owe Distributor A ($10.00 at cost):',
      '• 1 Red',
      'Over all our trades, at cost and after cash: Distributor A is ahead by $30.00.',
    ].join('\n'),
  },
])('$name', ({ path, button, text }) => {
  let page;

  beforeEach(async () => {
    mockSheet = createShareSheet();
    await openApp(books);
    await tap('Inventory', 'Trades', /^Lent to Distributor A, /, ...path);
    page = shown();
    await tap(button);
  });

  test('is shown first, then shared once and word for word, without her note', async () => {
    expectShown(text);
    await doubleTap('Share');
    expect(mockSheet.messages).toEqual([text]);
    expect(shown()).toEqual(page);
  });

  test('stays on the phone if she cancels', async () => {
    await tap('Cancel');
    expect(mockSheet.messages).toEqual([]);
  });

  test.each(['dismissed', 'abandoned'])(
    'when %s, claims nothing and can be shared again',
    async (outcome) => {
      mockSheet.outcome = outcome;
      await tap('Share');
      expect(shown()).toEqual(page);
      await tap(button, 'Share');
      expect(mockSheet.messages).toEqual([text, text]);
    },
  );

  test('says why it failed, and can be tried again', async () => {
    mockSheet.outcome = 'failed';
    await tap('Share');
    expect(title()).toBe('Not shared');
    expectShown(
      onAndroid ? 'Failed to open share dialog' : 'The operation could not be completed.',
    );

    mockSheet = createShareSheet();
    await tap('OK', button, 'Share');
    expect(mockSheet.messages).toEqual([text]);
  });
});
