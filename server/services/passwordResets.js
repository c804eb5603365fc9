import { randomInt } from 'node:crypto';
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

export function createPasswordResets({ db, accounts, hasher, mailer, digest }) {
  // The try is taken before the code is compared, in one statement, so simultaneous guesses on
  // any number of instances share the same five.
  const takeTry = (email) =>
    db
      .updateTable('reset_codes')
      .set((eb) => ({ tries_left: eb('tries_left', '-', 1) }))
      .where('email_digest', '=', digest(email))
      .where('tries_left', '>', 0)
      .where('expires_at', '>', Date.now())
      .returningAll()
      .executeTakeFirst();

  const redeem = (reset, passwordHash) =>
    db.transaction().execute(async (transaction) => {
      const { numDeletedRows } = await transaction
        .deleteFrom('reset_codes')
        .where('email_digest', '=', reset.email_digest)
        .where('code_hash', '=', reset.code_hash)
        .executeTakeFirst();
      if (numDeletedRows === 0n) return undefined;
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
    async request({ email }) {
      const user = await accounts.findByEmail(email);
      const code = newCode();
      const reset = {
        user_id: user?.id ?? null,
        code_hash: await hasher.hash(code),
        tries_left: CODE_TRIES,
        expires_at: Date.now() + CODE_MINUTES * 60_000,
      };
      await db
        .insertInto('reset_codes')
        .values({ email_digest: digest(email), ...reset })
        .onConflict((conflict) => conflict.column('email_digest').doUpdateSet(reset))
        .execute();
      if (user) mailer.sendLater(email, codeMessage(code));
    },

    async confirm({ email, code, newPassword }) {
      const reset = await takeTry(email);
      const isRight = await hasher.matches(code, reset?.code_hash);
      const user = isRight && (await redeem(reset, await hasher.hash(newPassword)));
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
