/** An answer other than success. Its message is a sentence fit to show a player. */
export class HttpError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const invalid = (field, message) =>
  new HttpError(400, 'INVALID_INPUT', message, field ? { field } : undefined);

export const signedOut = () =>
  new HttpError(401, 'SIGNED_OUT', 'You have been signed out. Sign in again to carry on.');

export const notAllowed = (message) => new HttpError(403, 'NOT_ALLOWED', message);

// One sentence for every case, so that it never reveals whether something exists.
export const notFound = () =>
  new HttpError(404, 'NOT_FOUND', 'That isn’t here, or you no longer have access to it.');

export const conflict = (code, message, details) => new HttpError(409, code, message, details);

export const tooLarge = (message) => new HttpError(413, 'TOO_LARGE', message);

export const noSpace = () =>
  new HttpError(
    507,
    'NO_SPACE',
    'The server is short of storage, so it can’t take uploads. Tell whoever runs it.',
  );

export const unavailable = (
  message = 'The scorebook can’t be reached just now. Try again in a moment.',
) => new HttpError(503, 'UNAVAILABLE', message);

function waitText(seconds) {
  if (seconds <= 60) return 'a minute';
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

/** A 429 that lasts until `resetsAt`. The error handler turns its details into Retry-After. */
export function tooMany(reason, resetsAt, code = 'RATE_LIMITED') {
  const retryAfter = Math.max(1, Math.ceil((resetsAt - Date.now()) / 1000));
  return new HttpError(429, code, `${reason} Try again in ${waitText(retryAfter)}.`, {
    retryAfter,
  });
}
