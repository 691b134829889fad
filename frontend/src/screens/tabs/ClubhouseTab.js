import { useDeferredValue } from 'react';
import { TodaysCourts } from '../../components/attendance/TodaysCourts';
import { Claims } from '../../components/claims/Claims';
import { FirstSteps } from '../../components/clubhouse/FirstSteps';
import { Greeting } from '../../components/clubhouse/Greeting';
import { LatestDay } from '../../components/days/LatestDay';
import { Page } from '../../components/layout/Page';
import { HeldNotice } from '../../components/matches/HeldNotice';
import { ResultCard } from '../../components/matches/ResultCard';
import { NoSeasonNotice } from '../../components/seasons/NoSeasonNotice';
import { DeviceNotices } from '../../components/settings/DeviceNotices';
import { WINS_AND_LOSSES } from '../../components/standings/columns';
import { StandingsTable } from '../../components/standings/StandingsTable';
import { RunningTournaments } from '../../components/tournaments/RunningTournaments';
import { QueryView, Section } from '../../components/ui';
import { useCurrentStandings } from '../../hooks/stats/queries';
import { useMatchList } from '../../hooks/matches/queries';
import { useGroup } from '../../hooks/useGroup';

const RECENT_RESULTS = 3;
const TOP_PLAYERS = 5;

export function ClubhouseTab({ navigation }) {
  const { season, rows } = useCurrentStandings(useGroup().id);
  const { query, matches } = useMatchList();
  const isNewGroup = query.data && matches.length === 0;
  // The first paint does not wait for what is below the fold.
  const isPainted = useDeferredValue(true, false);
  const seeAll = (tab) => ({
    label: 'All',
    accessibilityLabel: `All ${tab.toLowerCase()}`,
    onPress: () => navigation.navigate(tab),
  });

  return (
    <Page>
      <Greeting season={season} rows={rows} />
      <HeldNotice />
      <Claims />
      <DeviceNotices />
      <NoSeasonNotice />
      {isNewGroup && <FirstSteps />}
      <RunningTournaments />
      <TodaysCourts />
      <LatestDay />
      {!isNewGroup && (
        <Section title="Recent results" action={seeAll('Matches')}>
          {matches.length === 0 && <QueryView query={query} blocks={2} />}
          {matches.slice(0, isPainted ? RECENT_RESULTS : 1).map((match) => (
            <ResultCard key={match.id} match={match} />
          ))}
        </Section>
      )}
      {isPainted && rows?.length > 0 && (
        <Section title="Top five" action={seeAll('Standings')}>
          <StandingsTable rows={rows.slice(0, TOP_PLAYERS)} columns={WINS_AND_LOSSES} />
        </Section>
      )}
    </Page>
  );
}
