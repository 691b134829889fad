import { accessTo } from '../middleware/guards.js';
import { askCoach, readThread } from '../services/coach/thread.service.js';
import { reply } from '../utils/reply.js';

export async function thread(req, res) {
  reply(res, await readThread(req.access));
}

export async function ask(req, res) {
  reply(res, await askCoach(await accessTo(req, req.input.groupId), req.input), 201);
}
