import cors from 'cors';
import express from 'express';
import { addressLimit } from './middleware/addressLimit.js';
import { notFound, replyToError } from './middleware/errors.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { accountRoutes } from './routes/account.js';
import { authRoutes } from './routes/auth.js';
import { healthRoutes } from './routes/health.js';
import { webAppRoutes } from './routes/webApp.js';

// Replies carry tokens, and index.html names the current build. Only hashed files override this.
function neverCache(req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

export function createApp({ settings, services, webRoot, log }) {
  const limit = addressLimit(settings, log);
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.use(securityHeaders(), neverCache, cors({ origin: settings.corsOrigins }));

  app.use('/health', healthRoutes(services));
  app.use('/auth', limit, authRoutes(services), notFound);
  app.use('/account', limit, accountRoutes(services), notFound);
  if (webRoot) app.use(webAppRoutes(webRoot));

  app.use(notFound, replyToError(services.writeCheck, log));
  return app;
}
