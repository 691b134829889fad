import {
  checkInput,
  couldHavePlayed,
  isClosedToNewMatch,
  newMatchInput,
  openSeasonOn,
  SEASON_CLOSED_TEXT,
  seasonCovers,
} from '@doubles/rules';
import {
  blankSet,
  firstFaultySet,
  fromStoredSet,
  isBlank,
  scoreProblem,
  setName,
  storedSets,
} from './draftSets';
import { countText } from './numberText';

// A match as the form holds it. `seats` is team A then team B, with null for an empty seat.
// `seasonId` is undefined while the date chooses it. `version` is that of the match being edited.
// `startId` is set when a button, such as a court's or a round's, filled the draft in.

export const newDraft = (today, filledIn) => ({
  startedOn: today,
  seats: [null, null, null, null],
  sets: [blankSet()],
  tournamentMatchId: null,
  ...filledIn,
  playedOn: filledIn.playedOn ?? today,
});

export const draftOf = ({
  playedOn,
  teamA,
  teamB,
  sets,
  seasonId,
  tournamentMatchId,
  version,
}) => ({
  playedOn,
  seats: [...teamA, ...teamB],
  sets: sets.map(fromStoredSet),
  seasonId,
  tournamentMatchId: tournamentMatchId ?? null,
  version,
});

/** Matches that are entered within this long of each other belong to one sitting. */
export const ONE_SITTING_MS = 6 * 3_600_000;

export const hasScore = (draft) => !draft.sets.every(isBlank);

/** A score is always worth going back to. Names alone are, if they were tapped in today. */
export const isWorthResuming = (draft, today) =>
  hasScore(draft) || (!draft.startId && draft.startedOn === today);

export const teamsOf = ([a, b, c, d]) => ({ teamA: [a, b], teamB: [c, d] });

/** The next of the three ways to pair four players. */
export const swapPartners = ([a, b, c, d]) => [a, c, d, b];

/** Seats a player in the first empty seat, or stands them up if they are seated. */
export function toggleSeat(seats, playerId) {
  const index = seats.includes(playerId) ? seats.indexOf(playerId) : seats.indexOf(null);
  return seats.map((seat, at) => (at === index ? (seat ? null : playerId) : seat));
}

/** The chosen season while it still covers the date, or else the open one that does. */
export function seasonOf({ seasonId, playedOn }, seasons) {
  if (seasonId === null) return null;
  return (
    seasons.find((season) => season.id === seasonId && seasonCovers(season, playedOn)) ??
    openSeasonOn(seasons, playedOn)
  );
}

export const entryOf = (draft, seasons) => ({
  playedOn: draft.playedOn,
  ...teamsOf(draft.seats),
  sets: storedSets(draft.sets),
  seasonId: seasonOf(draft, seasons)?.id ?? null,
  tournamentMatchId: draft.tournamentMatchId,
  ...(draft.courtId && { courtId: draft.courtId }),
});

/** What is still to be entered or corrected before there is a result, as a short phrase, or null. */
export function nextStep(draft) {
  const emptySeats = draft.seats.filter((seat) => !seat).length;
  if (emptySeats > 0) return `Choose ${countText(emptySeats, 'more player')}`;
  if (!hasScore(draft)) return 'Tap the losing team’s games';

  const index = firstFaultySet(draft.sets);
  const set = draft.sets[index];
  if (!set) return null;
  return `${setName(set, index)} needs ${scoreProblem(set) ? 'correcting' : 'both teams’ scores'}`;
}

/** Why the server would refuse this draft, as far as this device can tell, or null. */
export function draftProblem(draft, { seasons, roster, isNew }) {
  const step = nextStep(draft);
  if (step) return `Not saved. ${step}.`;

  const entry = entryOf(draft, seasons);
  const { problem } = checkInput(
    newMatchInput,
    { ...entry, clientId: 'not-yet-known' },
    { now: Date.now() },
  );
  if (problem || !isNew) return problem?.message ?? null;

  if (isClosedToNewMatch(seasons, entry))
    return `${SEASON_CLOSED_TEXT}. Choose another date, or ask an admin to reopen it.`;
  const absent = draft.seats
    .map(roster.get)
    .find((player) => !couldHavePlayed(player, entry.playedOn));
  return absent
    ? `${absent.label} had left the group by this date. Choose another player or date.`
    : null;
}
