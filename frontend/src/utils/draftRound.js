import { hasUnfinishedSet, matchWinner } from '@doubles/rules';
import { teamsOf } from './matchDraft';

// A "round" is a slot with both its teams, as `roundsOf` in `tournamentRounds.js` gives it.

const countIn = (pair, side) => side.filter((id) => pair.includes(id)).length;

/**
 * How four seated players stand to a round: `{ A, B, substitutes }`, where `A` and `B` are the team
 * indexes that the two sides play for. It is null when the sides are not those pairs at all.
 */
export function seatingIn(round, seats) {
  if (seats.includes(null)) return null;
  const { teamA, teamB } = teamsOf(seats);
  const playsFor = (side, own, other) => countIn(own, side) > 0 && countIn(other, side) === 0;
  const isWayRound = (first, second) =>
    playsFor(teamA, first, second) && playsFor(teamB, second, first);
  const substitutes = seats.filter((id) => ![...round.teamA, ...round.teamB].includes(id));

  const { teamIndexA, teamIndexB } = round;
  if (isWayRound(round.teamA, round.teamB)) return { A: teamIndexA, B: teamIndexB, substitutes };
  if (isWayRound(round.teamB, round.teamA)) return { A: teamIndexB, B: teamIndexA, substitutes };
  return null;
}

/** Only a match between a round's own two pairs can be saved as that round. */
export const fitsRound = (round, seats) => seatingIn(round, seats)?.substitutes.length === 0;

/** The index of the round's team that won more sets in `match`, or null. */
export const winnerOfMatch = (round, { teamA, teamB, sets }) =>
  seatingIn(round, [...teamA, ...teamB])?.[matchWinner(sets)] ?? null;

/**
 * The team indexes that may go through from a round, with null for leaving it open, which a score
 * with a winner rules out. `unasked` is the one that goes through with no award.
 */
export const awardChoices = ({ teamIndexA, teamIndexB }, winner) => ({
  choices: [teamIndexA, teamIndexB, ...(winner === null ? [null] : [])],
  unasked: winner,
});

/** The `awardChoices` to put before a round's match is saved, or null when its score settles it. */
export function roundQuestion(round, entry) {
  const seating = seatingIn(round, [...entry.teamA, ...entry.teamB]);
  if (!seating) return null;
  const winner = winnerOfMatch(round, entry);
  const isCutShort = hasUnfinishedSet(entry.sets);

  // A substitute's match is an ordinary one, so its score sends nobody through by itself.
  if (seating.substitutes.length > 0) {
    return winner === null || isCutShort
      ? awardChoices(round, null)
      : { choices: [winner, null], unasked: null };
  }
  return isCutShort || round.awardedTo !== null ? awardChoices(round, winner) : null;
}

/** Changes to a draft that make it this round's match. A side that has a score keeps its pair. */
export function joinRound(round, seats) {
  const { teamA, teamB } = teamsOf(seats);
  const staying = (first, second) => countIn(first, teamA) + countIn(second, teamB);
  const pairs = [round.teamA, round.teamB];
  if (staying(round.teamB, round.teamA) > staying(round.teamA, round.teamB)) pairs.reverse();
  return { tournamentMatchId: round.id, seats: fitsRound(round, seats) ? seats : pairs.flat() };
}
