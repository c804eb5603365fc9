import { Router } from 'express';

export function healthRoutes({ db }) {
  return Router().get('/', async (req, res) => {
    try {
      await db.selectFrom('users').select('id').limit(1).execute();
      res.json({ status: 'ok' });
    } catch {
      res.status(503).json({ message: 'The server cannot reach its database.' });
    }
  });
}
