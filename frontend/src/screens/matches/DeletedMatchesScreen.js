import { Page } from '../../components/layout/Page';
import { ResultCard } from '../../components/matches/ResultCard';
import { useRestoreMatch } from '../../hooks/matches/useRestoreMatch';
import { Button, EmptyState, QueryView, Row, Text } from '../../components/ui';
import { useDeletedMatches } from '../../hooks/matches/queries';
import { useRoster } from '../../hooks/useGroup';
import { momentText } from '../../utils/dayText';

function DeletedMatch({ match }) {
  const restore = useRestoreMatch();
  return (
    <ResultCard match={match} still>
      <Row>
        <Text kind="small" tone="muted" grow>
          Deleted by {useRoster().get(match.deletedBy).label}, {momentText(match.deletedAt)}
        </Text>
        <Button
          kind="link"
          icon="undo"
          label="Restore"
          isBusy={restore.isBusy}
          onPress={() => restore.run(match)}
        />
      </Row>
    </ResultCard>
  );
}

export function DeletedMatchesScreen() {
  return (
    <Page title="Deleted matches">
      <QueryView query={useDeletedMatches()}>
        {(matches) =>
          matches.length > 0 ? (
            matches.map((match) => <DeletedMatch key={match.id} match={match} />)
          ) : (
            <EmptyState
              title="Nothing deleted"
              text="Deleted matches that you may restore appear here."
            />
          )
        }
      </QueryView>
    </Page>
  );
}
