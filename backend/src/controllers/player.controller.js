import { addGuest, editGuest, linkGuest, unlinkGuest } from '../services/group/guests.service.js';
import { removePlayer, setRole } from '../services/group/members.service.js';
import { playerView, playerViews } from '../services/group/views.js';
import { reply } from '../utils/reply.js';

export function list(req, res) {
  reply(res, playerViews(req.access.book));
}

export async function changeRole(req, res) {
  const book = await setRole(req.access, req.params.playerId, req.input.role);
  reply(res, playerView(book, req.params.playerId));
}

export async function remove(req, res) {
  await removePlayer(req.access, req.params.playerId);
  reply(res);
}

export async function createGuest(req, res) {
  reply(res, await addGuest(req.access, req.input), 201);
}

export async function changeGuest(req, res) {
  reply(res, await editGuest(req.access, req.params.guestId, req.input));
}

export async function link(req, res) {
  reply(res, await linkGuest(req.access, req.params.guestId, req.input));
}

export async function unlink(req, res) {
  reply(res, await unlinkGuest(req.access, req.params.guestId));
}
