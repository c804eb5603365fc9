import { readJson, writeJson } from './values';

// The local Billing's own record for each buyer: { expiresAt, family: [email] }.
const PREFIX = 'purchases/';

export const purchaseKey = (userId) => PREFIX + userId;

export const readPurchase = (storage, userId) => readJson(storage, purchaseKey(userId));

export const writePurchase = (storage, userId, purchase) =>
  writeJson(storage, purchaseKey(userId), purchase);

export async function readAllPurchases(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  return Promise.all(keys.map((key) => readJson(storage, key)));
}
