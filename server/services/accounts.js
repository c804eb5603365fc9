import { randomUUID } from 'node:crypto';
import { wrongPasswords } from './emailLimits.js';
import { Refusal, signInAgain } from './Refusal.js';

export function createAccounts({ db, hasher, limiter }) {
  const findBy = (column, value) =>
    db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

  return {
    findByEmail: (email) => findBy('email', email),

    async signUp({ email, password }) {
      // The unique index settles simultaneous sign-ups; a look-up first could not.
      const user = await db
        .insertInto('users')
        .values({
          id: randomUUID(),
          email,
          password_hash: await hasher.hash(password),
          created_at: new Date().toISOString(),
        })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!user) {
        throw new Refusal(
          409,
          'That email already has an account. Sign in, or reset the password.',
        );
      }
      return user;
    },

    async logIn({ email, password }, address) {
      const user = await findBy('email', email);
      const limits = wrongPasswords(email, address, user?.password_hash);
      await limiter.refuseIfReached(limits);
      const isRight = await hasher.matches(password, user?.password_hash);
      await limiter.countGuess(limits, isRight);
      if (!isRight) {
        throw new Refusal(400, 'Wrong email or password. Try again, or reset the password.');
      }
      return user;
    },

    // An account that is already gone counts as deleted: the app wipes its books only on success,
    // and the first reply may have been lost.
    async remove({ userId, tokenVersion }) {
      await db
        .deleteFrom('users')
        .where('id', '=', userId)
        .where('token_version', '=', tokenVersion)
        .execute();
      if (await findBy('id', userId)) throw signInAgain();
    },
  };
}
