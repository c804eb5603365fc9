import { Router } from 'express';
import {
  logInSchema,
  resetConfirmSchema,
  resetRequestSchema,
  signUpSchema,
} from '../../books/src/credentials.js';
import { readBody } from '../middleware/readBody.js';

export function authRoutes({ accounts, passwordResets, tokens }, limits) {
  const router = Router();
  const signedIn = (user) => ({
    token: tokens.issue(user),
    user: { id: user.id, email: user.email, createdAt: user.created_at },
  });

  router.post('/signup', readBody(signUpSchema), async (req, res) => {
    res.status(201).json(signedIn(await accounts.signUp(req.body)));
  });

  router.post('/login', readBody(logInSchema), limits.logIn, async (req, res) => {
    res.json(signedIn(await accounts.logIn(req.body)));
  });

  router.post(
    '/reset-request',
    readBody(resetRequestSchema),
    limits.resetRequest,
    async (req, res) => {
      await passwordResets.request(req.body);
      res.json({ message: 'If that email has an account, a code is on its way.' });
    },
  );

  router.post(
    '/reset-confirm',
    readBody(resetConfirmSchema),
    limits.resetConfirm,
    async (req, res) => {
      res.json(signedIn(await passwordResets.confirm(req.body)));
    },
  );

  return router;
}
