import { awardInput, newTournamentInput, tournamentInput } from '@doubles/rules';
import * as tournament from '../controllers/tournament.controller.js';
import { groupAdmin, groupMember } from '../middleware/guards.js';
import { route } from './route.js';

const TOURNAMENTS = '/groups/:groupId/tournaments';

export default [
  route(`GET ${TOURNAMENTS}`, groupMember, tournament.list),
  route(`POST ${TOURNAMENTS}`, groupAdmin, tournament.create, { body: newTournamentInput }),
  route(`GET ${TOURNAMENTS}/:tournamentId`, groupMember, tournament.show),
  route(`PUT ${TOURNAMENTS}/:tournamentId`, groupAdmin, tournament.edit, { body: tournamentInput }),
  route(`POST ${TOURNAMENTS}/:tournamentId/start`, groupAdmin, tournament.start),
  route(`DELETE ${TOURNAMENTS}/:tournamentId`, groupAdmin, tournament.remove),

  // The service narrows who may change a slot that is decided.
  route(`PUT ${TOURNAMENTS}/:tournamentId/slots/:slotId`, groupMember, tournament.award, {
    body: awardInput,
  }),
];
