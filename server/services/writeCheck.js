import { randomBytes, randomUUID } from 'node:crypto';

const FRESH_MS = 10_000;
// More than any request needs. A small row would fit in a page that a full database already has.
const TRIAL_BYTES = 32 * 1024;

// Finds out whether the database takes writes by making one, since the ways to fail are many and
// each database words them differently.
export function createWriteCheck(db, log) {
  let running;
  let latest = { until: 0 };

  // Committed, because a full disk shows only then. Random, so that it cannot be compressed.
  const writeTrialRow = () =>
    db.transaction().execute(async (transaction) => {
      const row = { name: randomUUID(), value: randomBytes(TRIAL_BYTES / 2).toString('hex') };
      await transaction.insertInto('secrets').values(row).execute();
      await transaction.deleteFrom('secrets').where('name', '=', row.name).execute();
    });

  async function check() {
    let passed = true;
    try {
      await writeTrialRow();
    } catch (error) {
      log(`Cannot write to the database: ${error.message}`);
      passed = false;
    }
    latest = { passed, until: Date.now() + FRESH_MS };
    return passed;
  }

  const passesNow = () => (running ??= check().finally(() => (running = undefined)));
  return {
    passesNow,
    passedLately: async () => (Date.now() < latest.until ? latest.passed : passesNow()),
  };
}
