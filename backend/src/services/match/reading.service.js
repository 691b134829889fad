import { cursorAt, positionOf, readCursor, seasonCounts, sideOf } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { notFound, unavailable } from '../../utils/Refusal.js';
import { playerIn, seasonIn } from '../ledger/access.js';
import { answerOnce } from '../ledger/answers.js';
import { latestBook } from '../ledger/scorebook.js';
import { historyView, matchView } from './views.js';

const PAGE_SIZE = 30;
const DELETED_SHOWN = 30;

const isNewerThan = (book) => (match) => match.revision > book.group.revision;

export const matchesOf = (book, results) =>
  Match.find(
    { groupId: book.group._id, order: { $in: results.map((result) => result.order) } },
    '-history',
  ).lean();

/**
 * Answers with full matches. `choose(book)` gives `{ results, answer(viewOf) }`. If one of them is
 * corrected meanwhile it chooses again, so a score never appears with another's rating changes.
 */
export const withMatches = (book, question, choose) =>
  answerOnce(book, question, async () => {
    const { results, answer } = choose(book);
    const matches = results.length > 0 ? await matchesOf(book, results) : [];
    if (matches.length < results.length || matches.some(isNewerThan(book))) {
      const latest = await latestBook(book.group._id);
      if (latest.group.revision === book.group.revision) throw unavailable();
      return withMatches(latest, question, choose);
    }
    const byOrder = new Map(matches.map((match) => [match.order, match]));
    return answer((result) => matchView(book, byOrder.get(result.order)));
  });

/** Up to `count` results that pass the filters, newest first, from after the cursor. */
function newestResults(book, { playerId, seasonId, cursor }, count) {
  const player = playerId && playerIn(book, playerId);
  const season = seasonId && seasonIn(book, seasonId);
  const found = [];
  let position = cursor ? positionOf(book.results, readCursor(cursor)) : book.results.length;
  while (position > 0 && found.length < count) {
    position -= 1;
    const result = book.results[position];
    if ((!player || sideOf(result, player.id)) && (!season || seasonCounts(season, result))) {
      found.push(result);
    }
  }
  return found;
}

export const listMatches = (firstBook, query) =>
  withMatches(firstBook, ['matches', query], (book) => {
    const limit = Number(query.limit ?? PAGE_SIZE);
    const found = newestResults(book, query, limit + 1);
    const results = found.slice(0, limit);
    const nextCursor = found.length > limit ? cursorAt(results.at(-1)) : null;
    return { results, answer: (viewOf) => ({ items: results.map(viewOf), nextCursor }) };
  });

/** One stored match, live or deleted, with a book that agrees with it. */
export async function findMatch(book, filter) {
  const match = await Match.findOne({ groupId: book.group._id, ...filter }).lean();
  if (match && isNewerThan(book)(match)) return findMatch(await latestBook(book.group._id), filter);
  return { book, match };
}

export async function readMatch(firstBook, matchId) {
  const { book, match } = await findMatch(firstBook, { _id: matchId });
  if (!match || match.deletedAt) throw notFound();
  return { ...matchView(book, match), history: historyView(book, match) };
}

/** A member restores only their own matches, and none that a closed season would count. */
function restorableByMember({ seasons }, userId) {
  const counted = seasons
    .filter((season) => season.status === 'closed')
    .map(({ startDate, endDate, closedAtOrder }) => ({
      playedOn: { $gte: startDate, $lte: endDate },
      order: { $lte: closedAtOrder },
    }));
  return { recordedBy: userId, ...(counted.length > 0 && { $nor: counted }) };
}

export async function listDeletedMatches({ book, groupId, userId, role }) {
  const restorable = role === 'admin' ? {} : restorableByMember(book, userId);
  const matches = await Match.find(
    { groupId, deletedAt: { $type: 'date' }, ...restorable },
    '-history',
  )
    .sort({ deletedAt: -1 })
    .limit(DELETED_SHOWN)
    .lean();
  return matches.map((match) => matchView(book, match));
}
