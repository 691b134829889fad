import { ExerciseLog } from '../models/exerciseLog.model.js';
import { changeAccount } from './account/lock.js';

const logView = ({ _id, userId, sessionId, completedAt }) => ({
  id: _id,
  userId,
  sessionId,
  completedAt,
});

export async function listExerciseLogs(userId) {
  const logs = await ExerciseLog.find({ userId }).sort({ completedAt: -1 }).lean();
  return logs.map(logView);
}

export const logExercise = (userId, { sessionId }) =>
  changeAccount(userId, async (_user, session) =>
    logView(await ExerciseLog.insertOne({ userId, sessionId }, { session })),
  );
