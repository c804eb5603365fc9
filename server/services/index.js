import { createHmac } from 'node:crypto';
import { openDatabase } from '../config/database.js';
import { loadSigningSecret } from '../config/signingSecret.js';
import { createAccounts } from './accounts.js';
import { createHasher } from './hasher.js';
import { createLimiter } from './limiter.js';
import { createMailer } from './mailer.js';
import { createPasswordResets } from './passwordResets.js';
import { startSweeper } from './sweeper.js';
import { createTokens } from './tokens.js';
import { createWriteCheck } from './writeCheck.js';

export async function openServices(settings, log) {
  const hasher = await createHasher(settings.bcryptCost);
  const mailer = createMailer(settings, log);
  const db = await openDatabase(settings, log);
  const secret = settings.signingSecret ?? (await loadSigningSecret(db));
  const sweeper = await startSweeper(db, log);

  // Emails and addresses that callers merely mention are stored only in this form. The label
  // keeps a digest from ever doubling as a token's signature.
  const digest = (text) => createHmac('sha256', secret).update(`digest ${text}`).digest('hex');
  const limiter = createLimiter({ db, digest });
  const accounts = createAccounts({ db, hasher, limiter });

  return {
    db,
    accounts,
    writeCheck: createWriteCheck(db, log),
    tokens: createTokens(secret),
    passwordResets: createPasswordResets({ db, accounts, hasher, limiter, mailer, digest }),

    async close() {
      sweeper.close();
      await mailer.close();
      await db.destroy();
    },
  };
}
