import { checkHealth } from '../services/health.service.js';
import { sendData } from '../utils/sendData.js';

export async function show(_req, res) {
  sendData(res, await checkHealth());
}
