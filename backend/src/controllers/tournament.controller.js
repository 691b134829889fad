import {
  addTournament,
  deleteTournament,
  listTournaments,
  readTournament,
  startTournament,
} from '../services/tournament/tournaments.service.js';
import { sendData } from '../utils/sendData.js';

export function list(req, res) {
  sendData(res, listTournaments(req.access.scorebook));
}

export function show(req, res) {
  sendData(res, readTournament(req.access.scorebook, req.params.tournamentId));
}

export async function create(req, res) {
  sendData(res, await addTournament(req.access, req.input), 201);
}

export async function start(req, res) {
  sendData(res, await startTournament(req.access, req.params.tournamentId));
}

export async function remove(req, res) {
  await deleteTournament(req.access, req.params.tournamentId);
  sendData(res);
}
