import { isDatabaseOutage } from '../utils/outage.js';
import { HttpError, noSpace, notFound, unavailable } from '../utils/HttpError.js';

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (isDatabaseOutage(error)) return unavailable();
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') return noSpace();
  // Express and its file sender mark a path that can't be decoded or served with a 4xx status.
  if (error.status >= 400 && error.status < 500) return notFound();
  return new HttpError(500, 'SERVER_FAULT', 'Something went wrong on the server. Try again.');
}

export function handleUnknownRoute() {
  throw notFound();
}

export function handleError(error, _req, res, _next) {
  const { status, code, message, details } = toHttpError(error);
  // The request log picks this up.
  if (status >= 500) res.err = error.cause ?? error;
  if (res.headersSent) return res.destroy();
  if (details?.retryAfter) res.set('Retry-After', String(details.retryAfter));
  res.status(status).type('json').set('Cache-Control', 'no-store');
  return res.json({ success: false, error: { code, message, details } });
}
