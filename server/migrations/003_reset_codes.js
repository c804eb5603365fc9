export async function up(db) {
  await db.schema
    .createTable('reset_codes')
    .ifNotExists()
    .addColumn('email_digest', 'text', (column) => column.primaryKey())
    // Null when the email has no account: such a code resets nothing.
    .addColumn('user_id', 'text')
    .addColumn('code_hash', 'text', (column) => column.notNull())
    .addColumn('tries_left', 'integer', (column) => column.notNull())
    .addColumn('expires_at', 'bigint', (column) => column.notNull())
    .execute();
}
