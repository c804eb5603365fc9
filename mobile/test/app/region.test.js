import { expectShown, field, fill, openApp, startExpense, tap } from '../support/driver';
import { storedBooks } from '../support/sellers';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fr', regionCode: 'TN', decimalSeparator: ',' }],
}));

test('on a phone that writes 12,5 and the day first, a record reopens and saves as it was', async () => {
  await openApp();
  await tap(/^Currency: USD/);
  await fill({ 'Search currencies': 'tunisia' });
  await tap(/^TND, /, 'Change currency');
  await startExpense('12,500');
  await fill({ Date: '1/2/2026' });
  expectShown('Read as 12,5', 'Read as Feb 1, 2026');
  await tap('Save expense', /^Supplies, /);
  expect(field('Amount')).toHaveDisplayValue('12,500');
  await tap('Save expense');
  expect((await storedBooks()).expenses).toMatchObject([{ amount: 12500, date: '2026-02-01' }]);
});
