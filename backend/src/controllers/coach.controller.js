import { accessTo } from '../middleware/guards.js';
import { askCoach, readThread } from '../services/coach/thread.service.js';
import { sendData } from '../utils/sendData.js';

export async function thread(req, res) {
  sendData(res, await readThread(req.access));
}

export async function ask(req, res) {
  sendData(res, await askCoach(await accessTo(req, req.input.groupId), req.input), 201);
}
