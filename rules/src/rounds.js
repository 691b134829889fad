import { suggestMatchups } from './matchups.js';
import { rotateCourts } from './rotation.js';

// A "round" is `{ afterOrder, courts }`, and each court is `{ id, teamA, teamB }`. A day's matches
// are `{ order, teamA, teamB, courtId }`; one with an order above `afterOrder` came after the draw.

export const playersOnCourt = ({ teamA, teamB }) => [...teamA, ...teamB];

const keyOf = (ids) => [...ids].sort().join();
const pairKeysOf = ({ teamA, teamB }) => [keyOf(teamA), keyOf(teamB)];

function countsOf(keys) {
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key) => counts.get(key) ?? 0;
}

// The ways that a match is known as a court's, surest first. Each gives a key for either.
const LIKENESSES = [
  { ofCourt: ({ id }) => id, ofMatch: ({ courtId }) => courtId },
  { ofCourt: (sides) => keyOf(pairKeysOf(sides)) },
  { ofCourt: (sides) => keyOf(playersOnCourt(sides)) },
];

/** The rounds, with each court's `match`: one started from its card or between its four, or null. */
export function withCourtMatches(rounds, matches) {
  const played = new Map();
  let unplaced = matches;
  for (const { ofCourt, ofMatch = ofCourt } of LIKENESSES) {
    const latestFirst = rounds
      .map(({ afterOrder, courts }) => ({
        afterOrder,
        byKey: new Map(courts.map((court) => [ofCourt(court), court])),
      }))
      .reverse();
    unplaced = unplaced.filter((match) => {
      const key = ofMatch(match);
      const court = latestFirst
        .map(({ afterOrder, byKey }) => match.order > afterOrder && byKey.get(key))
        .find((found) => found && !played.has(found));
      if (court) played.set(court, match);
      return !court;
    });
  }
  return rounds.map((round) => ({
    ...round,
    courts: round.courts.map((court) => ({ ...court, match: played.get(court) ?? null })),
  }));
}

/**
 * The courts for `[{ id, rating }]` after the day's `earlierRounds` and `matches`. A court whose
 * score is not in yet counts as a turn for its four, since they have been playing all the same.
 */
export function drawRound({ attendees, courtLimit, earlierRounds, matches }) {
  if (earlierRounds.length === 0) return suggestMatchups(attendees, courtLimit).courts;

  const lineUpsByRound = withCourtMatches(earlierRounds, matches).map(({ courts }) =>
    courts.map((court) => court.match ?? court),
  );
  const lineUps = lineUpsByRound.flat();
  const drawn = countsOf(lineUps.flatMap(playersOnCourt));
  const saved = countsOf(matches.flatMap(playersOnCourt));
  const lastRounds = new Map(
    lineUpsByRound.flatMap((round, index) =>
      round.flatMap(playersOnCourt).map((id) => [id, index]),
    ),
  );
  const together = countsOf([...new Set([...lineUps, ...matches])].flatMap(pairKeysOf));

  const players = attendees.map(({ id, rating }) => ({
    id,
    rating,
    // Not the sum: a match that belongs to no court was played in place of one that was drawn.
    turns: Math.max(drawn(id), saved(id)),
    saved: saved(id),
    lastRound: lastRounds.get(id) ?? -1,
  }));
  return rotateCourts(players, courtLimit, (first, second) => together(keyOf([first, second])));
}
