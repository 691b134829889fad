import pino from 'pino';
import { isDatabaseOutage } from './outage.js';

// What a library's message may quote of someone's data: quoted text, a document, an address, a path,
// or an id or code. The name of a missing property is ours, and worth keeping.
const QUOTED_DATA =
  /\((?:reading|setting) '[a-z_]+'\)|("[^]*"|`[^]*`|\{[^]*\}|(?<!\w)'[^]*'|\S*[@/\\]\S*|\b(?=\S*\d)[\w-]{6,}\b)/gi;
const LONGEST_MESSAGE = 500;

export const errorSummary = (error) => ({
  type: error.name,
  code: error.code,
  message: String(error.message)
    .slice(0, LONGEST_MESSAGE)
    .replace(QUOTED_DATA, (text, data) => (data ? '…' : text))
    // A quotation that the cut left open.
    .replace(/["`{][^]*/, '…'),
  frames: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
});

/** The server's one logger. Pass an error as `{ err }`. */
export const logger = pino({ serializers: { err: errorSummary } });

/** For work that is tried again anyway, where a database that is away is not worth a line each time. */
export function logBackgroundFault(err) {
  if (!isDatabaseOutage(err)) logger.error({ err }, 'background work failed');
}
