import { deviceStorage, lastUser, signedInUser } from '../storage/device';
import { findEarlierAccounts } from '../storage/earlierBooks';
import { addNotes } from '../storage/notes';
import { unfinishedWipes, wipeUsers } from '../storage/wipes';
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

// Her email stays, so that she can get back to her books even if she mistyped it at sign-up.
export async function forgetSession(user) {
  await signedInUser.remove();
  await Promise.allSettled([removeSecret(tokenKey(user.id)), lastUser.write(user)]);
}

export const noteEmailProven = (user) => addNotes(deviceStorage, user.id, { emailProven: true });

export const eraseUsers = (userIds) =>
  wipeUsers(deviceStorage, userIds, async (userId) => {
    removeRecoveryCopies(userId);
    removeExports(userId);
    await removeCachedStatus(userId);
    await removeSecret(tokenKey(userId));
    for (const value of [signedInUser, lastUser]) {
      if ((await value.read())?.id === userId) await value.remove();
    }
  });

// Earlier accounts with her email go first, since a kill must not leave their books unclaimed.
export const eraseOwner = async (user) =>
  eraseUsers([...(await findEarlierAccounts(deviceStorage, user).catch(() => [])), user.id]);

// Who is signed in, or else the email last used, after finishing any wipe that was cut short.
export async function resumeSession() {
  const [wipes, user] = await Promise.all([
    unfinishedWipes(deviceStorage).catch(() => []),
    signedInUser.read(),
  ]);
  await Promise.allSettled(wipes.map((userId) => eraseUsers([userId])));
  if (user?.id && !wipes.includes(user.id)) return { user };
  return { user: null, lastEmail: (await lastUser.read())?.email };
}
