import { awardSlot } from '../services/tournament/awards.service.js';
import {
  addTournament,
  deleteTournament,
  editTournament,
  listTournaments,
  readTournament,
  startTournament,
} from '../services/tournament/tournaments.service.js';
import { sendCreated, sendData } from '../utils/sendData.js';

export function list(req, res) {
  sendData(res, listTournaments(req.access.scorebook));
}

export function show(req, res) {
  sendData(res, readTournament(req.access.scorebook, req.params.tournamentId));
}

export async function create(req, res) {
  const { tournament, created } = await addTournament(req.access, req.input);
  sendCreated(res, tournament, created);
}

export async function edit(req, res) {
  sendData(res, await editTournament(req.access, req.params.tournamentId, req.input));
}

export async function award(req, res) {
  sendData(res, await awardSlot(req.access, req.params, req.input));
}

export async function start(req, res) {
  sendData(res, await startTournament(req.access, req.params.tournamentId));
}

export async function remove(req, res) {
  await deleteTournament(req.access, req.params.tournamentId);
  sendData(res);
}
