export async function up(db) {
  await db.schema
    .createTable('rate_limits')
    .ifNotExists()
    .addColumn('key_digest', 'text', (column) => column.primaryKey())
    .addColumn('hits', 'integer', (column) => column.notNull())
    .addColumn('expires_at', 'bigint', (column) => column.notNull())
    .execute();
}
