import { SessionLog } from '../../models/sessionLog.model.js';
import { changeAccount } from './lock.js';

const logView = ({ _id, userId, sessionId, completedAt }) => ({
  id: _id,
  userId,
  sessionId,
  completedAt,
});

export async function listSessionLogs(userId) {
  const logs = await SessionLog.find({ userId }).sort({ completedAt: -1 }).lean();
  return logs.map(logView);
}

export const logSession = (userId, { sessionId }) =>
  changeAccount(userId, async (_user, session) =>
    logView(await SessionLog.insertOne({ userId, sessionId }, { session })),
  );
