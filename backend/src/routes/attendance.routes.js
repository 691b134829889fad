import {
  attendanceChangeInput,
  attendanceDayInput,
  attendanceInput,
  attendanceSourceInput,
  matchupsInput,
  roundInput,
} from '@doubles/rules';
import * as attendance from '../controllers/attendance.controller.js';
import * as group from '../controllers/group.controller.js';
import { groupAdmin, groupMember } from '../middleware/guards.js';
import { route } from './route.js';

const SOURCE = '/groups/:groupId/attendance-source';
const DAY = '/groups/:groupId/attendance/:date';
const params = attendanceDayInput;

export default [
  route(`PUT ${SOURCE}`, groupAdmin, group.connectAttendance, { body: attendanceSourceInput }),
  route(`DELETE ${SOURCE}`, groupAdmin, group.disconnectAttendance),
  route(`GET ${DAY}`, groupMember, attendance.show, { params }),
  route(`PUT ${DAY}`, groupAdmin, attendance.save, { params, body: attendanceInput }),
  route(`PATCH ${DAY}`, groupAdmin, attendance.change, { params, body: attendanceChangeInput }),
  route(`PUT ${DAY}/round`, groupMember, attendance.round, { params, body: roundInput }),
  route('GET /groups/:groupId/matchups', groupMember, attendance.matchups, {
    query: matchupsInput,
  }),
];
