import { randomBytes } from 'node:crypto';

// Kept in the database, so instances that share accounts share it too. When several start at
// once, the first insert wins and all of them read that one.
export async function loadSigningSecret(db) {
  await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();
  return value;
}
