import { useRoster } from '../../hooks/useGroup';
import { breakdownText } from '../../utils/figureText';
import { matchesText, recordText } from '../../utils/numberText';
import { Card, EmptyState, ListItem, Section, Text } from '../ui';
import { PlayerList } from './PlayerList';
import { RatingChart } from './RatingChart';
import { RecentForm } from './RecentForm';

function Totals({ matchCount, stats }) {
  const lines = [
    { title: 'Matches', detail: breakdownText({ ...stats, matchCount }), value: matchCount },
    { title: 'Sets won–lost', value: recordText({ won: stats.setsWon, lost: stats.setsLost }) },
    { title: 'Games won–lost', value: recordText({ won: stats.gamesWon, lost: stats.gamesLost }) },
  ];
  return (
    <Section title="Totals">
      <Card list>
        {lines.map(({ value, ...line }) => (
          <ListItem key={line.title} {...line}>
            <Text strong style={UNBROKEN}>
              {value}
            </Text>
          </ListItem>
        ))}
      </Card>
      <Text kind="small" tone="muted">
        Sets, games, partners and opponents count completed sets only.
      </Text>
    </Section>
  );
}

const UNBROKEN = { flexShrink: 0 };

function Company({ title, records, onPick }) {
  const roster = useRoster();
  return (
    <Section title={title}>
      <PlayerList
        keepOrder
        players={records.map((record) => ({ ...roster.get(record.playerId), record }))}
        detail={({ record }) => breakdownText(record)}
        onPick={({ id }) => onPick(id)}
      />
    </Section>
  );
}

/** `onCompare(playerId, as)` is for a tap on one of the player's partners or opponents. */
export function ProfileFigures({ profile, onCompare }) {
  const { matchCount, stats, history, form, partners, opponents } = profile;
  if (stats.played === 0) {
    const soFar = matchCount > 0 ? `${matchesText(matchCount)} so far, unfinished. ` : '';
    return (
      <EmptyState
        title="No results yet"
        text={`${soFar}Figures appear after the first completed set.`}
      />
    );
  }
  return (
    <>
      {history.length > 0 && (
        <Section title="Rating history">
          <RatingChart history={history} />
        </Section>
      )}
      <Section title="Recent form">
        <RecentForm form={form} />
      </Section>
      <Totals matchCount={matchCount} stats={stats} />
      <Company title="Partners" records={partners} onPick={(id) => onCompare(id, 'partners')} />
      {opponents && (
        <Company
          title="Opponents"
          records={opponents}
          onPick={(id) => onCompare(id, 'opponents')}
        />
      )}
    </>
  );
}
