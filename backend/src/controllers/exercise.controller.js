import { listExerciseLogs, logExercise } from '../services/exerciseLog.service.js';
import { sendData } from '../utils/sendData.js';

export async function listLogs(req, res) {
  sendData(res, await listExerciseLogs(req.caller.userId));
}

export async function addLog(req, res) {
  sendData(res, await logExercise(req.caller.userId, req.input), 201);
}
