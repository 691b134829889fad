import { roundName } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { matchesText } from '../../utils/numberText';
import { ListItem, Pill } from '../ui';
import { TOURNAMENT_STATUSES } from './statuses';

function progressText({ status, teams, championIndex, matches }, { teamName }) {
  if (status === 'draft') return `${teams.length} teams`;
  if (status === 'finished') return `Won by ${teamName(teams[championIndex])}`;
  const { round } = matches.find(({ open }) => open);
  const left = matches.filter((slot) => slot.open && slot.round === round);
  return `${roundName(matches, round)}: ${matchesText(left.length)} to play`;
}

export function TournamentItem({ tournament }) {
  const navigation = useNavigation();
  const { id, name, status } = tournament;
  const detail = progressText(tournament, useRoster());
  return (
    <ListItem
      icon="tournament"
      title={name}
      detail={detail}
      accessibilityLabel={`${name}, ${detail}, ${status}`}
      onPress={() => navigation.navigate('Tournament', { tournamentId: id })}
    >
      <Pill {...TOURNAMENT_STATUSES[status]} />
    </ListItem>
  );
}
