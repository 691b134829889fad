import { readHeadToHead, readPlayerProfile, readStandings } from '../services/stats.service.js';
import { reply } from '../utils/reply.js';

export async function standings(req, res) {
  reply(res, await readStandings(req.access.book, req.input.seasonId));
}

export async function profile(req, res) {
  reply(res, await readPlayerProfile(req.access.book, req.params.playerId));
}

export async function headToHead(req, res) {
  reply(res, await readHeadToHead(req.access.book, req.input));
}
