import { Page } from '../../components/layout/Page';
import { RatingsList } from '../../components/standings/RatingsList';
import { SeasonStandings } from '../../components/standings/SeasonStandings';
import { TournamentList } from '../../components/tournaments/TournamentList';
import { QueryView, Segmented } from '../../components/ui';
import { useSeasons } from '../../hooks/seasons/queries';

const SeasonView = () => (
  <QueryView query={useSeasons()}>{(seasons) => <SeasonStandings seasons={seasons} />}</QueryView>
);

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
      <Body />
    </Page>
  );
}
