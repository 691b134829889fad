import {
  correctionRefusal,
  cursorAt,
  positionOf,
  readCursor,
  seasonCounts,
  sideOf,
} from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { notFound, unavailable } from '../../utils/HttpError.js';
import { playerIn, seasonIn } from '../scorebook/access.js';
import { cachedQuery } from '../scorebook/queryCache.js';
import { latestScorebook } from '../scorebook/cache.js';
import { historyView, matchView, ownershipOf } from './views.js';

const PAGE_SIZE = 30;
const DELETED_SHOWN = 30;

const isNewerThan = (scorebook) => (match) => match.revision > scorebook.group.revision;

export const matchesOf = (scorebook, results) =>
  Match.find(
    { groupId: scorebook.group._id, order: { $in: results.map((result) => result.order) } },
    '-history',
  ).lean();

/**
 * Answers with full matches. `choose(scorebook)` gives `{ results, answer(viewOf) }`. If one of them is
 * corrected meanwhile it chooses again, so a score never appears with another's rating changes.
 */
export const withMatches = (scorebook, question, choose) =>
  cachedQuery(scorebook, question, async () => {
    const { results, answer } = choose(scorebook);
    const matches = results.length > 0 ? await matchesOf(scorebook, results) : [];
    if (matches.length < results.length || matches.some(isNewerThan(scorebook))) {
      const latest = await latestScorebook(scorebook.group._id);
      if (latest.group.revision === scorebook.group.revision) throw unavailable();
      return withMatches(latest, question, choose);
    }
    const byOrder = new Map(matches.map((match) => [match.order, match]));
    return answer((result) => matchView(scorebook, byOrder.get(result.order)));
  });

/** Up to `count` results that pass the filters, newest first, from after the cursor. */
function newestResults(scorebook, { playerId, seasonId, cursor }, count) {
  const player = playerId && playerIn(scorebook, playerId);
  const season = seasonId && seasonIn(scorebook, seasonId);
  const found = [];
  let position = cursor
    ? positionOf(scorebook.results, readCursor(cursor))
    : scorebook.results.length;
  while (position > 0 && found.length < count) {
    position -= 1;
    const result = scorebook.results[position];
    if ((!player || sideOf(result, player.id)) && (!season || seasonCounts(season, result))) {
      found.push(result);
    }
  }
  return found;
}

export const listMatches = (firstScorebook, query) =>
  withMatches(firstScorebook, ['matches', query], (scorebook) => {
    const limit = Number(query.limit ?? PAGE_SIZE);
    const found = newestResults(scorebook, query, limit + 1);
    const results = found.slice(0, limit);
    const nextCursor = found.length > limit ? cursorAt(results.at(-1)) : null;
    return { results, answer: (viewOf) => ({ items: results.map(viewOf), nextCursor }) };
  });

/** One stored match, live or deleted, with a scorebook that agrees with it. */
export async function findMatch(scorebook, filter) {
  const match = await Match.findOne({ groupId: scorebook.group._id, ...filter }).lean();
  if (match && isNewerThan(scorebook)(match))
    return findMatch(await latestScorebook(scorebook.group._id), filter);
  return { scorebook, match };
}

export async function readMatch(firstScorebook, matchId) {
  const { scorebook, match } = await findMatch(firstScorebook, { _id: matchId });
  if (!match || match.deletedAt) throw notFound();
  return { ...matchView(scorebook, match), history: historyView(scorebook, match) };
}

/** The latest deleted matches that the caller may restore. */
export async function listDeletedMatches(access) {
  const { scorebook, groupId } = access;
  const deleted = Match.find({ groupId, deletedAt: { $type: 'date' } }, '-history')
    .sort({ deletedAt: -1 })
    .lean()
    .cursor();
  const restorable = [];
  for await (const match of deleted) {
    if (correctionRefusal(ownershipOf(scorebook, match), access)) continue;
    if (restorable.push(matchView(scorebook, match)) === DELETED_SHOWN) break;
  }
  await deleted.close();
  return restorable;
}
