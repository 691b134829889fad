import { release } from '../config/folders.js';
import { pingDatabase } from '../models/connection.js';

export async function checkHealth() {
  await pingDatabase();
  return { status: 'ok', release };
}
