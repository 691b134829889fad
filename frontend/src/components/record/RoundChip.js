import { matchWinner } from '@doubles/rules';
import { useTournaments } from '../../hooks/tournaments/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { usePendingMatches } from '../../hooks/matches/usePending';
import { roundText, slotTeams } from '../../utils/bracketText';
import { showActionSheet } from '../../store/overlay';
import { Chip } from '../ui';

/** Offers the open slots of running tournaments. Choosing one seats its two pairs. */
export function RoundChip({ draft, change }) {
  const roster = useRoster();
  // A round whose result is waiting on this device is taken, though the server can't know it yet.
  const taken = usePendingMatches(useGroup().id)
    .filter(({ discarded, entry }) => !discarded && matchWinner(entry.sets) !== 'none')
    .map(({ entry }) => entry.tournamentMatchId);
  const isOffered = ({ id, open }) =>
    open && (id === draft.tournamentMatchId || !taken.includes(id));
  const slots = (useTournaments().data ?? []).flatMap((tournament) =>
    tournament.matches.filter(isOffered).map((slot) => ({
      id: slot.id,
      name: `${tournament.name}: ${roundText(tournament, slot.round)}`,
      ...slotTeams(tournament, slot),
    })),
  );
  if (slots.length === 0 && !draft.tournamentMatchId) return null;

  const chosen = slots.find(({ id }) => id === draft.tournamentMatchId);
  const choose = () =>
    showActionSheet('Tournament round', [
      ...slots.map(({ id, name, teamA, teamB }) => ({
        title: name,
        detail: `${roster.teamName(teamA)} v ${roster.teamName(teamB)}`,
        isChosen: id === chosen?.id,
        onPress: () => change(() => ({ tournamentMatchId: id, seats: [...teamA, ...teamB] })),
      })),
      {
        title: 'Not a tournament match',
        isChosen: !draft.tournamentMatchId,
        onPress: () => change(() => ({ tournamentMatchId: null })),
      },
    ]);

  const label =
    chosen?.name ?? (draft.tournamentMatchId ? 'A round already played' : 'Tournament round');
  return <Chip icon="tournament" label={label} opens onPress={choose} />;
}
