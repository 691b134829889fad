import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useAttendance,
  useChangeAttendance,
  useConnectAttendance,
} from '../../hooks/attendance/queries';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { Page } from '../layout/Page';
import { PlayerList } from '../players/PlayerList';
import { useAddGuest } from '../players/useAddGuest';
import { Button, Card, Icon, ListItem, QueryView, Section } from '../ui';
import { DisconnectButton } from './DisconnectButton';

function Offer() {
  const connect = useAction('Couldn’t connect the list', useConnectAttendance());
  return (
    <Card list>
      <ListItem
        icon="ticked"
        title="Tick list"
        detail="An admin ticks who is coming on the day"
        disabled={connect.isBusy}
        onPress={() => connect.run({ type: 'list' })}
      />
    </Card>
  );
}

function Connected() {
  const navigation = useNavigation();
  const date = useToday();
  const query = useAttendance(date);
  const { players: everyone, offeredId } = useRoster();
  const wasComing = (id) => Boolean(query.data?.attendees.includes(id));
  // A guest whom a member has claimed is that member, and is listed only to be taken off.
  const players = everyone.filter(
    ({ id, active }) => active && (offeredId(id) === id || wasComing(id)),
  );

  // Only this admin's changes are held and sent, so another's ticks come through and survive.
  const [taps, setTaps] = useState({});
  const tick = (id, isTicked) =>
    setTaps(({ [id]: _earlier, ...others }) =>
      isTicked === wasComing(id) ? others : { ...others, [id]: isTicked },
    );
  const addGuest = useAddGuest(({ id }) => tick(offeredId(id), true));

  const isComing = (id) => taps[id] ?? wasComing(id);
  const attendees = players.map(({ id }) => id).filter(isComing);
  const changed = Object.keys(taps).filter((id) => taps[id] !== wasComing(id));

  const change = useChangeAttendance();
  const save = useAction('Couldn’t save the list', async () => {
    await change({ date, add: changed.filter(isComing), remove: changed.filter(wasComing) });
    if (navigation.isFocused()) navigation.goBack();
  });
  useDiscardGuard({ isDirty: changed.length > 0, isBusy: save.isBusy });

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
