import {
  control,
  expectShown,
  fill,
  leaveAndReturn,
  openApp,
  relaunch,
  shown,
  signIn,
  signOut,
  tap,
  wait,
} from '../support/driver';
import { phone } from '../support/phone';
import { make, SELLER_A, SELLER_B } from '../support/sellers';

const MONTHLY = 'Premium until Apr 15, 2026';
const FREE = 'Free plan';
const FAILED = 'That did not go through. Your plan is as it was.';

const records = { expenses: [make.expense({ amount: 1500 })] };

async function openPremium(options) {
  await openApp(records, options);
  await tap('More', 'Premium');
}

describe('buying', () => {
  test.each([
    ['Monthly', MONTHLY],
    ['Yearly', 'Premium until Mar 15, 2027'],
  ])('%s turns premium on, and lasts over a restart', async (plan, status) => {
    await openPremium();
    await tap(plan, 'Start plan');
    expectShown('Premium is on.', status);
    await relaunch();
    await tap('More');
    expectShown(status);
  });

  test('unlocks the chart, which can be read aloud, and the comparison', async () => {
    await openApp(records, { plan: 'monthly' });
    expect(shown()).toContainEqual(expect.stringMatching(/^Net by month: .*Mar 2026 −\$15\.00/));
    await tap('Compare periods');
    expectShown('Expenses: Chosen $15.00, Period before $0.00, Year earlier $0.00');
  });

  test('a plan that lapses with the screen open shows one status', async () => {
    await openPremium();
    await tap('Monthly', 'Start plan');
    await leaveAndReturn(() => jest.setSystemTime(new Date(2026, 3, 17)));
    expectShown('Premium has ended, and keeps working until Apr 22, 2026');
    expect(shown()).not.toContain('Premium is on.');
    await leaveAndReturn(() => jest.setSystemTime(new Date(2026, 3, 23)));
    expectShown(FREE);
    expect(shown()).not.toContain('Premium is on.');
  });

  test('a cancelled purchase changes nothing', async () => {
    await openPremium();
    await tap('Monthly', 'Cancel');
    expectShown('Purchase cancelled. Nothing has changed.', FREE);
  });

  test.each(['refuse', 'unreachable'])(
    'a failed purchase (%s) can be tried again',
    async (fault) => {
      await openPremium();
      phone.billing[fault]();
      await tap('Monthly');
      expectShown(FAILED, FREE);

      phone.billing.heal();
      await tap('Try again', 'Start plan');
      expectShown(MONTHLY);
    },
  );

  test('a slow purchase cannot be started twice', async () => {
    await openPremium();
    phone.billing.slow(5000);
    await tap('Monthly');
    expect(control('Monthly')).toBeDisabled();
    expect(control('Yearly')).toBeDisabled();
    await wait(5000);
    await tap('Start plan');
    expectShown(MONTHLY);
  });
});

describe('restoring', () => {
  test('finds nothing where nothing was bought', async () => {
    await openPremium();
    await tap('Restore purchase');
    expectShown('No current purchase was found on this device.', FREE);
  });

  test('brings back a plan whose status did not come over from her old phone', async () => {
    await openApp(records, { plan: 'monthly' });
    await relaunch(() => phone.keychain.items.clear());
    await tap('More', 'Premium', 'Restore purchase');
    expectShown('Your plan has been restored.', MONTHLY);
  });
});

describe('the cached status', () => {
  test('serves while Billing is unreachable, with a way to check again', async () => {
    await openApp(records, { plan: 'monthly' });
    await relaunch(phone.billing.unreachable);
    await tap('More', 'Premium');
    expectShown(MONTHLY, 'Your plan could not be checked, so the last known one applies.');

    await tap('Restore purchase');
    expectShown(MONTHLY, FAILED);
    phone.billing.heal();
    await tap('Try again');
    expectShown(MONTHLY, 'Your plan has been restored.');
  });

  test('serves at once while Billing is slow', async () => {
    await openApp(records, { plan: 'monthly' });
    await relaunch(() => phone.billing.slow(60_000));
    expectShown('Expenses, $15.00', 'Compare periods');
  });
});

describe('family', () => {
  async function addMember(email) {
    await fill({ 'Family member’s email': email });
    await tap('Add family member');
  }

  async function switchTo(seller) {
    await signOut();
    await signIn(seller);
  }

  test('six can be listed, and a seventh is refused', async () => {
    await openPremium({ plan: 'monthly' });
    for (const number of [1, 2, 3, 4, 5, 6, 7]) await addMember(`member${number}@example.com`);
    expectShown('6 of 6', 'A plan can be shared with up to six people. Remove one first');
  });

  test('a member has premium and books of their own, until removed', async () => {
    phone.server.register(SELLER_B);
    await openPremium({ plan: 'monthly' });
    await addMember(' B@Example.com ');
    await tap('Back');

    await switchTo(SELLER_B);
    expectShown('No records yet', 'Compare periods');
    await tap('More', 'Premium');
    expectShown('Premium from a family plan until Apr 15, 2026');
    expect(shown()).not.toContain('Add family member');
    await tap('Back');

    await switchTo(SELLER_A);
    await tap('More', 'Premium', `Remove ${SELLER_B.email}`, 'Remove', 'Back');
    await switchTo(SELLER_B);
    await tap('More');
    expectShown(FREE);
  });
});
