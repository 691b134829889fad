import { pairsProblem, seedTeams, slotCount } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { Match } from '../../models/match.model.js';
import { Tournament } from '../../models/tournament.model.js';
import { oncePer } from '../../utils/oncePer.js';
import { conflict, invalid, notFound } from '../../utils/Refusal.js';
import { roleIn } from '../ledger/access.js';
import { foldOf } from '../ledger/results.js';
import { UNCHANGED, changeGroup, changeSetup } from '../ledger/writes.js';
import { decidingResult, drawOf, resultsInSlot } from './bracket.js';

function tournamentIn(book, tournamentId) {
  const tournament = book.tournaments.find(({ id }) => id === tournamentId);
  if (!tournament) throw notFound();
  return tournament;
}

function statusOf(slots, championIndex) {
  if (slots.length === 0) return 'draft';
  return championIndex === null ? 'running' : 'finished';
}

function tournamentView(book, tournament) {
  const { teams, slots } = drawOf(book, tournament);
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
      matchId: decidingResult(book, slot.id)?.slot.matchId ?? null,
    })),
  };
}

export const listTournaments = oncePer((book) =>
  book.tournaments.map((tournament) => tournamentView(book, tournament)).reverse(),
);

export const readTournament = (book, tournamentId) =>
  tournamentView(book, tournamentIn(book, tournamentId));

function checkEntries({ roster }, teams) {
  if (!teams.flat().every((id) => roster.find(id)?.active)) {
    throw invalid('teams', 'Every player must be a current member or guest of this group.');
  }
  const problem = pairsProblem(teams.map((team) => team.map(roster.resolve)));
  if (problem) throw invalid('teams', problem);
}

export async function addTournament(access, { name, teams }) {
  const _id = newId();
  const after = await changeSetup(access, ({ book, revision, session }) => {
    checkEntries(book, teams);
    return Tournament.insertOne(
      { _id, groupId: access.groupId, order: revision, name, teams },
      { session },
    );
  });
  return readTournament(after, _id);
}

export async function startTournament(access, tournamentId) {
  const after = await changeSetup(access, ({ book, session }) => {
    const tournament = tournamentIn(book, tournamentId);
    if (tournament.slotIds.length > 0) return UNCHANGED;
    checkEntries(book, tournament.teams);
    const { teams } = drawOf(book, tournament);
    const seeding = seedTeams(teams, foldOf(book.results).ratingOf);
    const slotIds = Array.from({ length: slotCount(teams.length) }, newId);
    return Tournament.updateOne({ _id: tournamentId }, { seeding, slotIds }, { session });
  });
  return readTournament(after, tournamentId);
}

export const deleteTournament = (access, tournamentId) =>
  changeGroup(access.groupId, async ({ book, session }) => {
    roleIn(book, access);
    const { slotIds } = tournamentIn(book, tournamentId);
    if (slotIds.some((slotId) => resultsInSlot(book, slotId).length > 0)) {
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
