import { accessTo } from '../middleware/guards.js';
import { askCoach, readThread } from '../services/coach/thread.service.js';
import { sendCreated, sendData } from '../utils/sendData.js';

export async function thread(req, res) {
  sendData(res, await readThread(req.access));
}

export async function ask(req, res) {
  const { answer, created } = await askCoach(await accessTo(req, req.input.groupId), req.input);
  sendCreated(res, answer, created);
}
