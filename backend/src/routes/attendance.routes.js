import {
  attendanceDayInput,
  attendanceInput,
  attendanceSourceInput,
  matchupsInput,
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
  route('GET /groups/:groupId/matchups', groupMember, attendance.matchups, {
    query: matchupsInput,
  }),
];
