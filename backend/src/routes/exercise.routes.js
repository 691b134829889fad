import { exerciseLogInput } from '@doubles/rules';
import * as exercise from '../controllers/exercise.controller.js';
import { signedIn } from '../middleware/guards.js';
import { route } from './route.js';

export default [
  route('GET /me/session-logs', signedIn, exercise.listLogs),
  route('POST /me/session-logs', signedIn, exercise.addLog, { body: exerciseLogInput }),
  route('DELETE /me/session-logs/:logId', signedIn, exercise.removeLog),
];
