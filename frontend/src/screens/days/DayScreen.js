import { isDay } from '@doubles/rules';
import { DaySummary } from '../../components/days/DaySummary';
import { Page } from '../../components/layout/Page';
import { ResultCard } from '../../components/matches/ResultCard';
import { resultList } from '../../components/matches/resultList';
import { DayShare } from '../../components/share/DayShare';
import { shareAction } from '../../components/share/ShareButtons';
import { Button, EmptyState, Notice, QueryView, Text } from '../../components/ui';
import { useDay } from '../../hooks/stats/queries';
import { fullDayText } from '../../utils/dayText';
import { pendingText } from '../../utils/figureText';

const TITLE = 'The day';

const Nothing = ({ title, onShowAll }) => (
  <EmptyState title={title} text="Every day of play is listed under Matches.">
    <Button kind="secondary" label="See all matches" onPress={onShowAll} />
  </EmptyState>
);

function DayPage({ date, onShowAll }) {
  const { query, pending } = useDay(date);
  const day = query.data;
  const matches = [...(day?.matches ?? []), ...pending];
  const share =
    day?.matchCount > 0 && shareAction('the day', <DayShare day={day} pending={pending} />);

  return (
    <Page
      title={TITLE}
      footer={share && <Button {...share} label={share.accessibilityLabel} />}
      list={resultList({ matches, draw: (match) => <ResultCard match={match} withoutDay /> })}
    >
      <Notice text={pendingText(pending)} icon="pending" />
      <QueryView query={query}>
        {() =>
          day.matchCount > 0 ? (
            <DaySummary day={day} />
          ) : (
            pending.length === 0 && (
              <Nothing title={`No matches on ${fullDayText(date)}`} onShowAll={onShowAll} />
            )
          )
        }
      </QueryView>
      {matches.length > 0 && (
        <Text kind="heading" heading>
          Results
        </Text>
      )}
      {day?.matchCount > day?.matches.length && (
        <Notice
          text={`These are the first ${day.matches.length} of ${day.matchCount}. The figures above count them all.`}
          action={{ label: 'See all matches', onPress: onShowAll }}
        />
      )}
    </Page>
  );
}

export function DayScreen({ navigation, route }) {
  const { date } = route.params;
  const showAll = () => navigation.popTo('Home', { screen: 'Matches' });
  if (isDay(date)) return <DayPage date={date} onShowAll={showAll} />;
  return (
    <Page title={TITLE}>
      <Nothing title="That isn’t a date" onShowAll={showAll} />
    </Page>
  );
}
