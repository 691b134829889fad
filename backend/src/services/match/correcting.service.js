import { isInClosedSeason, mayCorrectMatch } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { conflict, notAllowed, notFound } from '../../utils/Refusal.js';
import { resultOf } from '../ledger/results.js';
import { UNCHANGED, changeMatch } from '../ledger/writes.js';
import { checkSlotChange } from '../tournament/slotChecks.js';
import { checkPlayers, checkSeasonFits, contentOf, playerIdsOf, seasonClosed } from './content.js';
import { matchView } from './views.js';

const HISTORY_KEPT = 200;

function checkCorrection({ book, role }, before, after) {
  if (role !== 'admin' && [before, after].some((match) => isInClosedSeason(book.seasons, match))) {
    throw seasonClosed();
  }
  if (!after.deletedAt) checkPlayers(book, after, playerIdsOf(before));
  // A season's dates may have moved since, which must not block a correction to the score.
  if (after.seasonId !== before.seasonId || after.playedOn !== before.playedOn) {
    checkSeasonFits(book, after);
  }
  if (before.tournamentMatchId) {
    const live = (match) => (match.deletedAt ? null : resultOf(match, book.roster));
    checkSlotChange(book, live(before), live(after));
  }
}

async function storedMatch({ book, session, userId, role }, matchId) {
  const match = await Match.findOne({ _id: matchId, groupId: book.group._id })
    .session(session)
    .lean();
  if (!match) throw notFound();
  if (!mayCorrectMatch(match, { userId, role })) {
    throw notAllowed(
      'Only an admin or whoever recorded this match can change it. Ask one of them.',
    );
  }
  return match;
}

/** `plan(stored, { book, now })` gives `{ changes, entry }`, or null if nothing is to be done. */
async function correctMatch(access, matchId, plan) {
  let stored;
  const { book, match } = await changeMatch(access, async (write) => {
    const now = new Date();
    stored = await storedMatch(write, matchId);
    const correction = plan(stored, { book: write.book, now });
    if (!correction) return UNCHANGED;

    const entry = { ...correction.entry, by: access.userId, at: now };
    const $set = { ...correction.changes, revision: write.revision, updatedAt: now };
    const corrected = { ...stored, ...$set };
    checkCorrection(write, stored, corrected);
    await Match.updateOne(
      { _id: matchId },
      { $set, $push: { history: { $each: [entry], $slice: -HISTORY_KEPT } } },
      { session: write.session },
    );
    return corrected;
  });
  return matchView(book, match ?? stored);
}

export const editMatch = (access, matchId, input) =>
  correctMatch(access, matchId, (stored, { book }) => {
    if (stored.deletedAt) throw notFound();
    if (stored.version !== input.version) {
      throw conflict(
        'MATCH_CHANGED',
        'Someone changed this match while you were editing it. Check their version, then try again.',
        { match: matchView(book, stored) },
      );
    }
    const before = contentOf(stored, book.roster);
    const after = contentOf(input, book.roster, playerIdsOf(stored));
    return {
      changes: { ...after, version: stored.version + 1 },
      entry: { action: 'edited', before, after },
    };
  });

export const deleteMatch = (access, matchId) =>
  correctMatch(access, matchId, (stored, { now }) =>
    stored.deletedAt
      ? null
      : { changes: { deletedAt: now, deletedBy: access.userId }, entry: { action: 'deleted' } },
  );

export const restoreMatch = (access, matchId) =>
  correctMatch(access, matchId, (stored) =>
    stored.deletedAt
      ? { changes: { deletedAt: null, deletedBy: null }, entry: { action: 'restored' } }
      : null,
  );
