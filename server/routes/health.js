import { Router } from 'express';
import { databaseUnavailable } from '../services/Refusal.js';

export function healthRoutes({ db, writeCheck }) {
  const canRead = () =>
    db
      .selectFrom('users')
      .select('id')
      .limit(1)
      .execute()
      .then(
        () => true,
        () => false,
      );

  // Anyone can call this without limit, so callers share a recent write.
  return Router().get('/', async (req, res) => {
    if (!(await canRead()) || !(await writeCheck.passedLately())) throw databaseUnavailable();
    res.json({ status: 'ok' });
  });
}
