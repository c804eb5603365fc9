import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, SqliteDriver } from 'kysely';
import pg from 'pg';
import { migrate } from '../migrations/index.js';

function sqliteDialect(dataDir) {
  const file = path.join(dataDir, 'accounts.sqlite');
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would create the file readable by everyone. Its side files copy this one's mode.
  if (!fs.existsSync(file)) fs.writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  fs.chmodSync(file, 0o600);

  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // With WAL's default, a power cut could take back a sign-up that was already confirmed.
  database.pragma('synchronous = FULL');
  // A deleted account's email should not linger in free pages.
  database.pragma('secure_delete = ON');

  // A full SQLite rolls back by itself. A second rollback would fail, and its error hide the cause.
  class Driver extends SqliteDriver {
    async rollbackTransaction(connection) {
      if (database.inTransaction) await super.rollbackTransaction(connection);
    }
  }
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver({ database }),
  });
}

function postgresDialect(connectionString, log) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // An unheard 'error' ends the process. The pool only listens to idle connections, and a busy
  // one already reports through its query.
  pool.on('error', (error) => log(`Lost a database connection: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export async function openDatabase({ databaseUrl, dataDir }, log) {
  let db;
  try {
    db = new Kysely({
      dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(dataDir),
    });
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new Error(`cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
}
