import { randomUUID } from 'node:crypto';
import { logger } from '../utils/logger.js';

export function logRequest(req, res, next) {
  const reqId = randomUUID();
  const startedAt = performance.now();
  res.setHeader('X-Request-Id', reqId);
  res.once('close', () => {
    const line = {
      reqId,
      method: req.method,
      // The route's pattern, never the URL: invite links and media addresses are secrets.
      route: req.route?.path ?? null,
      status: res.statusCode,
      responseTime: Math.round(performance.now() - startedAt),
    };
    if (res.err) logger.error({ ...line, err: res.err }, 'request errored');
    else logger.info(line, res.writableEnded ? 'request completed' : 'request aborted');
  });
  next();
}
