import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import {
  askToReadCalendar,
  HAS_CALENDAR,
  listSeries,
  mayReadCalendar,
} from '../../services/device/calendar';
import { onForeground } from '../../services/device/lifecycle';
import {
  CALENDAR_DAYS,
  connectCalendar,
  uploadCalendars,
  useCalendarLink,
} from '../../store/calendarLinks';
import { showToast, showActionSheet } from '../../store/overlay';
import { dayText } from '../../utils/dayText';
import { userError } from '../../utils/errors';
import { Page } from '../layout/Page';
import { Button, Card, Hero, ListItem, Text } from '../ui';
import { CalendarDenied } from './CalendarDenied';
import { CalendarProblem } from './CalendarProblem';
import { DisconnectButton } from './DisconnectButton';

const SEARCH_DAYS = 35;
const NO_SERIES =
  'This phone’s calendar has no repeating event in the next five weeks. Add one and invite your players, or use the tick list.';

function PhoneOffer() {
  const groupId = useGroup().id;
  const today = useToday();
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => onForeground(async () => (await mayReadCalendar()) && setIsDenied(false)), []);

  const connect = useAction('Couldn’t send the calendar', (series) =>
    connectCalendar(groupId, series),
  );
  const choose = useAction('Couldn’t connect a calendar', async () => {
    const isAllowed = await askToReadCalendar();
    setIsDenied(!isAllowed);
    if (!isAllowed) return;
    const found = await listSeries(today, SEARCH_DAYS);
    if (found.length === 0) throw userError(NO_SERIES);
    showActionSheet(
      'Your group’s event',
      found.map((series) => ({
        title: series.title,
        detail: `Next: ${dayText(series.nextDay, today)}`,
        onPress: () => connect.run(series),
      })),
    );
  });

  return (
    <>
      <Card list>
        <ListItem
          icon="calendar"
          title="Calendar event"
          detail="This phone reads who is invited to a repeating event"
          disabled={choose.isBusy || connect.isBusy}
          onPress={choose.run}
        />
      </Card>
      {isDenied && <CalendarDenied />}
    </>
  );
}

const UnavailableOffer = () => (
  <Card list>
    <ListItem
      icon="calendar"
      tone="muted"
      title="Calendar event"
      detail="Needs the phone app itself. A browser or Expo Go can’t read calendars."
    />
  </Card>
);

function UpdateButton() {
  const update = useAction('Couldn’t send the calendar', async () => {
    await uploadCalendars();
    showToast('Calendar checked.');
  });
  return (
    <Button
      kind="secondary"
      icon="renew"
      label="Update now"
      isBusy={update.isBusy}
      onPress={update.run}
    />
  );
}

function Connected() {
  const group = useGroup();
  const link = useCalendarLink(group);
  const owner = useRoster().get(group.attendanceSource.connectedBy).label;
  return (
    <Page title="Attendance">
      <Hero eyebrow="Calendar event" title={link?.series.title ?? `On ${owner}’s phone`}>
        <Text kind="small" tone="heroMuted">
          {link ? 'This' : 'That'} phone sends the next {CALENDAR_DAYS} days each time the app is
          opened on it. Members count if they are invited at their sign-in address and haven’t
          declined.
        </Text>
      </Hero>
      <CalendarProblem link={link} />
      {link && link.problem !== 'denied' && <UpdateButton />}
      <DisconnectButton />
    </Page>
  );
}

export const calendarSource = { Offer: HAS_CALENDAR ? PhoneOffer : UnavailableOffer, Connected };
