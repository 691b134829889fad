import { networkOf } from '../middleware/requestLimits.js';
import { connectSource, disconnectSource } from '../services/attendance.service.js';
import {
  deleteGroup,
  foundGroup,
  listGroups,
  rotateInviteCode,
  updateGroup,
} from '../services/group/groups.service.js';
import { findInvitedGroup, joinGroup } from '../services/group/invites.service.js';
import { leaveGroup } from '../services/group/members.service.js';
import { groupView, groupViewFor } from '../services/group/views.js';
import { reply } from '../utils/reply.js';

const publicUrlOf = (req) => req.app.locals.config.publicUrl;
const asSeenBy = (req, book) => groupViewFor(book, req.caller.userId, publicUrlOf(req));

const invitedGroup = (req, text) =>
  findInvitedGroup(text, { network: networkOf(req), userId: req.caller?.userId }, req.app.locals);

export async function list(req, res) {
  const memberships = await listGroups(req.caller.userId);
  reply(
    res,
    memberships.map(({ group, role }) => groupView(group, role, publicUrlOf(req))),
  );
}

export async function create(req, res) {
  reply(res, asSeenBy(req, await foundGroup(req.caller.userId, req.input)), 201);
}

export async function preview(req, res) {
  const { name, memberCount } = await invitedGroup(req, req.params.code);
  reply(res, { name, memberCount });
}

export async function join(req, res) {
  const group = await invitedGroup(req, req.input.code);
  const { book, alreadyMember } = await joinGroup(req.caller.userId, group);
  reply(res, { group: asSeenBy(req, book), alreadyMember });
}

export function show(req, res) {
  reply(res, asSeenBy(req, req.access.book));
}

export async function rename(req, res) {
  reply(res, asSeenBy(req, await updateGroup(req.access, req.input)));
}

export async function rotateCode(req, res) {
  reply(res, asSeenBy(req, await rotateInviteCode(req.access)));
}

export async function connectAttendance(req, res) {
  reply(res, asSeenBy(req, await connectSource(req.access, req.input)));
}

export async function disconnectAttendance(req, res) {
  reply(res, asSeenBy(req, await disconnectSource(req.access)));
}

export async function leave(req, res) {
  await leaveGroup(req.access);
  reply(res);
}

export async function remove(req, res) {
  await deleteGroup(req.access);
  reply(res);
}
