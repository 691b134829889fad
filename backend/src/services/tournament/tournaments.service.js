import { pairsProblem, seedTeams, slotCount } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { Match } from '../../models/match.model.js';
import { Tournament } from '../../models/tournament.model.js';
import { memoize } from '../../utils/memoize.js';
import { conflict, invalid, notFound } from '../../utils/HttpError.js';
import { foldOf } from '../scorebook/results.js';
import { UNCHANGED, changeGroup } from '../scorebook/writes.js';
import { decidingResult, drawOf, resultsInSlot } from './bracket.js';

function tournamentIn(scorebook, tournamentId) {
  const tournament = scorebook.tournaments.find(({ id }) => id === tournamentId);
  if (!tournament) throw notFound();
  return tournament;
}

function statusOf(slots, championIndex) {
  if (slots.length === 0) return 'draft';
  return championIndex === null ? 'running' : 'finished';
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
    matches: slots.map(({ nextId, ...slot }) => ({
      ...slot,
      matchId: decidingResult(scorebook, slot.id)?.slot.matchId ?? null,
    })),
  };
}

export const listTournaments = memoize((scorebook) =>
  scorebook.tournaments.map((tournament) => tournamentView(scorebook, tournament)).reverse(),
);

export const readTournament = (scorebook, tournamentId) =>
  tournamentView(scorebook, tournamentIn(scorebook, tournamentId));

function checkEntries({ roster }, teams) {
  if (!teams.flat().every((id) => roster.find(id)?.active)) {
    throw invalid('teams', 'Every player must be a current member or guest of this group.');
  }
  const problem = pairsProblem(teams.map((team) => team.map(roster.resolve)));
  if (problem) throw invalid('teams', problem);
}

export async function addTournament(access, { name, teams }) {
  const _id = newId();
  const after = await changeGroup(access, ({ scorebook, revision, session }) => {
    checkEntries(scorebook, teams);
    return Tournament.insertOne(
      { _id, groupId: access.groupId, order: revision, name, teams },
      { session },
    );
  });
  return readTournament(after, _id);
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
        'This tournament has recorded matches. Delete those first, latest round first.',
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
