import { ExerciseLog } from '../models/exerciseLog.model.js';
import { notFound } from '../utils/HttpError.js';
import { changeAccount } from './account/lock.js';
import { createOnce } from './createOnce.js';

const logView = ({ _id, userId, sessionId, clientId, completedAt }) => ({
  id: _id,
  userId,
  sessionId,
  clientId: clientId ?? null,
  completedAt,
});

export async function listExerciseLogs(userId) {
  const logs = await ExerciseLog.find({ userId }).sort({ completedAt: -1 }).lean();
  return logs.map(logView);
}

/** Gives `{ log, created }`. */
export const logExercise = (userId, { sessionId, clientId, completedAt }) =>
  changeAccount(userId, async (_user, session) => {
    // A phone's clock may be ahead, which is no reason to lose the entry.
    const time = Math.min(Date.now(), completedAt ? Date.parse(completedAt) : Infinity);
    const { record, created } = await createOnce(ExerciseLog, { userId, clientId }, session, () =>
      ExerciseLog.insertOne({ userId, sessionId, clientId, completedAt: time }, { session }),
    );
    return { log: logView(record), created };
  });

export async function deleteExerciseLog(userId, logId) {
  const { deletedCount } = await ExerciseLog.deleteOne({ _id: logId, userId });
  if (deletedCount === 0) throw notFound();
}
