import { useNavigation } from '@react-navigation/native';
import { useMatchups } from '../../hooks/attendance/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMinute, useToday } from '../../hooks/useToday';
import { useCalendarLink } from '../../store/calendarLinks';
import { agoText } from '../../utils/dayText';
import { countText } from '../../utils/numberText';
import { Button, Card, QueryView, Row, Text } from '../ui';
import { CalendarDenied } from './CalendarDenied';
import { CourtCard } from './CourtCard';

function Courts({ matchups: { courts, sittingOut }, limit }) {
  const roster = useRoster();
  const names = sittingOut.map((id) => roster.get(id).label).join(', ');
  if (courts.length === 0) {
    return (
      <Card>
        <Text>Fewer than four are coming today</Text>
        <Text kind="small" tone="muted">
          {names ? `So far: ${names}` : 'Nobody is on the list.'}
        </Text>
      </Card>
    );
  }
  return (
    <>
      {courts.slice(0, limit).map((court, index) => (
        <CourtCard key={index} court={court} number={index + 1} />
      ))}
      {courts.length > limit && (
        <Text kind="small">And {countText(courts.length - limit, 'more court')}, under All</Text>
      )}
      {sittingOut.length > 0 && <Text kind="small">Sitting out: {names}</Text>}
    </>
  );
}

function ListAge({ updatedAt }) {
  const navigation = useNavigation();
  const { isAdmin, attendanceSource } = useGroup();
  const now = useMinute();
  return (
    <Row spread wrap>
      <Text kind="small" tone="muted">
        {updatedAt ? `List updated ${agoText(updatedAt, now)}` : 'No list for today'}
      </Text>
      {isAdmin && (
        <Button
          kind="link"
          label={attendanceSource.type === 'list' ? 'Tick who’s coming' : 'Attendance'}
          onPress={() => navigation.navigate('Attendance')}
        />
      )}
    </Row>
  );
}

/** Today's courts for a group with a source, or the first `limit` of them. */
export function SuggestedCourts({ limit = Infinity }) {
  const query = useMatchups(useToday());
  if (useCalendarLink(useGroup())?.problem === 'denied') return <CalendarDenied />;
  return (
    <QueryView query={query} blocks={1}>
      {(matchups) => (
        <>
          <Courts matchups={matchups} limit={limit} />
          <ListAge updatedAt={matchups.updatedAt} />
        </>
      )}
    </QueryView>
  );
}
