import { deleteMatch, editMatch, restoreMatch } from '../services/match/correcting.service.js';
import { listDeletedMatches, listMatches, readMatch } from '../services/match/reading.service.js';
import { recordMatch } from '../services/match/recording.service.js';
import { sendData } from '../utils/sendData.js';

export async function record(req, res) {
  const { match, created } = await recordMatch(req.access, req.input);
  sendData(res, match, created ? 201 : 200);
}

export async function list(req, res) {
  sendData(res, await listMatches(req.access.scorebook, req.input));
}

export async function listDeleted(req, res) {
  sendData(res, await listDeletedMatches(req.access));
}

export async function show(req, res) {
  sendData(res, await readMatch(req.access.scorebook, req.params.matchId));
}

export async function edit(req, res) {
  sendData(res, await editMatch(req.access, req.params.matchId, req.input));
}

export async function remove(req, res) {
  await deleteMatch(req.access, req.params.matchId);
  sendData(res);
}

export async function restore(req, res) {
  sendData(res, await restoreMatch(req.access, req.params.matchId, req.input));
}
