import { tooManyTries } from './Refusal.js';

// Holds callers to the limits in emailLimits.js. Counts are in the database, so they hold across
// instances and restarts. A request is counted only once its outcome is known, so one that is
// still waiting, or fails on the way, costs nothing.
export function createLimiter({ db, digest }) {
  const digestOf = ({ key }) => digest(key.join(' '));

  async function addHit(transaction, limit) {
    const now = Date.now();
    // One statement, so that simultaneous requests are all counted.
    const restartOr = (eb, column, kept) =>
      eb
        .case()
        .when('rate_limits.expires_at', '<=', now)
        .then(eb.ref(`excluded.${column}`))
        .else(kept)
        .end();
    const count = await transaction
      .insertInto('rate_limits')
      .values({ key_digest: digestOf(limit), hits: 1, expires_at: now + limit.windowMs })
      .onConflict((conflict) =>
        conflict.column('key_digest').doUpdateSet((eb) => ({
          hits: restartOr(eb, 'hits', eb('rate_limits.hits', '+', 1)),
          expires_at: restartOr(eb, 'expires_at', eb.ref('rate_limits.expires_at')),
        })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (count.hits > limit.most) throw tooManyTries(count.expires_at);
  }

  // Spares bcrypt the callers who are already shut out.
  async function refuseIfReached(limits) {
    for (const limit of limits) {
      const reached = await db
        .selectFrom('rate_limits')
        .select('expires_at')
        .where('key_digest', '=', digestOf(limit))
        .where('hits', '>=', limit.most)
        .where('expires_at', '>', Date.now())
        .executeTakeFirst();
      if (reached) throw tooManyTries(reached.expires_at);
    }
  }

  // The count and the writes of `work` are kept together or not at all.
  const count = (limits, work) =>
    db.transaction().execute(async (transaction) => {
      for (const limit of limits) await addHit(transaction, limit);
      return work(transaction);
    });

  // A right guess is counted too, and then taken back. So past the limit, or with a database that
  // cannot count, it is refused just as a wrong one is, and guessing all at once gains nothing.
  const countGuess = (limits, isRight, work) =>
    count(limits, async (transaction) => {
      if (isRight) {
        await transaction
          .updateTable('rate_limits')
          .set((eb) => ({ hits: eb('hits', '-', 1) }))
          .where('key_digest', 'in', limits.map(digestOf))
          .execute();
      }
      return work?.(transaction);
    });

  return { refuseIfReached, count, countGuess };
}
