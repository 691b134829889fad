import {
  deleteExerciseLog,
  listExerciseLogs,
  logExercise,
} from '../services/exerciseLog.service.js';
import { sendCreated, sendData } from '../utils/sendData.js';

export async function listLogs(req, res) {
  sendData(res, await listExerciseLogs(req.caller.userId));
}

export async function addLog(req, res) {
  const { log, created } = await logExercise(req.caller.userId, req.input);
  sendCreated(res, log, created);
}

export async function removeLog(req, res) {
  await deleteExerciseLog(req.caller.userId, req.params.logId);
  sendData(res);
}
