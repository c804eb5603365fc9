import { Migrator } from 'kysely';
import * as users from './001_users.js';
import * as secrets from './002_secrets.js';
import * as resetCodes from './003_reset_codes.js';
import * as rateLimits from './004_rate_limits.js';

// On SQLite a migration is not one transaction with its record, so each must be safe to repeat.
const migrations = {
  '001_users': users,
  '002_secrets': secrets,
  '003_reset_codes': resetCodes,
  '004_rate_limits': rateLimits,
};

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
