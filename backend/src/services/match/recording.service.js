import { isBetween, isClosedToNewMatch, matchFingerprint, positionOf } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { Match } from '../../models/match.model.js';
import { conflict } from '../../utils/HttpError.js';
import { resultOf } from '../scorebook/results.js';
import { changeMatch } from '../scorebook/writes.js';
import { checkSlotChange, tournamentWithSlot } from '../tournament/slotChecks.js';
import { checkPlayers, checkSeasonFits, contentOf, seasonClosed } from './content.js';
import { findMatch, matchesOf } from './reading.service.js';
import { contentView, matchView } from './views.js';

const DUPLICATE_KEY = 11000;

async function checkNotDuplicate(scorebook, match, result) {
  const { results } = scorebook;
  const dayStart = positionOf(results, { playedOn: match.playedOn, order: 0 });
  const games = ({ tally }) => tally.gamesA + tally.gamesB;
  // The scorebook narrows it down, so most saves need no look-up.
  const alike = results
    .slice(dayStart, positionOf(results, result))
    .filter((other) => games(other) === games(result))
    .filter((other) => isBetween(other, [result.a1, result.a2], [result.b1, result.b2]));
  if (alike.length === 0) return;

  const fingerprint = matchFingerprint(contentView(scorebook, match));
  const twin = (await matchesOf(scorebook, alike)).find(
    (other) => matchFingerprint(contentView(scorebook, other)) === fingerprint,
  );
  if (!twin) return;
  throw conflict(
    'POSSIBLE_DUPLICATE',
    'This match seems to be in the scorebook already. Save it only if it is a different one.',
    { matchId: twin._id, match: matchView(scorebook, twin) },
  );
}

function newMatch({ scorebook, revision, userId }, input) {
  const tournamentMatchId = input.tournamentMatchId ?? null;
  const entered = tournamentMatchId
    ? tournamentWithSlot(scorebook, tournamentMatchId).teams.flat()
    : [];
  const now = new Date();
  return {
    _id: newId(),
    groupId: scorebook.group._id,
    clientId: input.clientId,
    order: revision,
    revision,
    version: 1,
    ...contentOf(input, scorebook.roster, entered),
    tournamentMatchId,
    recordedBy: userId,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    deletedBy: null,
    history: [],
  };
}

async function insertMatch(write, input) {
  const { scorebook, session } = write;
  const match = newMatch(write, input);
  checkPlayers(scorebook, match);
  if (isClosedToNewMatch(scorebook.seasons, match)) throw seasonClosed();
  checkSeasonFits(scorebook, match);
  const result = resultOf(match, scorebook.roster);
  if (!input.allowDuplicate) await checkNotDuplicate(scorebook, match, result);
  if (result.slot) checkSlotChange(scorebook, null, result);
  // Not insertMany, whose bulk error would hide a lost connection behind a 500.
  await Match.collection.insertOne(match, { session });
  return match;
}

/** Gives `{ match, created }`. A `clientId` that the group has seen gives that match instead. */
export async function recordMatch(access, input) {
  try {
    const { scorebook, match } = await changeMatch(access, (write) => insertMatch(write, input));
    return { match: matchView(scorebook, match), created: true };
  } catch (error) {
    // A resend always fails, on a rule or on the unique index, so only a failure has to look.
    if (![400, 409].includes(error.status) && error.code !== DUPLICATE_KEY) throw error;
    const { scorebook, match } = await findMatch(access.scorebook, { clientId: input.clientId });
    if (!match) throw error;
    return { match: matchView(scorebook, match), created: false };
  }
}
