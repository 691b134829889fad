import { isInClosedSeason, mayCorrectMatch } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { conflict, notAllowed, notFound } from '../../utils/HttpError.js';
import { resultOf } from '../scorebook/results.js';
import { UNCHANGED, changeMatch } from '../scorebook/writes.js';
import { checkSlotChange } from '../tournament/slotChecks.js';
import { checkPlayers, checkSeasonFits, contentOf, playerIdsOf, seasonClosed } from './content.js';
import { matchView } from './views.js';

const HISTORY_KEPT = 200;

function checkCorrection({ scorebook, role }, before, after) {
  if (
    role !== 'admin' &&
    [before, after].some((match) => isInClosedSeason(scorebook.seasons, match))
  ) {
    throw seasonClosed();
  }
  if (!after.deletedAt) checkPlayers(scorebook, after, playerIdsOf(before));
  // A season's dates may have moved since, which must not block a correction to the score.
  if (after.seasonId !== before.seasonId || after.playedOn !== before.playedOn) {
    checkSeasonFits(scorebook, after);
  }
  if (before.tournamentMatchId) {
    const live = (match) => (match.deletedAt ? null : resultOf(match, scorebook.roster));
    checkSlotChange(scorebook, live(before), live(after));
  }
}

async function storedMatch({ scorebook, session, userId, role }, matchId) {
  const match = await Match.findOne({ _id: matchId, groupId: scorebook.group._id })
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

/** `plan(stored, { scorebook, now })` gives `{ changes, entry }`, or null if nothing is to be done. */
async function correctMatch(access, matchId, plan) {
  let stored;
  const { scorebook, match } = await changeMatch(access, async (write) => {
    const now = new Date();
    stored = await storedMatch(write, matchId);
    const correction = plan(stored, { scorebook: write.scorebook, now });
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
  return matchView(scorebook, match ?? stored);
}

export const editMatch = (access, matchId, input) =>
  correctMatch(access, matchId, (stored, { scorebook }) => {
    if (stored.deletedAt) throw notFound();
    if (stored.version !== input.version) {
      throw conflict(
        'MATCH_CHANGED',
        'Someone changed this match while you were editing it. Check their version, then try again.',
        { match: matchView(scorebook, stored) },
      );
    }
    const before = contentOf(stored, scorebook.roster);
    const after = contentOf(input, scorebook.roster, playerIdsOf(stored));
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
