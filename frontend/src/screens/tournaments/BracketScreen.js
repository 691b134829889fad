import { Page } from '../../components/layout/Page';
import { Bracket } from '../../components/tournaments/Bracket';
import { DraftEntries } from '../../components/tournaments/DraftEntries';
import { TOURNAMENT_STATUSES } from '../../components/tournaments/statuses';
import { Button, EmptyState, Hero, QueryView, Skeleton, Text } from '../../components/ui';
import { useTournaments } from '../../hooks/tournaments/queries';
import { useAction, useGroupWrite } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { deleteTournament } from '../../services/api/tournaments';
import { confirm } from '../../store/overlay';

function DeleteButton({ tournament, onDeleted }) {
  const write = useGroupWrite(deleteTournament);
  const remove = useAction('Couldn’t delete the tournament', () =>
    write(tournament.id).then(onDeleted),
  );
  const question = {
    title: `Delete ${tournament.name}?`,
    message: 'Its teams and draw are deleted for good.',
    confirmLabel: 'Delete tournament',
    destructive: true,
  };
  return (
    <Button
      kind="dangerLink"
      label="Delete tournament"
      isBusy={remove.isBusy}
      onPress={async () => (await confirm(question)) && remove.run()}
    />
  );
}

function Overview({ tournament, onDeleted }) {
  const { isAdmin } = useGroup();
  const { teamName } = useRoster();
  const { name, status, teams, championIndex, matches } = tournament;
  return (
    <>
      <Hero eyebrow={`${TOURNAMENT_STATUSES[status].label} · ${teams.length} teams`} title={name}>
        {status === 'finished' && (
          <Text kind="heading" tone="ball">
            Champions: {teamName(teams[championIndex])}
          </Text>
        )}
      </Hero>
      {status === 'draft' ? (
        <DraftEntries tournament={tournament} />
      ) : (
        <Bracket tournament={tournament} />
      )}
      {isAdmin && !matches.some((slot) => slot.matchId) && (
        <DeleteButton tournament={tournament} onDeleted={onDeleted} />
      )}
    </>
  );
}

export function BracketScreen({ navigation, route }) {
  const query = useTournaments();
  const tournament = query.data?.find(({ id }) => id === route.params.tournamentId);
  const showAll = () =>
    navigation.popTo('Home', { screen: 'Standings', params: { view: 'tournaments' } });

  const absent = query.isFetching ? (
    <Skeleton />
  ) : (
    <EmptyState
      title="No such tournament"
      text="It may have been deleted, or belong to another of your groups."
    >
      <Button label="See all tournaments" onPress={showAll} />
    </EmptyState>
  );

  return (
    <Page title="Tournament">
      <QueryView query={query}>
        {() => (tournament ? <Overview tournament={tournament} onDeleted={showAll} /> : absent)}
      </QueryView>
    </Page>
  );
}
