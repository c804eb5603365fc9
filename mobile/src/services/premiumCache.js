import { readSecret, removeSecret, writeSecret } from './secrets';

const keyOf = (userId) => `premium.${userId}`;

export const readCachedStatus = async (userId) => JSON.parse(await readSecret(keyOf(userId)));
export const writeCachedStatus = (userId, status) =>
  writeSecret(keyOf(userId), JSON.stringify(status));
export const removeCachedStatus = (userId) => removeSecret(keyOf(userId));
