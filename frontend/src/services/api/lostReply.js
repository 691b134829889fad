import { randomId } from '../device/randomId';
import { request } from './client';

// Long enough to find a signal and tap again, and too short to swallow a deliberate repeat.
const REPEAT_MS = 10 * 60_000;
const unanswered = new Map();

const mayHaveHappened = ({ status }) => status === 0 || status >= 500;

/** Creates a record. If the reply is lost, sending the same data again makes no second one. */
export async function postOnce(url, data) {
  const key = JSON.stringify([url, data]);
  const earlier = unanswered.get(key);
  const clientId = earlier?.until > Date.now() ? earlier.clientId : randomId();
  unanswered.set(key, { clientId, until: Date.now() + REPEAT_MS });
  try {
    const record = await request('post', url, { data: { ...data, clientId } });
    unanswered.delete(key);
    return record;
  } catch (error) {
    if (!mayHaveHappened(error)) unanswered.delete(key);
    throw error;
  }
}

/**
 * Runs `send()`. If that fails, this attempt or an earlier one may have got through all the same,
 * so `findResult()` asks the server: it gives the write's result, or nothing if it has not happened.
 */
export async function confirmedWrite(send, findResult) {
  try {
    return await send();
  } catch (error) {
    const result = await findResult?.().catch(() => null);
    if (result) return result;
    throw error;
  }
}
