import { LIMITS } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useTournaments } from '../../hooks/tournaments/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { Button, Card, EmptyState, ListItem, QueryView, Pill } from '../ui';
import { TOURNAMENT_STATUSES } from './statuses';

const { min, max } = LIMITS.tournamentTeams;

function TournamentItem({ tournament: { id, name, status, teams, championIndex } }) {
  const navigation = useNavigation();
  const { teamName } = useRoster();
  const detail =
    status === 'finished' ? `Won by ${teamName(teams[championIndex])}` : `${teams.length} teams`;
  return (
    <ListItem
      title={name}
      detail={detail}
      accessibilityLabel={`${name}, ${detail}, ${status}`}
      onPress={() => navigation.navigate('Tournament', { tournamentId: id })}
    >
      <Pill {...TOURNAMENT_STATUSES[status]} />
    </ListItem>
  );
}

export function TournamentList() {
  const navigation = useNavigation();
  const { isAdmin } = useGroup();
  const newButton = isAdmin && (
    <Button label="New tournament" onPress={() => navigation.navigate('NewTournament')} />
  );

  return (
    <QueryView query={useTournaments()} blocks={2}>
      {(tournaments) =>
        tournaments.length === 0 ? (
          <EmptyState
            title="No tournaments yet"
            text={`${isAdmin ? 'Set up' : 'Ask an admin to set up'} a knockout for ${min} to ${max} fixed pairs.`}
          >
            {newButton}
          </EmptyState>
        ) : (
          <>
            {newButton}
            <Card list>
              {tournaments.map((tournament) => (
                <TournamentItem key={tournament.id} tournament={tournament} />
              ))}
            </Card>
          </>
        )
      }
    </QueryView>
  );
}
