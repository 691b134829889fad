import { coachMessageInput } from '@doubles/rules';
import * as coach from '../controllers/coach.controller.js';
import { groupMember, signedIn } from '../middleware/guards.js';
import { route } from './route.js';

export default [
  route('GET /groups/:groupId/coach-messages', groupMember, coach.thread),
  route('POST /coach/messages', signedIn, coach.ask, { body: coachMessageInput }),
];
