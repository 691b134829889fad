import { isBetween, isClosedToNewMatch, matchFingerprint, positionOf } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { Match } from '../../models/match.model.js';
import { conflict } from '../../utils/Refusal.js';
import { resultOf } from '../ledger/results.js';
import { changeMatch } from '../ledger/writes.js';
import { checkSlotChange, tournamentWithSlot } from '../tournament/slotChecks.js';
import { checkPlayers, checkSeasonFits, contentOf, seasonClosed } from './content.js';
import { findMatch, matchesOf } from './reading.service.js';
import { contentView, matchView } from './views.js';

const DUPLICATE_KEY = 11000;

async function checkNotDuplicate(book, match, result) {
  const { results } = book;
  const dayStart = positionOf(results, { playedOn: match.playedOn, order: 0 });
  const games = ({ tally }) => tally.gamesA + tally.gamesB;
  // The ledger narrows it down, so most saves need no look-up.
  const alike = results
    .slice(dayStart, positionOf(results, result))
    .filter((other) => games(other) === games(result))
    .filter((other) => isBetween(other, [result.a1, result.a2], [result.b1, result.b2]));
  if (alike.length === 0) return;

  const fingerprint = matchFingerprint(contentView(book, match));
  const twin = (await matchesOf(book, alike)).find(
    (other) => matchFingerprint(contentView(book, other)) === fingerprint,
  );
  if (!twin) return;
  throw conflict(
    'POSSIBLE_DUPLICATE',
    'This match seems to be in the scorebook already. Save it only if it is a different one.',
    { matchId: twin._id, match: matchView(book, twin) },
  );
}

function newMatch({ book, revision, userId }, input) {
  const tournamentMatchId = input.tournamentMatchId ?? null;
  const entered = tournamentMatchId ? tournamentWithSlot(book, tournamentMatchId).teams.flat() : [];
  const now = new Date();
  return {
    _id: newId(),
    groupId: book.group._id,
    clientId: input.clientId,
    order: revision,
    revision,
    version: 1,
    ...contentOf(input, book.roster, entered),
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
  const { book, session } = write;
  const match = newMatch(write, input);
  checkPlayers(book, match);
  if (isClosedToNewMatch(book.seasons, match)) throw seasonClosed();
  checkSeasonFits(book, match);
  const result = resultOf(match, book.roster);
  if (!input.allowDuplicate) await checkNotDuplicate(book, match, result);
  if (result.slot) checkSlotChange(book, null, result);
  // Not insertMany, whose bulk error would hide a lost connection behind a 500.
  await Match.collection.insertOne(match, { session });
  return match;
}

/** Gives `{ match, created }`. A `clientId` that the group has seen gives that match instead. */
export async function recordMatch(access, input) {
  try {
    const { book, match } = await changeMatch(access, (write) => insertMatch(write, input));
    return { match: matchView(book, match), created: true };
  } catch (error) {
    // A resend always fails, on a rule or on the unique index, so only a failure has to look.
    if (![400, 409].includes(error.status) && error.code !== DUPLICATE_KEY) throw error;
    const { book, match } = await findMatch(access.book, { clientId: input.clientId });
    if (!match) throw error;
    return { match: matchView(book, match), created: false };
  }
}
