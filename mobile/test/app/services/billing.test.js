import { createBilling } from '../../../src/services/billing';
import { eraseUsers } from '../../../src/services/session';
import { phone } from '../../support/phone';
import { SELLER_A, SELLER_B } from '../../support/sellers';

const FREE = { premium: false, source: 'none', expiresAt: null };

const subscriber = createBilling(SELLER_A, () => true);
const member = createBilling(SELLER_B, () => true);

const noonOf = (month, day, year = 2026) => new Date(year, month - 1, day, 12);
const premium = (source, end) => ({ premium: true, source, expiresAt: end.toISOString() });

test.each([
  ['monthly', noonOf(4, 15)],
  ['yearly', noonOf(3, 15, 2027)],
])('a %s plan runs from the day it is bought, for its buyer alone', async (plan, end) => {
  const status = premium('own', end);
  expect(await subscriber.purchase(plan)).toEqual({ outcome: 'success', status });
  expect(await subscriber.getStatus()).toEqual(status);
  expect(await member.getStatus()).toEqual(FREE);
});

test('renewing early adds to the time left, and renewing late starts afresh', async () => {
  await subscriber.purchase('monthly');
  expect((await subscriber.purchase('monthly')).status).toEqual(premium('own', noonOf(5, 15)));
  jest.setSystemTime(noonOf(8, 1));
  expect((await subscriber.purchase('monthly')).status).toEqual(premium('own', noonOf(9, 1)));
});

test('a purchase that she does not approve is cancelled', async () => {
  expect(await createBilling(SELLER_A, () => false).purchase('monthly')).toEqual({
    outcome: 'cancelled',
  });
  expect(await subscriber.restore()).toEqual(FREE);
});

test('a purchase that cannot be stored has failed, and leaves nothing to restore', async () => {
  phone.storage.fill();
  expect(await subscriber.purchase('monthly')).toEqual({ outcome: 'failed' });
  phone.storage.heal();
  expect(await subscriber.restore()).toEqual(FREE);
});

test('a purchase made while secure storage fails is reported as what it was', async () => {
  phone.keychain.locked = true;
  const { outcome } = await subscriber.purchase('monthly');
  phone.keychain.locked = false;
  expect(outcome).toBe((await subscriber.restore()).premium ? 'success' : 'failed');
});

test('restore reads the record of purchases when the cached status is gone', async () => {
  await subscriber.purchase('monthly');
  phone.keychain.items.clear();
  expect(await subscriber.restore()).toEqual(premium('own', noonOf(4, 15)));
  expect(await subscriber.getStatus()).toEqual(premium('own', noonOf(4, 15)));
});

test('a plan that outlives its record of purchase can still be renewed and shared', async () => {
  await subscriber.purchase('yearly');
  phone.storage.load({});
  await subscriber.manageFamily([SELLER_B.email]);
  await subscriber.purchase('monthly');
  expect(await member.getStatus()).toEqual(premium('family', noonOf(4, 15, 2027)));
});

describe('a shared plan', () => {
  beforeEach(async () => {
    await subscriber.purchase('monthly');
    await subscriber.manageFamily([SELLER_B.email]);
    expect(await member.getStatus()).toEqual(premium('family', noonOf(4, 15)));
  });

  test('has seven days of grace for both, and no more', async () => {
    const sources = async () =>
      [await subscriber.getStatus(), await member.getStatus()].map(({ source }) => source);
    jest.setSystemTime(noonOf(4, 22));
    expect(await sources()).toEqual(['own', 'family']);
    jest.advanceTimersByTime(1);
    expect(await sources()).toEqual(['none', 'none']);
    expect(await subscriber.restore()).toEqual(FREE);
  });

  test('keeps its members when it is renewed', async () => {
    await subscriber.purchase('yearly');
    expect(await member.getStatus()).toEqual(premium('family', noonOf(4, 15, 2027)));
  });

  test.each([
    ['is removed', () => subscriber.manageFamily([])],
    ['loses the subscriber’s account', () => eraseUsers([SELLER_A.id])],
  ])('ends for a member who %s', async (_, end) => {
    await end();
    expect(await member.getStatus()).toEqual(FREE);
  });

  test('comes after a plan of one’s own', async () => {
    await subscriber.purchase('yearly');
    await member.purchase('monthly');
    expect(await member.getStatus()).toEqual(premium('own', noonOf(4, 15)));
  });

  test('takes over from a plan of one’s own that is in its grace, while it is shared', async () => {
    await subscriber.purchase('yearly');
    await member.purchase('monthly');
    jest.setSystemTime(noonOf(4, 17));
    expect(await member.getStatus()).toEqual(premium('family', noonOf(4, 15, 2027)));
    await subscriber.manageFamily([]);
    expect(await member.getStatus()).toEqual(premium('own', noonOf(4, 15)));
  });

  test('cannot be shared on by a member', async () => {
    await expect(member.manageFamily(['c@example.com'])).rejects.toThrow(/plan of your own/);
  });

  test.each([
    ['a seventh email', [...'bcdefgh'].map((letter) => `${letter}@example.com`), /up to six/],
    ['an email twice', [SELLER_B.email, SELLER_B.email], /already listed/],
    ['her own email', [SELLER_A.email], /your own email/],
  ])('refuses %s, and keeps its list', async (_, emails, reason) => {
    await expect(subscriber.manageFamily(emails)).rejects.toThrow(reason);
    expect(await subscriber.manageFamily()).toEqual([SELLER_B.email]);
  });
});
