import { checkInput, isId } from '@doubles/rules';
import express from 'express';
import { invalid, notFound, tooLarge } from '../utils/HttpError.js';

const parseJson = express.json({ limit: '100kb' });

/** Whatever stops a body from being read is the sender's to put right. */
export function readJson(req, res, next) {
  parseJson(req, res, (error) => {
    if (!error) return next();
    return next(
      error.status === 413
        ? tooLarge('That is too much to send at once. The limit is 100 kB.')
        : invalid(undefined, 'That request could not be read. It must be valid JSON.'),
    );
  });
}

function checked(schema, input) {
  const { value, problem } = checkInput(schema, input, { now: Date.now() });
  if (problem) throw invalid(problem.field, problem.message);
  return value;
}

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Checks the ids in the path, and puts what the route's schemas accept into `req.input`. */
export const checkRouteInput =
  ({ params, query, body }) =>
  (req, _res, next) => {
    for (const [name, value] of Object.entries(req.params)) {
      if (name.endsWith('Id') && !isId(value)) throw notFound();
    }
    if (params) {
      const named = Object.keys(params.fields).map((name) => [name, req.params[name]]);
      checked(params, Object.fromEntries(named));
    }
    if (query) req.input = checked(query, withoutBlanks(req.query));
    if (body) req.input = checked(body, req.body);
    next();
  };
