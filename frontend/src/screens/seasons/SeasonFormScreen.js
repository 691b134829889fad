import { Page } from '../../components/layout/Page';
import { EditSeasonForm } from '../../components/seasons/EditSeasonForm';
import { NewSeasonForm } from '../../components/seasons/NewSeasonForm';
import { Button, EmptyState, QueryView } from '../../components/ui';
import { useSeasons } from '../../hooks/seasons/queries';

export function SeasonFormScreen({ navigation, route }) {
  const { seasonId } = route.params;
  const query = useSeasons();
  const season = query.data?.find(({ id }) => id === seasonId);
  if (season) return <EditSeasonForm key={season.id} season={season} />;
  if (query.data && seasonId === 'new') return <NewSeasonForm seasons={query.data} />;

  return (
    <Page title="Season">
      <QueryView query={query}>
        {() => (
          <EmptyState title="No such season" text="It may belong to another of your groups.">
            <Button label="See all seasons" onPress={() => navigation.popTo('Seasons')} />
          </EmptyState>
        )}
      </QueryView>
    </Page>
  );
}
