import { LIMITS, departedProblem, pairsProblem, seedTeams, slotCount } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { Match } from '../../models/match.model.js';
import { Tournament } from '../../models/tournament.model.js';
import { memoize } from '../../utils/memoize.js';
import { conflict, invalid } from '../../utils/HttpError.js';
import { foldOf } from '../scorebook/results.js';
import { UNCHANGED, changeGroup, changesNothing, createInGroup } from '../scorebook/writes.js';
import {
  decidingResult,
  drawOf,
  labelsIn,
  matchIdInSlot,
  resultsInSlot,
  tournamentIn,
} from './bracket.js';

function statusOf(slots, championIndex) {
  if (slots.length === 0) return 'draft';
  return championIndex === null ? 'running' : 'finished';
}

function slotView(scorebook, { nextId, ...slot }) {
  const matchId = matchIdInSlot(scorebook, slot.id);
  return decidingResult(scorebook, slot.id)
    ? { ...slot, matchId, partMatchId: null }
    : { ...slot, matchId: null, partMatchId: matchId };
}

function tournamentView(scorebook, tournament) {
  const { teams, slots } = drawOf(scorebook, tournament);
  const championIndex = slots.at(-1)?.winnerTeamIndex ?? null;
  return {
    id: tournament.id,
    groupId: tournament.groupId,
    name: tournament.name,
    status: statusOf(slots, championIndex),
    teams,
    championIndex,
    matches: slots.map((slot) => slotView(scorebook, slot)),
  };
}

export const listTournaments = memoize((scorebook) =>
  scorebook.tournaments.map((tournament) => tournamentView(scorebook, tournament)).reverse(),
);

export const readTournament = (scorebook, tournamentId) =>
  tournamentView(scorebook, tournamentIn(scorebook, tournamentId));

function checkEntries(scorebook, teams) {
  const { roster } = scorebook;
  const players = teams.flat().map((id) => roster.find(id));
  if (!players.every(Boolean)) {
    throw invalid('teams', 'Every player must be a current member or guest of this group.');
  }
  const labelOf = labelsIn(scorebook);
  const problem =
    departedProblem(players, ({ id }) => labelOf(id)) ??
    pairsProblem(teams.map((team) => team.map(roster.resolve)));
  if (problem) throw invalid('teams', problem);
}

/** Gives `{ tournament, created }`. A `clientId` that the group has seen gives that one instead. */
export async function addTournament(access, { clientId, name, teams }) {
  const insert = ({ scorebook, revision, session }) => {
    if (scorebook.tournaments.length >= LIMITS.tournamentsPerGroup) {
      throw conflict(
        'LIMIT_REACHED',
        `A group can have ${LIMITS.tournamentsPerGroup} tournaments. Delete one that was never played.`,
      );
    }
    checkEntries(scorebook, teams);
    return Tournament.insertOne(
      { groupId: access.groupId, clientId, order: revision, name, teams },
      { session },
    );
  };
  const { scorebook, record, created } = await createInGroup(access, Tournament, clientId, insert);
  return { tournament: readTournament(scorebook, record._id), created };
}

/** Replaces a draft's name and pairs. */
export async function editTournament(access, tournamentId, { name, teams }) {
  const after = await changeGroup(access, ({ scorebook, session }) => {
    const tournament = tournamentIn(scorebook, tournamentId);
    if (tournament.slotIds.length > 0) {
      throw conflict('TOURNAMENT_STARTED', 'This tournament has started, so its pairs are fixed.');
    }
    checkEntries(scorebook, teams);
    if (changesNothing(tournament, { name, teams })) return UNCHANGED;
    return Tournament.updateOne({ _id: tournamentId }, { name, teams }, { session });
  });
  return readTournament(after, tournamentId);
}

export async function startTournament(access, tournamentId) {
  const after = await changeGroup(access, ({ scorebook, session }) => {
    const tournament = tournamentIn(scorebook, tournamentId);
    if (tournament.slotIds.length > 0) return UNCHANGED;
    checkEntries(scorebook, tournament.teams);
    const { teams } = drawOf(scorebook, tournament);
    const seeding = seedTeams(teams, foldOf(scorebook.results).ratingOf);
    const slotIds = Array.from({ length: slotCount(teams.length) }, newId);
    return Tournament.updateOne({ _id: tournamentId }, { seeding, slotIds }, { session });
  });
  return readTournament(after, tournamentId);
}

export const deleteTournament = (access, tournamentId) =>
  changeGroup(access, async ({ scorebook, session }) => {
    const { slotIds } = tournamentIn(scorebook, tournamentId);
    if (slotIds.some((slotId) => resultsInSlot(scorebook, slotId).length > 0)) {
      throw conflict(
        'TOURNAMENT_PLAYED',
        'This tournament has recorded matches. Delete them or keep them as ordinary matches first, latest round first.',
      );
    }
    await Tournament.deleteOne({ _id: tournamentId }, { session });
    // Its deleted matches can still be restored, as ordinary ones.
    await Match.updateMany(
      {
        groupId: access.groupId,
        deletedAt: { $type: 'date' },
        tournamentMatchId: { $in: slotIds },
      },
      { tournamentMatchId: null },
      { session },
    );
  });
