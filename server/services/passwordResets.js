import { randomInt } from 'node:crypto';
import { codesRequested, wrongCodes } from './emailLimits.js';
import { Refusal } from './Refusal.js';

const CODE_DIGITS = 8;
const CODE_MINUTES = 15;
const CODE_TRIES = 5;

const newCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

const codeMessage = (code) => ({
  subject: 'Your password reset code',
  text: [
    `Your code is ${code}`,
    '',
    'Enter it in the app to choose a new password.',
    `It works once, for ${CODE_MINUTES} minutes, and replaces any earlier code.`,
    '',
    'If you did not ask for it, ignore this message.',
    'Your password stays the same.',
  ].join('\n'),
});

export function createPasswordResets({ db, accounts, hasher, limiter, mailer, digest }) {
  const findReset = (email) =>
    db
      .selectFrom('reset_codes')
      .selectAll()
      .where('email_digest', '=', digest(email))
      .where('expires_at', '>', Date.now())
      .executeTakeFirst();

  // Every guess needs a try to be left, and a wrong one uses it up. It is one statement, so
  // simultaneous guesses on any number of instances share the same five.
  const takeTry = (transaction, email, reset, isRight) =>
    transaction
      .updateTable('reset_codes')
      .set((eb) => ({ tries_left: eb('tries_left', '-', isRight ? 0 : 1) }))
      .where('email_digest', '=', digest(email))
      .where('code_hash', '=', reset?.code_hash ?? null)
      .where('tries_left', '>', 0)
      .returningAll()
      .executeTakeFirst();

  // A used code stays until it expires, tied to no account, so that sending it again after a lost
  // reply is not taken for a wrong guess.
  const redeem = (reset, passwordHash) =>
    db.transaction().execute(async (transaction) => {
      const { numUpdatedRows } = await transaction
        .updateTable('reset_codes')
        .set({ user_id: null })
        .where('email_digest', '=', reset.email_digest)
        .where('code_hash', '=', reset.code_hash)
        .where('user_id', 'is not', null)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) return undefined;
      return transaction
        .updateTable('users')
        .set((eb) => ({ password_hash: passwordHash, token_version: eb('token_version', '+', 1) }))
        .where('id', '=', reset.user_id)
        .returningAll()
        .executeTakeFirst();
    });

  return {
    // An email with no account gets a stored code too, which is never sent. Both steps of a reset
    // then do the same work for everyone.
    async request({ email }, address) {
      const limits = codesRequested(email, address);
      await limiter.refuseIfReached(limits);
      const user = await accounts.findByEmail(email);
      const code = newCode();
      const reset = {
        user_id: user?.id ?? null,
        code_hash: await hasher.hash(code),
        tries_left: CODE_TRIES,
        expires_at: Date.now() + CODE_MINUTES * 60_000,
      };
      await limiter.count(limits, (transaction) =>
        transaction
          .insertInto('reset_codes')
          .values({ email_digest: digest(email), ...reset })
          .onConflict((conflict) => conflict.column('email_digest').doUpdateSet(reset))
          .execute(),
      );
      if (user) mailer.sendLater(email, codeMessage(code));
    },

    async confirm({ email, code, newPassword }, address) {
      const limits = wrongCodes(email, address);
      await limiter.refuseIfReached(limits);
      const reset = await findReset(email);
      const isRight = await hasher.matches(code, reset?.code_hash);
      const hadTry = await limiter.countGuess(limits, isRight, (transaction) =>
        takeTry(transaction, email, reset, isRight),
      );
      const user = isRight && hadTry && (await redeem(reset, await hasher.hash(newPassword)));
      if (!user) {
        throw new Refusal(
          400,
          'That code is wrong or has expired. Check the newest email, or ask for a new code.',
        );
      }
      return user;
    },
  };
}
