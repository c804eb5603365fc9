// An express-rate-limit store in the database: counts hold across instances and restarts.
export function createRateLimitStore({ db, digest }, prefix) {
  const digestOf = (key) => digest(`${prefix} ${key}`);
  let windowMs;

  return {
    prefix,

    init(options) {
      windowMs = options.windowMs;
    },

    async increment(key) {
      const now = Date.now();
      // One statement, so that simultaneous requests are all counted.
      const restartOr = (eb, column, kept) =>
        eb
          .case()
          .when('rate_limits.expires_at', '<=', now)
          .then(eb.ref(`excluded.${column}`))
          .else(kept)
          .end();
      const row = await db
        .insertInto('rate_limits')
        .values({ key_digest: digestOf(key), hits: 1, expires_at: now + windowMs })
        .onConflict((conflict) =>
          conflict.column('key_digest').doUpdateSet((eb) => ({
            hits: restartOr(eb, 'hits', eb('rate_limits.hits', '+', 1)),
            expires_at: restartOr(eb, 'expires_at', eb.ref('rate_limits.expires_at')),
          })),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      return { totalHits: row.hits, resetTime: new Date(Number(row.expires_at)) };
    },

    async decrement(key) {
      await db
        .updateTable('rate_limits')
        .set((eb) => ({ hits: eb('hits', '-', 1) }))
        .where('key_digest', '=', digestOf(key))
        .where('hits', '>', 0)
        .execute();
    },

    async resetKey(key) {
      await db.deleteFrom('rate_limits').where('key_digest', '=', digestOf(key)).execute();
    },
  };
}
