import { isLocalLink } from '@doubles/rules';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { handleError, handleUnknownRoute } from './middleware/errors.js';
import { readCaller } from './middleware/guards.js';
import { requestRateLimit } from './middleware/rateLimit.js';
import { logRequest } from './middleware/requestLog.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { apiRouter } from './routes/index.js';
import { buildKeyring } from './services/account/keyring.js';
import { buildCodeSender } from './services/account/mailer.js';
import { webAppRouter } from './web/webApp.js';

function neverCache(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

// Expo's dev server serves the web app from another port on the same network.
const devServerAccess = () =>
  cors({
    origin: (origin, allow) => allow(null, Boolean(origin) && isLocalLink(origin)),
    exposedHeaders: ['Retry-After', 'Group-Revision', 'Content-Disposition'],
    maxAge: 600,
  });

function apiStack(settings) {
  return [
    logRequest,
    !settings.production && devServerAccess(),
    neverCache,
    compression({ threshold: '4kb' }),
    readCaller,
    settings.rateLimits && requestRateLimit(),
    apiRouter(),
    handleUnknownRoute,
  ].filter(Boolean);
}

export function buildApp(settings) {
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  Object.assign(app.locals, {
    config: settings,
    keyring: buildKeyring(settings.jwtSecret),
    sendCode: buildCodeSender(settings),
  });

  app.use(securityHeaders(settings));
  app.use('/api', apiStack(settings));
  app.use(webAppRouter(settings));
  app.use(handleError);
  return app;
}
