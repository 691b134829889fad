import {
  addTournament,
  deleteTournament,
  listTournaments,
  readTournament,
  startTournament,
} from '../services/tournament/tournaments.service.js';
import { reply } from '../utils/reply.js';

export function list(req, res) {
  reply(res, listTournaments(req.access.book));
}

export function show(req, res) {
  reply(res, readTournament(req.access.book, req.params.tournamentId));
}

export async function create(req, res) {
  reply(res, await addTournament(req.access, req.input), 201);
}

export async function start(req, res) {
  reply(res, await startTournament(req.access, req.params.tournamentId));
}

export async function remove(req, res) {
  await deleteTournament(req.access, req.params.tournamentId);
  reply(res);
}
