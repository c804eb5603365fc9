import { expiryAfterBuying, FREE_STATUS, statusAt } from '../src/account/plans.js';
import { booksWith, remove, save, throughFile } from './support/books.js';
import { customer, many, trip } from './support/records.js';

describe.each([
  ['customers', 25, customer],
  ['trips', 50, trip],
])('the free cap on %s', (type, most, make) => {
  const holding = (count) => booksWith({ [type]: many(count, () => make()) });
  const capped = expect.objectContaining({ name: 'Refusal', reason: 'cap' });

  test(`allows ${most} and refuses one more`, () => {
    const full = save(holding(most - 1), type, make());
    expect(full[type]).toHaveLength(most);
    expect(() => save(full, type, make())).toThrow(capped);
  });

  test('is lifted by premium', () => {
    expect(save(holding(most), type, make(), { premium: true })[type]).toHaveLength(most + 1);
  });

  test('keeps records over it after a lapse, and lets them be edited and restored', () => {
    const lapsed = throughFile(holding(most + 5));
    expect(save(lapsed, type, lapsed[type].at(-1))[type]).toHaveLength(most + 5);
    expect(() => save(lapsed, type, make())).toThrow(capped);
  });

  test('has room again after a delete', () => {
    const full = holding(most);
    expect(save(remove(full, type, full[type][0]), type, make())[type]).toHaveLength(most);
  });
});

// Mid-month noons in months without a clock change, so that the zone of the test does not matter.
const noon = (day) => new Date(`${day}T12:00:00.000Z`);

test('premium lasts exactly 7 days past its expiry', () => {
  const status = { premium: true, source: 'own', expiresAt: noon('2026-06-10').toISOString() };
  expect(statusAt(status, noon('2026-06-17'))).toBe(status);
  expect(statusAt(status, new Date(noon('2026-06-17').getTime() + 1))).toEqual(FREE_STATUS);
});

test.each([undefined, null, { premium: true }, { premium: true, expiresAt: 'never' }])(
  'a cached status of %j is free',
  (status) => {
    expect(statusAt(status, noon('2026-06-10'))).toEqual(FREE_STATUS);
  },
);

test.each([
  ['a monthly plan runs a month', 'monthly', null, '2026-07-10'],
  ['a yearly plan runs a year', 'yearly', null, '2027-06-10'],
  ['renewing early adds to the time left', 'monthly', '2026-06-20', '2026-07-20'],
  ['renewing late starts from now', 'monthly', '2026-06-05', '2026-07-10'],
])('%s', (_, plan, expires, expected) => {
  const expiresAt = expires && noon(expires).toISOString();
  expect(expiryAfterBuying(plan, expiresAt, noon('2026-06-10'))).toBe(noon(expected).toISOString());
});
