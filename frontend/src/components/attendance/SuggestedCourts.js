import { useNavigation } from '@react-navigation/native';
import { useMatchups } from '../../hooks/attendance/queries';
import { useMatchList } from '../../hooks/matches/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMinute, useToday } from '../../hooks/useToday';
import { useCalendarLink } from '../../store/calendarLinks';
import { agoText } from '../../utils/dayText';
import { countText } from '../../utils/numberText';
import { Button, Card, QueryView, Row, Text } from '../ui';
import { CalendarDenied } from './CalendarDenied';
import { CourtCard } from './CourtCard';
import { RoundButtons } from './RoundButtons';

const useNames = (ids) => {
  const roster = useRoster();
  return ids.map((id) => roster.get(id).label).join(', ');
};

function TooFew({ ids }) {
  const names = useNames(ids);
  return (
    <Card>
      <Text>Fewer than four are coming today</Text>
      <Text kind="small" tone="muted">
        {names ? `So far: ${names}` : 'Nobody is on the list.'}
      </Text>
    </Card>
  );
}

function Round({ date, matchups: { round = 1, courts, sittingOut }, limit }) {
  const names = useNames(sittingOut);
  const pending = useMatchList().matches.filter(
    ({ pendingState, courtId }) => pendingState && courtId,
  );
  const matches = courts.map(
    ({ id, match }) => match ?? pending.find(({ courtId }) => courtId === id),
  );
  const playedCount = matches.filter(Boolean).length;
  return (
    <>
      <Row spread wrap>
        <Text strong>Round {round}</Text>
        {playedCount > 0 && (
          <Text kind="small" tone="muted">
            {playedCount} of {countText(courts.length, 'court')} played
          </Text>
        )}
      </Row>
      {courts.slice(0, limit).map((court, index) => (
        <CourtCard key={index} court={court} match={matches[index]} number={index + 1} />
      ))}
      {courts.length > limit && (
        <Text kind="small">And {countText(courts.length - limit, 'more court')}, under All</Text>
      )}
      {courts.length === 0 && <TooFew ids={sittingOut} />}
      {courts.length > 0 && names !== '' && <Text kind="small">Sitting out: {names}</Text>}
      <RoundButtons date={date} round={round} isDue={playedCount === courts.length} />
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

/** Today's round for a group with a source, with its first `limit` courts. */
export function SuggestedCourts({ limit = Infinity }) {
  const date = useToday();
  const query = useMatchups(date);
  if (useCalendarLink(useGroup())?.problem === 'denied') return <CalendarDenied />;
  return (
    <QueryView query={query} blocks={1}>
      {(matchups) => (
        <>
          {matchups.courts.length > 0 || matchups.round > 1 ? (
            <Round date={date} matchups={matchups} limit={limit} />
          ) : (
            <TooFew ids={matchups.sittingOut} />
          )}
          <ListAge updatedAt={matchups.updatedAt} />
        </>
      )}
    </QueryView>
  );
}
