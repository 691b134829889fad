import { guestChangeInput, guestInput, guestLinkInput, roleInput } from '@doubles/rules';
import * as player from '../controllers/player.controller.js';
import { groupAdmin, groupMember } from '../middleware/guards.js';
import { route } from './route.js';

const PLAYERS = '/groups/:groupId/players';
const GUESTS = '/groups/:groupId/guests';

export default [
  route(`GET ${PLAYERS}`, groupMember, player.list),
  route(`PATCH ${PLAYERS}/:playerId`, groupAdmin, player.changeRole, { body: roleInput }),
  route(`DELETE ${PLAYERS}/:playerId`, groupAdmin, player.remove),

  route(`POST ${GUESTS}`, groupMember, player.createGuest, { body: guestInput }),
  route(`PATCH ${GUESTS}/:guestId`, groupAdmin, player.changeGuest, { body: guestChangeInput }),
  route(`POST ${GUESTS}/:guestId/link`, groupAdmin, player.link, { body: guestLinkInput }),
  route(`DELETE ${GUESTS}/:guestId/link`, groupAdmin, player.unlink),
];
