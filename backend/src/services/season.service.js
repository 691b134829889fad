import { isLateFor, seasonDatesProblem } from '@doubles/rules';
import { newId } from '../models/define.js';
import { Season } from '../models/season.model.js';
import { memoize } from '../utils/memoize.js';
import { invalid } from '../utils/HttpError.js';
import { seasonIn } from './scorebook/access.js';
import { UNCHANGED, changeGroup } from './scorebook/writes.js';

function seasonView({ results }, season) {
  const { id, groupId, name, startDate, endDate, status, closedAt } = season;
  const lateMatches = closedAt ? results.filter((result) => isLateFor(season, result)).length : 0;
  return { id, groupId, name, startDate, endDate, status, closedAt, lateMatches };
}

export const listSeasons = memoize((scorebook) =>
  scorebook.seasons.map((season) => seasonView(scorebook, season)),
);

/** A repeat of an open season gives that one, since a retry must not leave two that can't be deleted. */
export async function addSeason(access, fields) {
  const isRepeat = (season) =>
    season.status === 'open' &&
    Object.entries(fields).every(([name, value]) => season[name] === value);
  let id;
  const after = await changeGroup(access, ({ scorebook, revision, session }) => {
    const repeated = scorebook.seasons.find(isRepeat);
    id = repeated?.id ?? newId();
    if (repeated) return UNCHANGED;
    return Season.insertOne(
      { _id: id, groupId: access.groupId, order: revision, ...fields },
      { session },
    );
  });
  return seasonView(after, seasonIn(after, id));
}

function closingFields(season, status, revision) {
  if (!status || status === season.status) return {};
  return status === 'closed'
    ? { closedAt: new Date(), closedAtOrder: revision }
    : { closedAt: null, closedAtOrder: null };
}

export async function editSeason(access, seasonId, changes) {
  const after = await changeGroup(access, ({ scorebook, revision, session }) => {
    const season = seasonIn(scorebook, seasonId);
    const problem = seasonDatesProblem({ ...season, ...changes });
    if (problem) throw invalid(changes.endDate ? 'endDate' : 'startDate', problem);
    const $set = { ...changes, ...closingFields(season, changes.status, revision) };
    return Season.updateOne({ _id: seasonId }, { $set }, { session });
  });
  return seasonView(after, seasonIn(after, seasonId));
}
