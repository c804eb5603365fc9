import { deviceStorage, signedInUser } from '../storage/device';
import { unfinishedWipes, wipeUser } from '../storage/wipes';
import { removeExports } from './files';
import { removeCachedStatus } from './premiumCache';
import { removeRecoveryCopies } from './recoveryCopies';
import { readSecret, removeSecret, writeSecret } from './secrets';

const tokenKey = (userId) => `token.${userId}`;

export const readToken = (userId) => readSecret(tokenKey(userId));

// The books open even if this device cannot remember the sign-in: she is then asked again at the
// next start, which is better than being locked out by a full disk.
export async function rememberSession({ token, user }) {
  await Promise.allSettled([writeSecret(tokenKey(user.id), token), signedInUser.write(user)]);
}

export async function forgetSession(userId) {
  await signedInUser.remove();
  await removeSecret(tokenKey(userId)).catch(() => {});
}

export const eraseUser = (userId) =>
  wipeUser(deviceStorage, userId, async () => {
    removeRecoveryCopies(userId);
    removeExports(userId);
    await removeCachedStatus(userId);
    await removeSecret(tokenKey(userId));
    if ((await signedInUser.read())?.id === userId) await signedInUser.remove();
  });

// The user who was signed in, after finishing any wipe that was cut short.
export async function resumeSession() {
  const wipes = await unfinishedWipes(deviceStorage).catch(() => []);
  await Promise.allSettled(wipes.map(eraseUser));
  const user = await signedInUser.read();
  return user?.id && !wipes.includes(user.id) ? user : null;
}
