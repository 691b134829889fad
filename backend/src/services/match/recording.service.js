import { SEASON_CLOSED_TEXT, isClosedToNewMatch } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { conflict } from '../../utils/HttpError.js';
import { resultOf } from '../scorebook/results.js';
import { changeMatch } from '../scorebook/writes.js';
import { checkSlotChange } from '../tournament/slotChecks.js';
import { checkPlayers, checkSeasonFits, newMatch } from './content.js';
import { checkNotDuplicate } from './duplicates.js';
import { findMatch } from './reading.service.js';
import { matchView } from './views.js';

const DUPLICATE_KEY = 11000;

async function insertMatch(write, input) {
  const { scorebook, session } = write;
  const match = newMatch(write, input);
  checkPlayers(scorebook, match);
  if (isClosedToNewMatch(scorebook.seasons, match)) {
    throw conflict('SEASON_CLOSED', SEASON_CLOSED_TEXT);
  }
  checkSeasonFits(scorebook, match);
  if (!input.allowDuplicate) await checkNotDuplicate(scorebook, match);
  checkSlotChange(scorebook, null, resultOf(match, scorebook.roster));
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
