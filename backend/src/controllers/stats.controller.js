import { readHeadToHead, readPlayerProfile, readStandings } from '../services/stats.service.js';
import { reply } from '../utils/reply.js';

export function standings(req, res) {
  reply(res, readStandings(req.access.book, req.input.seasonId));
}

export function profile(req, res) {
  reply(res, readPlayerProfile(req.access.book, req.params.playerId));
}

export async function headToHead(req, res) {
  reply(res, await readHeadToHead(req.access.book, req.input));
}
