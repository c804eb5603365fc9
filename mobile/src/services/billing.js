import {
  expiryAfterBuying,
  FAMILY_SIZE,
  FREE_STATUS,
  isInForce,
  isRunning,
} from '@mlm/books/account/plans';
import { Refusal } from '@mlm/books/records/refusal';
import { deviceStorage } from '../storage/device';
import { readAllPurchases, readPurchase, writePurchase } from '../storage/purchases';
import { readCachedStatus, removeCachedStatus, writeCachedStatus } from './premiumCache';

// The Billing interface, in its local version: it takes no money and knows only this device.
//   getStatus(), restore()  → { premium, source: none | own | family, expiresAt }
//   purchase(plan)          → { outcome: success | cancelled | failed, status? }
//   manageFamily(emails?)   → the family's emails, after replacing them if some are given
// `approve(plan)` stands where a store would show its payment sheet.
export function createBilling(user, approve) {
  const inForce = (purchase) => isInForce(purchase?.expiresAt, new Date());

  async function remember(source, { expiresAt }) {
    const status = { premium: true, source, expiresAt };
    // The purchase stands even if it cannot be cached, and restore() finds it again.
    await writeCachedStatus(user.id, status).catch(() => {});
    return status;
  }

  // Secure storage can outlive the record of purchases, and then speaks for it.
  async function ownPurchase() {
    const recorded = await readPurchase(deviceStorage, user.id);
    if (recorded) return recorded;
    const cached = await readCachedStatus(user.id).catch(() => null);
    return { family: [], expiresAt: cached?.source === 'own' ? cached.expiresAt : null };
  }

  async function getStatus() {
    const cached = await readCachedStatus(user.id);
    const own = cached?.source === 'own' && inForce(cached) && cached;
    if (own && isRunning(own.expiresAt, new Date())) return own;
    // In the grace of her own plan, a family's takes over if it lasts longer.
    const shared = (await readAllPurchases(deviceStorage)).filter(
      (purchase) =>
        inForce(purchase) &&
        purchase.family.includes(user.email) &&
        !(own.expiresAt >= purchase.expiresAt),
    );
    if (shared.length > 0) {
      return remember(
        'family',
        shared.reduce((a, b) => (a.expiresAt > b.expiresAt ? a : b)),
      );
    }
    if (own) return own;
    if (cached?.source !== 'family') return FREE_STATUS;
    // The family's plan is gone, and her own may still be in its grace.
    const recorded = await readPurchase(deviceStorage, user.id);
    if (inForce(recorded)) return remember('own', recorded);
    await removeCachedStatus(user.id);
    return FREE_STATUS;
  }

  async function restore() {
    const own = await ownPurchase();
    const restored = inForce(own) && (await remember('own', own));
    return restored && isRunning(own.expiresAt, new Date()) ? restored : getStatus();
  }

  async function purchase(plan) {
    if (!(await approve(plan))) return { outcome: 'cancelled' };
    try {
      const last = await ownPurchase();
      const expiresAt = expiryAfterBuying(plan, last.expiresAt, new Date());
      await writePurchase(deviceStorage, user.id, { family: last.family, expiresAt });
      return { outcome: 'success', status: await remember('own', { expiresAt }) };
    } catch {
      return { outcome: 'failed' };
    }
  }

  async function manageFamily(emails) {
    const own = await ownPurchase();
    if (!emails) return own.family;
    if (!inForce(own)) throw new Refusal('Choose a plan of your own before sharing it');
    if (emails.includes(user.email)) throw new Refusal('That is your own email');
    if (new Set(emails).size < emails.length) throw new Refusal('That email is already listed');
    if (emails.length > FAMILY_SIZE) {
      throw new Refusal('A plan can be shared with up to six people. Remove one first');
    }
    await writePurchase(deviceStorage, user.id, { ...own, family: emails });
    return emails;
  }

  return { getStatus, purchase, restore, manageFamily };
}
