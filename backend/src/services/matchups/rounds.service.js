import { latestDayOnEarth, matchWinner, playersOnCourt, strongestFirst } from '@doubles/rules';
import { Attendance } from '../../models/attendance.model.js';
import { Group } from '../../models/group.model.js';
import { conflict } from '../../utils/HttpError.js';
import { latestScorebook } from '../scorebook/cache.js';
import { foldOf } from '../scorebook/results.js';
import { UNCHANGED, changeGroup } from '../scorebook/writes.js';
import {
  activeAmong,
  currentCourts,
  findDay,
  isAnyPlayed,
  isDrawWhole,
  matchesOn,
  redrawnIfUnplayed,
  storeDay,
  withNewDraw,
} from './day.js';

const courtLimitOf = ({ group }) => group.courtLimit ?? null;

const scoreView = ({ _id, teamA, teamB, sets }) => ({
  id: _id,
  teamA,
  teamB,
  sets,
  winner: matchWinner(sets),
});

function matchupsView(scorebook, day, courts) {
  const { ratingOf } = foldOf(scorebook.results);
  const attendees = activeAmong(scorebook, day.attendees);
  const coming = new Set(attendees);
  const busy = new Set(courts.flatMap((court) => playersOnCourt(court.match ?? court)));
  const resting = attendees.filter((id) => !busy.has(id));
  return {
    round: day.round,
    courtLimit: courtLimitOf(scorebook),
    courts: courts.map(({ match, ...court }) => ({
      ...court,
      matchId: match?._id ?? null,
      match: match && scoreView(match),
      missing: playersOnCourt(court).filter((id) => !coming.has(id)),
    })),
    sittingOut: strongestFirst(resting.map((id) => ({ id, rating: ratingOf(id) }))).map(
      ({ id }) => id,
    ),
    updatedAt: day.updatedAt,
  };
}

/** The day as it is to be shown: drawn if its list came without a draw, or a player has since gone. */
function withDueDraw(scorebook, day, matches) {
  const courts = currentCourts(scorebook, day, matches);
  if (courts && (isAnyPlayed(courts) || isDrawWhole(scorebook, courts))) return day;
  return withNewDraw(scorebook, day, matches, {
    afterOrder: courts ? scorebook.group.revision : 0,
    courtLimit: courtLimitOf(scorebook),
  });
}

/** Stores a draw made while reading, unless the day has changed. Nobody has seen another to refetch. */
async function keepDraw({ _id, updatedAt, rounds }, drawn) {
  const sameRounds = rounds.length > 0 ? { rounds } : { 'rounds.0': { $exists: false } };
  const { matchedCount } = await Attendance.updateOne(
    { _id, updatedAt, ...sameRounds },
    { rounds: drawn.rounds },
  );
  return matchedCount > 0;
}

export async function readMatchups(scorebook, date) {
  const { _id: groupId, attendanceSource, revision } = scorebook.group;
  if (!attendanceSource) {
    return matchupsView(scorebook, { round: 1, attendees: [], updatedAt: null }, []);
  }
  const stored = await findDay(groupId, date);
  const matches = stored._id ? await matchesOn(scorebook, date) : [];
  const day = withDueDraw(scorebook, stored, matches);

  if (day !== stored && stored._id && date <= latestDayOnEarth(Date.now())) {
    const latest = await latestScorebook(groupId);
    const isKept = latest.group.revision === revision && (await keepDraw(stored, day));
    if (!isKept) return readMatchups(latest, date);
  }
  return matchupsView(scorebook, day, currentCourts(scorebook, day, matches));
}

/** The round that a request leads to. One that says where it set out `from` can't undo another's move. */
function roundToShow(current, { round, from = current }) {
  if (from !== current) return current;
  if (Math.abs(round - current) <= 1) return round;
  throw conflict(
    'ROUND_CHANGED',
    `Play is at round ${current}, and moves one round at a time. Look at the courts again.`,
  );
}

async function movedTo(round, day, { scorebook, revision }, courtLimit) {
  const matches = await matchesOn(scorebook, day.date);
  const { rounds } = withDueDraw(scorebook, day, matches);
  if (round >= day.round) {
    const draw = { afterOrder: revision, courtLimit };
    return redrawnIfUnplayed(scorebook, { ...day, round, rounds }, matches, draw);
  }
  // The earlier round shows as it was, so that its scores can still be entered from its cards.
  const isKept = rounds.length > day.round || isAnyPlayed(currentCourts(scorebook, day, matches));
  return { ...day, round, rounds: isKept ? rounds : rounds.slice(0, round) };
}

/** Moves a day to a round, and sets the group's number of courts. A played round is never redrawn. */
export async function setRound(access, date, input) {
  const after = await changeGroup(access, async (write) => {
    const { scorebook, session } = write;
    const stored = await findDay(access.groupId, date, session);
    const round = roundToShow(stored.round, input);
    const { courts: courtLimit = courtLimitOf(scorebook) } = input;
    const isNewLimit = courtLimit !== courtLimitOf(scorebook);
    if (round === stored.round && !isNewLimit) return UNCHANGED;

    if (isNewLimit) await Group.updateOne({ _id: access.groupId }, { courtLimit }, { session });
    return storeDay(await movedTo(round, stored, write, courtLimit), session);
  });
  return readMatchups(after, date);
}
