import { drawRound, playersOnCourt, positionOf, withCourtMatches } from '@doubles/rules';
import { Attendance } from '../../models/attendance.model.js';
import { newId } from '../../models/define.js';
import { matchesOf } from '../match/reading.service.js';
import { foldOf } from '../scorebook/results.js';

// A "day" is a stored Attendance record. One that nobody has written yet reads as empty.

export async function findDay(groupId, date, session) {
  const stored = await Attendance.findOne({ groupId, date }, null, { session }).lean();
  return { groupId, date, attendees: [], updatedAt: null, round: 1, rounds: [], ...stored };
}

export const storeDay = ({ groupId, date, attendees, updatedAt, round, rounds }, session) =>
  Attendance.updateOne(
    { groupId, date },
    { attendees, updatedAt, round, rounds },
    { upsert: true, session },
  );

/** The active players that these ids stand for, once each, in first-join order. */
export function activeAmong({ roster }, ids) {
  const named = new Set(ids.map(roster.resolve));
  return roster.players.filter(({ id, active }) => active && named.has(id)).map(({ id }) => id);
}

const withLinksResolved = ({ resolve }, sides) => ({
  ...sides,
  teamA: sides.teamA.map(resolve),
  teamB: sides.teamB.map(resolve),
});

/** The stored matches of a date, in order of entry. */
export async function matchesOn(scorebook, playedOn) {
  const { results, roster } = scorebook;
  const [start, end] = [0, Infinity].map((order) => positionOf(results, { playedOn, order }));
  const matches = start < end ? await matchesOf(scorebook, results.slice(start, end)) : [];
  return matches
    .sort((first, second) => first.order - second.order)
    .map((match) => withLinksResolved(roster, match));
}

const roundsOf = ({ roster }, day) =>
  day.rounds.map((round) => ({
    ...round,
    courts: round.courts.map((court) => withLinksResolved(roster, court)),
  }));

/** The courts of the day's current round, each with its `match`, or undefined before it is drawn. */
export const currentCourts = (scorebook, day, matches) =>
  withCourtMatches(roundsOf(scorebook, day), matches)[day.round - 1]?.courts;

export const isAnyPlayed = (courts = []) => courts.some(({ match }) => match);

/** Whether the courts still hold different players who are all in the group. */
export function isDrawWhole(scorebook, courts) {
  const ids = courts.flatMap(playersOnCourt);
  return activeAmong(scorebook, ids).length === ids.length;
}

/** The day with its current round drawn afresh. Only matches above `afterOrder` can be its courts'. */
export function withNewDraw(scorebook, day, matches, { afterOrder, courtLimit }) {
  const { ratingOf } = foldOf(scorebook.results);
  const courts = drawRound({
    attendees: activeAmong(scorebook, day.attendees).map((id) => ({ id, rating: ratingOf(id) })),
    courtLimit,
    earlierRounds: roundsOf(scorebook, day).slice(0, day.round - 1),
    matches,
  });
  const rounds = [...day.rounds];
  rounds[day.round - 1] = {
    afterOrder,
    courts: courts.map((court) => ({ id: newId(), ...court })),
  };
  return { ...day, rounds };
}

/** As `withNewDraw`, unless one of the round's courts has been played. */
export const redrawnIfUnplayed = (scorebook, day, matches, draw) =>
  isAnyPlayed(currentCourts(scorebook, day, matches))
    ? day
    : withNewDraw(scorebook, day, matches, draw);
