import { deleteMatch, editMatch, restoreMatch } from '../services/match/correcting.service.js';
import { listDeletedMatches, listMatches, readMatch } from '../services/match/reading.service.js';
import { recordMatch } from '../services/match/recording.service.js';
import { reply } from '../utils/reply.js';

export async function record(req, res) {
  const { match, created } = await recordMatch(req.access, req.input);
  reply(res, match, created ? 201 : 200);
}

export async function list(req, res) {
  reply(res, await listMatches(req.access.book, req.input));
}

export async function listDeleted(req, res) {
  reply(res, await listDeletedMatches(req.access));
}

export async function show(req, res) {
  reply(res, await readMatch(req.access.book, req.params.matchId));
}

export async function edit(req, res) {
  reply(res, await editMatch(req.access, req.params.matchId, req.input));
}

export async function remove(req, res) {
  await deleteMatch(req.access, req.params.matchId);
  reply(res);
}

export async function restore(req, res) {
  reply(res, await restoreMatch(req.access, req.params.matchId));
}
