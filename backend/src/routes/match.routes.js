import { matchEditInput, matchListInput, matchRestoreInput, newMatchInput } from '@doubles/rules';
import * as match from '../controllers/match.controller.js';
import { groupMember } from '../middleware/guards.js';
import { route } from './route.js';

const GROUP = '/groups/:groupId';

export default [
  route(`POST ${GROUP}/matches`, groupMember, match.record, { body: newMatchInput }),
  route(`GET ${GROUP}/matches`, groupMember, match.list, { query: matchListInput }),
  route(`GET ${GROUP}/matches/:matchId`, groupMember, match.show),
  route(`GET ${GROUP}/deleted-matches`, groupMember, match.listDeleted),

  // The service narrows these to the match's recorder and admins.
  route(`PUT ${GROUP}/matches/:matchId`, groupMember, match.edit, { body: matchEditInput }),
  route(`DELETE ${GROUP}/matches/:matchId`, groupMember, match.remove),
  route(`POST ${GROUP}/matches/:matchId/restore`, groupMember, match.restore, {
    body: matchRestoreInput,
  }),
];
