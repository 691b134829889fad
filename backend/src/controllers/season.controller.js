import { addSeason, editSeason, listSeasons } from '../services/season.service.js';
import { reply } from '../utils/reply.js';

export function list(req, res) {
  reply(res, listSeasons(req.access.book));
}

export async function create(req, res) {
  reply(res, await addSeason(req.access, req.input), 201);
}

export async function edit(req, res) {
  reply(res, await editSeason(req.access, req.params.seasonId, req.input));
}
