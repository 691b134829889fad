import { approveClaims, claimGuest, endClaim } from '../services/group/claims.service.js';
import {
  addGuest,
  addGuestList,
  deleteGuest,
  editGuest,
} from '../services/group/guests.service.js';
import { linkGuest, unlinkGuest } from '../services/group/links.service.js';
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

export async function createGuestList(req, res) {
  const { players, created } = await addGuestList(req.access, req.input);
  sendCreated(res, players, created);
}

export async function removeGuest(req, res) {
  await deleteGuest(req.access, req.params.guestId);
  sendData(res);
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

export async function claim(req, res) {
  sendData(res, await claimGuest(req.access, req.params.playerId, req.input));
}

export async function removeClaim(req, res) {
  sendData(res, await endClaim(req.access, req.params.playerId));
}

export async function approve(req, res) {
  sendData(res, await approveClaims(req.access, req.input));
}
