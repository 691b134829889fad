/** A failed call, with a sentence fit to show. `status` is 0 when our server did not answer. */
export class RequestError extends Error {
  constructor(status, { code, message, details }, retryAfterSeconds) {
    super(message);
    Object.assign(this, { status, code, details, retryAfterSeconds });
  }
}

/** The server understood and said no, so sending the same again would not help. */
export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && status !== 401 && status !== 429;

/** An error raised on the device, with a message that is written for the player. */
export const userError = (message) => Object.assign(new Error(message), { isUserError: true });

export const errorMessageOf = (error) =>
  error instanceof RequestError || error.isUserError
    ? error.message
    : 'Something went wrong. Please try again.';
