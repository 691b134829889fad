import { create, isCancel } from 'axios';
import { SERVER_ORIGIN } from '../../config/server';
import { RequestError } from '../../utils/errors';

const NO_CONNECTION = 'This needs a connection. Check your signal and try again.';
const REFUSED_BY_PROXY =
  'That file is larger than this server accepts. Send a smaller one, or ask whoever runs it to raise the limit.';

const http = create({ baseURL: `${SERVER_ORIGIN}/api`, timeout: 15_000, validateStatus: null });

let watcher = {
  currentToken: () => null,
  onReach() {},
  onTokenRefused() {},
  onGroupWrite() {},
  explainRefusal: (error) => error,
};

/** Lets the stores supply the token and hear outcomes without this module importing them. */
export function watchRequests(hooks) {
  watcher = hooks;
}

/** Resolves to the reply's `data`. Takes axios's options, and `token` to pin the account. */
export async function request(
  method,
  url,
  { token = watcher.currentToken(), headers, ...options } = {},
) {
  const reply = await http
    .request({
      method,
      url,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      ...options,
    })
    .catch((error) => {
      if (isCancel(error)) throw error;
    });

  // A Wi-Fi sign-in page or a proxy may answer in our server's place, with any status.
  const isOurs = typeof reply?.data?.success === 'boolean';
  if (!isOurs && reply?.status === 413 && options.data instanceof FormData) {
    throw new RequestError(413, { code: 'TOO_LARGE', message: REFUSED_BY_PROXY });
  }
  watcher.onReach(isOurs);
  if (!isOurs) throw new RequestError(0, { code: 'NO_CONNECTION', message: NO_CONNECTION });
  const written = reply.headers['group-revision'];
  if (written) watcher.onGroupWrite(JSON.parse(written));
  if (reply.data.success) return reply.data.data;

  const retryAfterSeconds = Number(reply.headers['retry-after']) || 0;
  const error = new RequestError(reply.status, reply.data.error, retryAfterSeconds);
  if (reply.status === 401) watcher.onTokenRefused(token, error);
  throw await watcher.explainRefusal(error);
}
