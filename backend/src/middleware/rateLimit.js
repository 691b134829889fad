import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { tooMany } from '../utils/HttpError.js';

/** The caller's IP address, or its subnet for IPv6, where one household has very many. */
export const networkOf = (req) => ipKeyGenerator(req.ip ?? '');

/** A ceiling on requests in each process. Limits that must be exact are quotas instead. */
export const requestRateLimit = () =>
  rateLimit({
    windowMs: 60_000,
    // Those who are signed out are counted by network, and a whole club may share one.
    limit: (req) => (req.caller ? 1200 : 6000),
    keyGenerator: (req) => req.caller?.userId ?? networkOf(req),
    legacyHeaders: false,
    handler: (req, _res, next) => next(tooMany('That’s a lot at once.', req.rateLimit.resetTime)),
  });
