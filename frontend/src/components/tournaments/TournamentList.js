import { LIMITS } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useTournaments } from '../../hooks/tournaments/queries';
import { useGroup } from '../../hooks/useGroup';
import { Button, Card, EmptyState, QueryView } from '../ui';
import { TournamentItem } from './TournamentItem';

const { min, max } = LIMITS.tournamentTeams;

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
