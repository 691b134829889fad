import { Page } from '../../components/layout/Page';
import { RatingsList } from '../../components/standings/RatingsList';
import { SeasonStandings } from '../../components/standings/SeasonStandings';
import { TournamentList } from '../../components/tournaments/TournamentList';
import { Loaded, Segmented } from '../../components/ui';
import { useSeasons } from '../../hooks/queries/useGroupData';

const SeasonView = () => (
  <Loaded query={useSeasons()}>{(seasons) => <SeasonStandings seasons={seasons} />}</Loaded>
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
