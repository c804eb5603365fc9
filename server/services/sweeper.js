const SWEEP_EVERY_MS = 15 * 60_000;

// Any caller can add rows to these tables, so expired ones are cleared at start and on a timer.
export async function startSweeper(db, log) {
  async function sweep() {
    try {
      for (const table of ['reset_codes', 'rate_limits']) {
        await db.deleteFrom(table).where('expires_at', '<=', Date.now()).execute();
      }
    } catch (error) {
      log(`Could not clear expired rows: ${error.message}`);
    }
  }

  await sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  return { close: () => clearInterval(timer) };
}
