import { useNavigation } from '@react-navigation/native';
import { useMatchups } from '../../hooks/attendance/queries';
import { useGroup } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { useCalendarLink } from '../../store/calendarLinks';
import { Card, ListItem, Section } from '../ui';
import { CalendarProblem } from './CalendarProblem';
import { ConnectPrompt } from './ConnectPrompt';
import { SuggestedCourts } from './SuggestedCourts';

const COURTS_SHOWN = 3;

const NO_LIST = {
  list: { icon: 'ticked', title: 'Tick who’s coming', detail: 'For today’s courts' },
  calendar: { icon: 'calendar', title: 'No courts today', detail: 'From the calendar event' },
};
const NOT_LOADED = { icon: 'offline', title: 'Today’s courts', detail: 'Couldn’t be loaded' };

const OneLine = (item) => (
  <Card list>
    <ListItem {...item} />
  </Card>
);

// Between club days this gives way to the latest results: one line for an admin, and else nothing.
function Courts({ open }) {
  const { isAdmin, attendanceSource } = useGroup();
  const { data, isError } = useMatchups(useToday());
  if (!data) return isError && <OneLine {...NOT_LOADED} onPress={open('Matchups')} />;
  if (data.courts.length === 0 && data.sittingOut.length === 0) {
    return isAdmin && <OneLine {...NO_LIST[attendanceSource.type]} onPress={open('Attendance')} />;
  }
  return (
    <Section
      title="Today’s courts"
      action={{ label: 'All', accessibilityLabel: 'All matchups', onPress: open('Matchups') }}
    >
      <SuggestedCourts limit={COURTS_SHOWN} />
    </Section>
  );
}

export function TodaysCourts() {
  const navigation = useNavigation();
  const group = useGroup();
  const link = useCalendarLink(group);
  if (!group.attendanceSource) return group.isAdmin && <ConnectPrompt />;

  const open = (screen) => () => navigation.navigate(screen);
  return (
    <>
      <CalendarProblem link={link} action={{ label: 'Attendance', onPress: open('Attendance') }} />
      {link?.problem !== 'denied' && <Courts open={open} />}
    </>
  );
}
