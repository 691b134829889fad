import { useAction, useGroupWrite } from '../../hooks/useAction';
import { useGroup } from '../../hooks/useGroup';
import { startTournament } from '../../services/api/tournaments';
import { Team } from '../players/Team';
import { Button, Card, Row, Section, Text } from '../ui';

/** A tournament before its draw: the pairs, and for an admin the button that starts it. */
export function DraftEntries({ tournament }) {
  const { isAdmin } = useGroup();
  const start = useAction('Couldn’t start the tournament', useGroupWrite(startTournament));
  return (
    <>
      <Text kind="small" tone="muted">
        The draw is made when an admin starts the tournament. Teams are seeded by their average
        rating, and the top seeds take any byes.
      </Text>
      {isAdmin && (
        <Button
          label="Start tournament"
          isBusy={start.isBusy}
          onPress={() => start.run(tournament.id)}
        />
      )}
      <Section title="Teams">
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
