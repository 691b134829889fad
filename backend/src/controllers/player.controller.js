import { addGuest, editGuest, linkGuest, unlinkGuest } from '../services/group/guests.service.js';
import { removePlayer, setRole } from '../services/group/members.service.js';
import { playerView, playerViews } from '../services/group/views.js';
import { sendCreated, sendData } from '../utils/sendData.js';

export function list(req, res) {
  sendData(res, playerViews(req.access.scorebook));
}

export async function changeRole(req, res) {
  const scorebook = await setRole(req.access, req.params.playerId, req.input.role);
  sendData(res, playerView(scorebook, req.params.playerId));
}

export async function remove(req, res) {
  await removePlayer(req.access, req.params.playerId);
  sendData(res);
}

export async function createGuest(req, res) {
  const { player, created } = await addGuest(req.access, req.input);
  sendCreated(res, player, created);
}

export async function changeGuest(req, res) {
  sendData(res, await editGuest(req.access, req.params.guestId, req.input));
}

export async function link(req, res) {
  sendData(res, await linkGuest(req.access, req.params.guestId, req.input));
}

export async function unlink(req, res) {
  sendData(res, await unlinkGuest(req.access, req.params.guestId));
}
