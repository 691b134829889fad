import { checkHealth } from '../services/health.service.js';
import { reply } from '../utils/reply.js';

export async function show(_req, res) {
  reply(res, await checkHealth());
}
