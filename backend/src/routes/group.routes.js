import { groupChangeInput, joinInput, newGroupInput } from '@doubles/rules';
import * as group from '../controllers/group.controller.js';
import { anyone, groupAdmin, groupMember, signedIn } from '../middleware/guards.js';
import { route } from './route.js';

export default [
  route('GET /groups', signedIn, group.list),
  route('POST /groups', signedIn, group.create, { body: newGroupInput }),
  route('GET /invites/:code', anyone, group.preview),
  route('POST /groups/join', signedIn, group.join, { body: joinInput }),

  route('GET /groups/:groupId', groupMember, group.show),
  route('PATCH /groups/:groupId', groupAdmin, group.rename, { body: groupChangeInput }),
  route('DELETE /groups/:groupId', groupAdmin, group.remove),
  route('POST /groups/:groupId/invite-code', groupAdmin, group.rotateCode),
  route('POST /groups/:groupId/leave', groupMember, group.leave),
];
