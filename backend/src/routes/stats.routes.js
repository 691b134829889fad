import { dayInput, headToHeadInput, meetingsInput, standingsInput } from '@doubles/rules';
import * as stats from '../controllers/stats.controller.js';
import { groupMember } from '../middleware/guards.js';
import { route } from './route.js';

const GROUP = '/groups/:groupId';

export default [
  route(`GET ${GROUP}/standings`, groupMember, stats.standings, { query: standingsInput }),
  route(`GET ${GROUP}/players/:playerId`, groupMember, stats.profile),
  route(`GET ${GROUP}/head-to-head`, groupMember, stats.headToHead, { query: headToHeadInput }),
  route(`GET ${GROUP}/meetings`, groupMember, stats.meetings, { query: meetingsInput }),
  route(`GET ${GROUP}/days/:date`, groupMember, stats.day, { params: dayInput }),
];
