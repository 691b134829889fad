import { isLateFor, seasonDatesProblem } from '@doubles/rules';
import { newId } from '../models/define.js';
import { Season } from '../models/season.model.js';
import { oncePer } from '../utils/oncePer.js';
import { invalid } from '../utils/Refusal.js';
import { seasonIn } from './ledger/access.js';
import { changeSetup } from './ledger/writes.js';

function seasonView({ results }, season) {
  const { id, groupId, name, startDate, endDate, status, closedAt } = season;
  const lateMatches = closedAt ? results.filter((result) => isLateFor(season, result)).length : 0;
  return { id, groupId, name, startDate, endDate, status, closedAt, lateMatches };
}

export const listSeasons = oncePer((book) =>
  book.seasons.map((season) => seasonView(book, season)),
);

export async function addSeason(access, fields) {
  const _id = newId();
  const book = await changeSetup(access, ({ revision, session }) =>
    Season.insertOne({ _id, groupId: access.groupId, order: revision, ...fields }, { session }),
  );
  return seasonView(book, seasonIn(book, _id));
}

function closingFields(season, status, revision) {
  if (!status || status === season.status) return {};
  return status === 'closed'
    ? { closedAt: new Date(), closedAtOrder: revision }
    : { closedAt: null, closedAtOrder: null };
}

export async function editSeason(access, seasonId, changes) {
  const after = await changeSetup(access, ({ book, revision, session }) => {
    const season = seasonIn(book, seasonId);
    const problem = seasonDatesProblem({ ...season, ...changes });
    if (problem) throw invalid(changes.endDate ? 'endDate' : 'startDate', problem);
    const $set = { ...changes, ...closingFields(season, changes.status, revision) };
    return Season.updateOne({ _id: seasonId }, { $set }, { session });
  });
  return seasonView(after, seasonIn(after, seasonId));
}
