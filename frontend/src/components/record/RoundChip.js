import { useRoster } from '../../hooks/useGroup';
import { showActionSheet } from '../../store/overlay';
import { fitsRound, joinRound } from '../../utils/draftRound';
import { Chip } from '../ui';

/** Offers the open rounds of running tournaments. Choosing one seats its two pairs. */
export function RoundChip({ form }) {
  const { draft, original, rounds, round: chosen, change } = form;
  const roster = useRoster();
  // An edit keeps its players, so it can join only a round of theirs.
  const offered = rounds.filter(
    (round) =>
      [chosen?.id, original?.tournamentMatchId].includes(round.id) ||
      (round.open && (!original || fitsRound(round, draft.seats))),
  );
  if (offered.length === 0 && !draft.tournamentMatchId) return null;

  const choose = () =>
    showActionSheet('Tournament round', [
      ...offered.map((round) => ({
        title: round.name,
        detail: `${roster.teamName(round.teamA)} v ${roster.teamName(round.teamB)}`,
        isChosen: round === chosen,
        onPress: () => change(({ seats }) => joinRound(round, seats)),
      })),
      {
        title: 'Not a tournament match',
        isChosen: !draft.tournamentMatchId,
        onPress: () => change(() => ({ tournamentMatchId: null })),
      },
    ]);

  return (
    <Chip icon="tournament" label={chosen?.name ?? 'Tournament round'} opens onPress={choose} />
  );
}
