import { Router } from 'express';
import { readBearer } from '../middleware/readBearer.js';

export function accountRoutes({ accounts, tokens }) {
  return Router().delete('/', readBearer(tokens), async (req, res) => {
    await accounts.remove(req.bearer);
    res.json({ message: 'Your account has been deleted.' });
  });
}
