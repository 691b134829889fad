import { networkOf } from '../middleware/rateLimit.js';
import { connectSource, disconnectSource } from '../services/attendance.service.js';
import {
  deleteGroup,
  createGroup,
  listGroups,
  rotateInviteCode,
  updateGroup,
} from '../services/group/groups.service.js';
import { findInvitedGroup, invitationView, joinGroup } from '../services/group/invites.service.js';
import { leaveGroup } from '../services/group/members.service.js';
import { groupView, groupViewFor } from '../services/group/views.js';
import { sendCreated, sendData } from '../utils/sendData.js';

const publicUrlOf = (req) => req.app.locals.config.publicUrl;
const asSeenBy = (req, scorebook) => groupViewFor(scorebook, req.caller.userId, publicUrlOf(req));

const invitedGroup = (req, text) =>
  findInvitedGroup(text, { network: networkOf(req), userId: req.caller?.userId }, req.app.locals);

export async function list(req, res) {
  const memberships = await listGroups(req.caller.userId);
  sendData(
    res,
    memberships.map(({ group, role }) => groupView(group, role, publicUrlOf(req))),
  );
}

export async function create(req, res) {
  const { scorebook, created } = await createGroup(req.caller.userId, req.input);
  sendCreated(res, asSeenBy(req, scorebook), created);
}

export async function preview(req, res) {
  const group = await invitedGroup(req, req.params.code);
  sendData(res, await invitationView(group, req.caller?.userId));
}

export async function join(req, res) {
  const group = await invitedGroup(req, req.input.code);
  const { scorebook, alreadyMember } = await joinGroup(req.caller.userId, group);
  sendData(res, { group: asSeenBy(req, scorebook), alreadyMember });
}

export function show(req, res) {
  sendData(res, asSeenBy(req, req.access.scorebook));
}

export async function rename(req, res) {
  sendData(res, asSeenBy(req, await updateGroup(req.access, req.input)));
}

export async function rotateCode(req, res) {
  sendData(res, asSeenBy(req, await rotateInviteCode(req.access)));
}

export async function connectAttendance(req, res) {
  sendData(res, asSeenBy(req, await connectSource(req.access, req.input)));
}

export async function disconnectAttendance(req, res) {
  sendData(res, asSeenBy(req, await disconnectSource(req.access)));
}

export async function leave(req, res) {
  await leaveGroup(req.access);
  sendData(res);
}

export async function remove(req, res) {
  await deleteGroup(req.access);
  sendData(res);
}
