import { matchWinner } from '@doubles/rules';
import { useMemo } from 'react';
import {
  deleteTournament,
  listTournaments,
  postTournament,
  putAward,
  putTournament,
  startTournament,
} from '../../services/api/tournaments';
import { roundsOf } from '../../utils/tournamentRounds';
import { groupMutationHook, groupQuery, groupQueryHook } from '../groupHooks';
import { usePendingMatches } from '../matches/usePending';
import { useGroup } from '../useGroup';

export const tournamentsQuery = groupQuery('tournaments', listTournaments, {
  dependsOnMatches: (tournaments, added) =>
    added ? Boolean(added.tournamentMatchId) : tournaments.some(({ status }) => status !== 'draft'),
});
export const useTournaments = groupQueryHook(tournamentsQuery);

export const useTournament = (tournamentId) =>
  useTournaments().data?.find(({ id }) => id === tournamentId);

/** A round whose result is pending on this device is taken, though the server can't know it yet. */
function withPending(round, items) {
  const pending = items.findLast(
    ({ entry, award }) => (entry.tournamentMatchId ?? award?.slotId) === round.id,
  );
  if (!pending || !round.open) return round;
  const isSettled = pending.award || matchWinner(pending.entry.sets) !== 'none';
  return isSettled
    ? { ...round, pending, open: false }
    : { ...round, pending, partMatchId: pending.clientId };
}

/** The group's tournament rounds that have both their teams, each with any `pending` item for it. */
export function useRounds() {
  const tournaments = useTournaments().data;
  const rounds = useMemo(() => roundsOf(tournaments ?? []), [tournaments]);
  const items = usePendingMatches(useGroup().id).filter(({ discarded }) => !discarded);
  return rounds.map((round) => withPending(round, items));
}

/** The later round, with a match or an award, that rests on this match's winners. Otherwise null. */
export function useLaterRound(match) {
  const rounds = useRounds();
  const own = rounds.find(({ matchId, awardedTo }) => matchId === match.id && awardedTo === null);
  const next = rounds.find(
    ({ tournament, round, slot }) =>
      tournament === own?.tournament &&
      round === own.round + 1 &&
      slot === Math.floor(own.slot / 2),
  );
  return next && (next.matchId || next.partMatchId || next.awardedTo !== null) ? next : null;
}

export const useAddTournament = groupMutationHook(postTournament);
export const useEditTournament = groupMutationHook(putTournament);
export const useStartTournament = groupMutationHook(startTournament);

export const useDeleteTournament = groupMutationHook(deleteTournament, {
  findResult: async (groupId, tournamentId) =>
    (await listTournaments(groupId)).every(({ id }) => id !== tournamentId),
});

/** Takes `{ tournamentId, slotId, awardedTo }`. */
export const useAwardSlot = groupMutationHook(putAward, {
  findResult: async (groupId, { slotId, awardedTo }) =>
    roundsOf(await listTournaments(groupId)).some(
      (round) => round.id === slotId && round.awardedTo === awardedTo,
    ),
});
