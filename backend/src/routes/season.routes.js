import { newSeasonInput, seasonChangeInput, seasonDatesInput } from '@doubles/rules';
import * as season from '../controllers/season.controller.js';
import { groupAdmin, groupMember } from '../middleware/guards.js';
import { route } from './route.js';

const SEASONS = '/groups/:groupId/seasons';

export default [
  route(`GET ${SEASONS}`, groupMember, season.list),
  route(`GET ${SEASONS}/preview`, groupAdmin, season.preview, { query: seasonDatesInput }),
  route(`POST ${SEASONS}`, groupAdmin, season.create, { body: newSeasonInput }),
  route(`PATCH ${SEASONS}/:seasonId`, groupAdmin, season.edit, { body: seasonChangeInput }),
  route(`DELETE ${SEASONS}/:seasonId`, groupAdmin, season.remove),
];
