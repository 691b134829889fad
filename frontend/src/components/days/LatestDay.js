import { signedText } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDay, useLatestDate } from '../../hooks/stats/queries';
import { useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { useMe } from '../../store/account';
import { SPACE } from '../../styles/tokens';
import { dayText } from '../../utils/dayText';
import { breakdownText, climberOf, dayCountsText } from '../../utils/figureText';
import { changeTone } from '../../utils/numberText';
import { DayShare } from '../share/DayShare';
import { shareAction } from '../share/ShareButtons';
import { Artwork, Card, Icon, QueryView, Row, Section, Stack, Text } from '../ui';

function DayCard({ day, when }) {
  const navigation = useNavigation();
  const myId = useMe().id;
  const mine = day.players.find(({ playerId }) => playerId === myId);
  const climber = climberOf(day, useRoster());
  const lines = [
    mine ? `You: ${breakdownText(mine).toLowerCase()}` : 'You didn’t play',
    climber && `${climber.title}: ${climber.names}, ${climber.change}`,
  ].filter(Boolean);
  const label = [
    when,
    dayCountsText(day),
    mine && `Your rating ${signedText(mine.change)}`,
    ...lines,
  ];

  return (
    <Card
      flush
      label={label.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Day', { date: day.date })}
    >
      <Artwork name="day" />
      <Stack gap="sm" style={styles.words}>
        <Row>
          <Stack gap="none" grow>
            <Text kind="title">{when}</Text>
            <Text kind="small" tone="muted">
              {dayCountsText(day)}
            </Text>
          </Stack>
          {mine && (
            <Stack gap="none" style={styles.change}>
              <Text kind="title" tone={changeTone(mine.change)}>
                {signedText(mine.change)}
              </Text>
              <Text kind="small" tone="muted">
                Your rating
              </Text>
            </Stack>
          )}
        </Row>
        <Row>
          <Text kind="small" grow>
            {lines.join('\n')}
          </Text>
          <Icon name="forward" tone="muted" />
        </Row>
      </Stack>
    </Card>
  );
}

function DaySection({ date }) {
  const today = useToday();
  const { query, pending } = useDay(date);
  const share =
    query.data && shareAction('the day', <DayShare day={query.data} pending={pending} />);
  return (
    <Section title="Latest day" action={share}>
      <QueryView query={query} blocks={1}>
        {(day) => <DayCard day={day} when={dayText(date, today)} />}
      </QueryView>
    </Section>
  );
}

/** The last day that anyone played, and what it did to one's own rating. */
export function LatestDay() {
  const date = useLatestDate();
  return date ? <DaySection date={date} /> : null;
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  change: { alignItems: 'flex-end' },
});
