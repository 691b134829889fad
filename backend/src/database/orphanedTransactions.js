import { logger } from '../utils/logger.js';
import { isDatabaseOutage } from '../utils/outage.js';

/**
 * A server that dies in mid-write leaves its transaction open, and MongoDB would keep that group
 * locked for over a minute. A database user needs no privilege to list and end its own sessions.
 */
export async function endTransactionsOf(client, serverIds) {
  const admin = client.db('admin');
  try {
    const open = await admin
      .aggregate([
        { $currentOp: { allUsers: false, idleSessions: true } },
        { $match: { appName: { $in: serverIds }, transaction: { $exists: true } } },
      ])
      .toArray();
    // An empty list would end every session.
    if (open.length === 0) return;
    await admin.command({ killSessions: open.map(({ lsid }) => ({ id: lsid.id })) });
    logger.warn({ transactions: open.length }, 'Ended the transactions of a server that has gone.');
  } catch (err) {
    if (isDatabaseOutage(err)) throw err;
    logger.warn({ err }, 'The transactions of a server that has gone are left to time out.');
  }
}
