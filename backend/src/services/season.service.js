import { LIMITS, isLateFor, seasonDatesProblem } from '@doubles/rules';
import { newId } from '../models/define.js';
import { Season } from '../models/season.model.js';
import { memoize } from '../utils/memoize.js';
import { conflict, invalid } from '../utils/HttpError.js';
import { seasonIn } from './scorebook/access.js';
import { UNCHANGED, changeGroup, changesNothing } from './scorebook/writes.js';

function seasonView({ results }, season) {
  const { id, groupId, name, startDate, endDate, status, closedAt } = season;
  const lateMatches = closedAt ? results.filter((result) => isLateFor(season, result)).length : 0;
  return { id, groupId, name, startDate, endDate, status, closedAt, lateMatches };
}

export const listSeasons = memoize((scorebook) =>
  scorebook.seasons.map((season) => seasonView(scorebook, season)),
);

/** A repeat of an open season gives that one, so that a retry does not leave two. */
export async function addSeason(access, fields) {
  const isRepeat = (season) => changesNothing(season, { ...fields, status: 'open' });
  let id;
  const after = await changeGroup(access, ({ scorebook, revision, session }) => {
    const repeated = scorebook.seasons.find(isRepeat);
    id = repeated?.id ?? newId();
    if (repeated) return UNCHANGED;
    if (scorebook.seasons.length >= LIMITS.seasonsPerGroup) {
      throw conflict(
        'LIMIT_REACHED',
        `A group can have ${LIMITS.seasonsPerGroup} seasons. Delete one that you no longer need.`,
      );
    }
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
    if (changesNothing(season, changes)) return UNCHANGED;
    const problem = seasonDatesProblem({ ...season, ...changes });
    if (problem) throw invalid(changes.endDate ? 'endDate' : 'startDate', problem);
    const $set = { ...changes, ...closingFields(season, changes.status, revision) };
    return Season.updateOne({ _id: seasonId }, { $set }, { session });
  });
  return seasonView(after, seasonIn(after, seasonId));
}

/** Its matches are left alone, however many there are: see `seasonIdIn`. */
export async function deleteSeason(access, seasonId) {
  await changeGroup(access, async ({ scorebook, session }) => {
    seasonIn(scorebook, seasonId);
    await Season.deleteOne({ _id: seasonId }, { session });
  });
}
