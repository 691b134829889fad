import { previewSeason } from '@doubles/rules';
import { addSeason, deleteSeason, editSeason, listSeasons } from '../services/season.service.js';
import { sendData } from '../utils/sendData.js';

export function list(req, res) {
  sendData(res, listSeasons(req.access.scorebook));
}

export function preview(req, res) {
  const { seasons, results } = req.access.scorebook;
  sendData(res, previewSeason(seasons, results, req.input));
}

export async function create(req, res) {
  sendData(res, await addSeason(req.access, req.input), 201);
}

export async function edit(req, res) {
  sendData(res, await editSeason(req.access, req.params.seasonId, req.input));
}

export async function remove(req, res) {
  await deleteSeason(req.access, req.params.seasonId);
  sendData(res, {});
}
