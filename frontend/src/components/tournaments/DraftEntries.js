import { departedProblem } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useStartTournament } from '../../hooks/tournaments/queries';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { Team } from '../players/Team';
import { Button, Card, Notice, Row, Section, Text } from '../ui';

/** A tournament before its draw: the pairs, and for an admin the button that starts it. */
export function DraftEntries({ tournament }) {
  const navigation = useNavigation();
  const { isAdmin } = useGroup();
  const start = useAction('Couldn’t start the tournament', useStartTournament());
  const problem = departedProblem(
    tournament.teams.flat().map(useRoster().get),
    ({ label }) => label,
  );
  const change = {
    label: 'Change pairs',
    onPress: () => navigation.navigate('EditTournament', { tournamentId: tournament.id }),
  };
  return (
    <>
      <Text kind="small" tone="muted">
        The draw is made when an admin starts the tournament. Teams are seeded by their average
        rating, and the top seeds take any byes.
      </Text>
      {isAdmin && <Notice isProblem text={problem} />}
      {isAdmin && (
        <Button
          label="Start tournament"
          disabled={Boolean(problem)}
          isBusy={start.isBusy}
          onPress={() => start.run(tournament.id)}
        />
      )}
      <Section title="Teams" action={isAdmin && change}>
        <Card>
          {tournament.teams.map((team) => (
            <Row key={team.join()}>
              <Team ids={team} />
            </Row>
          ))}
        </Card>
      </Section>
    </>
  );
}
