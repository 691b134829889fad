import { seasonToShow } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { ALL_TIME } from '../../components/standings/pickSeason';
import { RatingsList } from '../../components/standings/RatingsList';
import { SeasonStandings } from '../../components/standings/SeasonStandings';
import { TournamentList } from '../../components/tournaments/TournamentList';
import { QueryView, Segmented } from '../../components/ui';
import { useSeasons } from '../../hooks/seasons/queries';
import { useToday } from '../../hooks/useToday';

function SeasonView({ navigation, route }) {
  const today = useToday();
  const seasonId = route.params?.seasonId;
  // A link may name a season that has since been deleted.
  const chosenOf = (seasons) =>
    seasonId === ALL_TIME
      ? null
      : (seasons.find(({ id }) => id === seasonId) ?? seasonToShow(seasons, today));
  return (
    <QueryView query={useSeasons()}>
      {(seasons) => (
        <SeasonStandings
          seasons={seasons}
          season={chosenOf(seasons)}
          onPick={(id) => navigation.setParams({ seasonId: id ?? ALL_TIME })}
        />
      )}
    </QueryView>
  );
}

const VIEWS = [
  { value: 'season', label: 'Season', Body: SeasonView },
  { value: 'ratings', label: 'Ratings', Body: RatingsList },
  { value: 'tournaments', label: 'Tournaments', Body: TournamentList },
];

export function StandingsTab({ navigation, route }) {
  const { value, Body } = VIEWS.find((view) => view.value === route.params?.view) ?? VIEWS[0];
  return (
    <Page>
      <Segmented
        label="Show"
        options={VIEWS}
        value={value}
        onChange={(view) => navigation.setParams({ view })}
      />
      <Body navigation={navigation} route={route} />
    </Page>
  );
}
