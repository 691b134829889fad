import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAttendance } from '../../hooks/attendance/queries';
import { useAction, useGroupWrite } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { connectAttendance, putAttendance } from '../../services/api/attendance';
import { cacheGroup } from '../../cache/groups';
import { byLabel } from '../../utils/roster';
import { useAddGuest } from '../../hooks/players/useAddGuest';
import { Page } from '../layout/Page';
import { PlayerList } from '../players/PlayerList';
import { Button, Card, Icon, ListItem, QueryView, Section } from '../ui';
import { DisconnectButton } from './DisconnectButton';

function Offer() {
  const groupId = useGroup().id;
  const connect = useAction('Couldn’t connect the list', async () =>
    cacheGroup(await connectAttendance(groupId, { type: 'list' })),
  );
  return (
    <Card list>
      <ListItem
        icon="ticked"
        title="Tick list"
        detail="An admin ticks who is coming on the day"
        disabled={connect.isBusy}
        onPress={connect.run}
      />
    </Card>
  );
}

function Connected() {
  const navigation = useNavigation();
  const date = useToday();
  const query = useAttendance(date);
  const players = useRoster()
    .players.filter(({ active }) => active)
    .sort(byLabel);
  // Only this admin's taps are held, so another's ticks still come through meanwhile.
  const [taps, setTaps] = useState({});
  const tick = (id, isTicked) => setTaps((before) => ({ ...before, [id]: isTicked }));
  const addGuest = useAddGuest(({ id }) => tick(id, true));

  const wasComing = (id) => Boolean(query.data?.attendees.includes(id));
  const isComing = (id) => taps[id] ?? wasComing(id);
  const attendees = players.map(({ id }) => id).filter(isComing);

  const write = useGroupWrite(putAttendance);
  const save = useAction('Couldn’t save the list', async () => {
    await write({ date, attendees });
    if (navigation.isFocused()) navigation.goBack();
  });
  const isDirty = players.some(({ id }) => isComing(id) !== wasComing(id));
  useDiscardGuard({ isDirty, isBusy: save.isBusy });

  return (
    <Page
      title="Attendance"
      footer={query.data && <Button label="Save list" isBusy={save.isBusy} onPress={save.run} />}
    >
      <QueryView query={query}>
        {() => (
          <Section
            title={`${attendees.length} coming today`}
            action={{ label: 'Add a guest', onPress: addGuest }}
          >
            <PlayerList
              players={players}
              detail={({ id }) => (isComing(id) ? 'Coming' : 'Not coming')}
              trailing={({ id }) => (
                <Icon name={isComing(id) ? 'ticked' : 'unticked'} size={22} tone="action" />
              )}
              onPick={({ id }) => tick(id, !isComing(id))}
            />
          </Section>
        )}
      </QueryView>
      <DisconnectButton />
    </Page>
  );
}

export const listSource = { Offer, Connected };
