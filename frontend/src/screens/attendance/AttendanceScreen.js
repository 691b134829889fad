import { calendarSource } from '../../components/attendance/calendarSource';
import { listSource } from '../../components/attendance/listSource';
import { Page } from '../../components/layout/Page';
import { Text } from '../../components/ui';
import { useGroup } from '../../hooks/useGroup';

/**
 * A source has an `Offer` that connects it, and a `Connected` page. Each leaves the server a list
 * for the day, so the matchups are the same whichever a group uses.
 */
const SOURCES = { list: listSource, calendar: calendarSource };

export function AttendanceScreen() {
  const source = SOURCES[useGroup().attendanceSource?.type];
  if (source) return <source.Connected />;

  return (
    <Page title="Attendance">
      <Text tone="muted">
        Choose where the list of who’s coming is kept. The Clubhouse then suggests even courts for
        the day.
      </Text>
      {Object.entries(SOURCES).map(([type, { Offer }]) => (
        <Offer key={type} />
      ))}
    </Page>
  );
}
