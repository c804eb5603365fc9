import { Router } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import {
  logInSchema,
  resetConfirmSchema,
  resetRequestSchema,
  signUpSchema,
} from '../../books/src/account/credentials.js';
import { readBody } from '../middleware/readBody.js';

const addressOf = (req) => ipKeyGenerator(req.ip);

export function authRoutes({ accounts, passwordResets, tokens }) {
  const router = Router();
  const signedIn = (user) => ({
    token: tokens.issue(user),
    user: { id: user.id, email: user.email, createdAt: user.created_at },
  });

  router.post('/signup', readBody(signUpSchema), async (req, res) => {
    res.status(201).json(signedIn(await accounts.signUp(req.body)));
  });

  router.post('/login', readBody(logInSchema), async (req, res) => {
    res.json(signedIn(await accounts.logIn(req.body, addressOf(req))));
  });

  router.post('/reset-request', readBody(resetRequestSchema), async (req, res) => {
    await passwordResets.request(req.body, addressOf(req));
    res.json({ message: 'If that email has an account, a code is on its way.' });
  });

  router.post('/reset-confirm', readBody(resetConfirmSchema), async (req, res) => {
    res.json(signedIn(await passwordResets.confirm(req.body, addressOf(req))));
  });

  return router;
}
