import { correctionRefusal, seasonIdIn } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { conflict, notAllowed, notFound } from '../../utils/HttpError.js';
import { resultOf } from '../scorebook/results.js';
import { UNCHANGED, changeMatch, changesNothing } from '../scorebook/writes.js';
import { checkSlotChange, entrantIds, slotOnRestore } from '../tournament/slotChecks.js';
import { checkPlayers, checkSeasonFits, contentOf, playerIdsOf } from './content.js';
import { checkNotDuplicate, fingerprintIn } from './duplicates.js';
import { matchView, ownershipOf } from './views.js';

const HISTORY_KEPT = 200;

function checkMayCorrect(write, match) {
  const refusal = correctionRefusal(ownershipOf(write.scorebook, match), write);
  if (!refusal) return;
  const { code, message } = refusal;
  throw code === 'NOT_ALLOWED' ? notAllowed(message) : conflict(code, message);
}

/** Whether the correction brings in a date, teams and score that were not counted before it. */
const countsAnew = (scorebook, before, after) =>
  !after.deletedAt &&
  (before.deletedAt || fingerprintIn(scorebook, before) !== fingerprintIn(scorebook, after));

async function checkCorrection(write, before, after, { allowDuplicate }) {
  const { scorebook } = write;
  checkMayCorrect(write, after);
  if (!after.deletedAt) checkPlayers(scorebook, after, playerIdsOf(before));
  // A season's dates may have moved since, which must not block a correction to the score.
  if (after.seasonId !== before.seasonId || after.playedOn !== before.playedOn) {
    checkSeasonFits(scorebook, after);
  }
  if (!allowDuplicate && countsAnew(scorebook, before, after)) {
    await checkNotDuplicate(scorebook, after);
  }
  const live = (match) => (match.deletedAt ? null : resultOf(match, scorebook.roster));
  checkSlotChange(scorebook, live(before), live(after));
}

/** `plan(stored, { scorebook, now })` gives `{ changes, entry }`, or null if nothing is to be done. */
async function correctMatch(access, matchId, input, plan) {
  let stored;
  const { scorebook, match } = await changeMatch(access, async (write) => {
    const now = new Date();
    stored = await Match.findOne({ _id: matchId, groupId: access.groupId })
      .session(write.session)
      .lean();
    if (!stored) throw notFound();
    stored.seasonId = seasonIdIn(write.scorebook.seasons, stored.seasonId);
    checkMayCorrect(write, stored);
    const correction = plan(stored, { scorebook: write.scorebook, now });
    if (!correction) return UNCHANGED;

    const entry = { ...correction.entry, by: access.userId, at: now };
    const $set = { ...correction.changes, revision: write.revision, updatedAt: now };
    const corrected = { ...stored, ...$set };
    await checkCorrection(write, stored, corrected, input);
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
  correctMatch(access, matchId, input, (stored, { scorebook }) => {
    if (stored.deletedAt) throw notFound();
    if (stored.version !== input.version) {
      throw conflict(
        'MATCH_CHANGED',
        'This match has changed since you began editing it. Check the new version, then try again.',
        { match: matchView(scorebook, stored) },
      );
    }
    const { tournamentMatchId = stored.tournamentMatchId } = input;
    const movesRound = tournamentMatchId !== stored.tournamentMatchId;
    const entrants = movesRound ? entrantIds(scorebook, tournamentMatchId) : [];
    const before = contentOf(stored, scorebook.roster);
    const after = contentOf(input, scorebook.roster, [...entrants, ...playerIdsOf(stored)]);
    if (!movesRound && changesNothing(before, after)) return null;

    const round = movesRound && {
      round: { from: stored.tournamentMatchId, to: tournamentMatchId },
    };
    return {
      changes: { ...after, tournamentMatchId, version: stored.version + 1 },
      entry: { action: 'edited', before, after, ...round },
    };
  });

export const deleteMatch = (access, matchId) =>
  correctMatch(access, matchId, {}, (stored, { now }) =>
    stored.deletedAt
      ? null
      : { changes: { deletedAt: now, deletedBy: access.userId }, entry: { action: 'deleted' } },
  );

export const restoreMatch = (access, matchId, input = {}) =>
  correctMatch(access, matchId, input, (stored, { scorebook }) => {
    if (!stored.deletedAt) return null;
    const tournamentMatchId = slotOnRestore(scorebook, stored);
    return {
      changes: { deletedAt: null, deletedBy: null, tournamentMatchId },
      entry: { action: 'restored' },
    };
  });
