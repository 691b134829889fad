import {
  approvalInput,
  claimInput,
  guestChangeInput,
  guestInput,
  guestLinkInput,
  guestListInput,
  roleInput,
} from '@doubles/rules';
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
  route(`POST ${GUESTS}/batch`, groupMember, player.createGuestList, { body: guestListInput }),
  route(`DELETE ${GUESTS}/:guestId`, groupAdmin, player.removeGuest),
  route(`PATCH ${GUESTS}/:guestId`, groupAdmin, player.changeGuest, { body: guestChangeInput }),
  route(`POST ${GUESTS}/:guestId/link`, groupAdmin, player.link, { body: guestLinkInput }),
  route(`DELETE ${GUESTS}/:guestId/link`, groupAdmin, player.unlink),

  route(`PUT ${PLAYERS}/:playerId/claim`, groupMember, player.claim, { body: claimInput }),
  route(`DELETE ${PLAYERS}/:playerId/claim`, groupMember, player.removeClaim),
  route('POST /groups/:groupId/claims/approve', groupAdmin, player.approve, {
    body: approvalInput,
  }),
];
