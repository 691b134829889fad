import { existsSync } from 'node:fs';
import path from 'node:path';
import compression from 'compression';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { requestRateLimit } from '../middleware/rateLimit.js';
import { invitationPage } from './invitationPage.js';

export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_ADDRESS = /^\/(api|_expo|assets)(\/|$)|^\/[^/]+\.\w+$|\.(js|css|map|png|ico|json)$/;

const say = (res, status, sentence) => res.status(status).type('text').send(sentence);

function setCaching(res, file) {
  const hashed = HASHED_NAME.test(path.basename(file));
  res.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** A screen's address, such as /join/CODE, gets the app, which then opens that screen. */
function pagesToIndex(req, _res, next) {
  if (!FILE_ADDRESS.test(req.path)) req.url = '/index.html';
  next();
}

export function webAppRouter(settings) {
  const { webDir } = settings;
  const files = expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { setHeaders: setCaching, redirect: false },
  });
  const missing = (req, res, next) => {
    if (req.path.startsWith('/api/')) return next();
    // Set already if the file was there at start-up and a new build has since replaced it.
    res.removeHeader('Content-Encoding');
    if (existsSync(path.join(webDir, 'index.html'))) return say(res, 404, 'There is no such file.');
    say(res, 503, 'The web app has not been built. Start the server with "npm start" to build it.');
  };
  const readsOnly = (req, _res, next) =>
    next(['GET', 'HEAD'].includes(req.method) ? undefined : 'router');
  const invitation = [
    settings.rateLimits && requestRateLimit(),
    compression(),
    invitationPage(settings),
  ].filter(Boolean);
  return Router()
    .use(readsOnly)
    .get(/^\/join\/./, invitation)
    .use(pagesToIndex, files, missing);
}
