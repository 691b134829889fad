import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { useMinute } from '../../hooks/useToday';
import { agoText } from '../../utils/dayText';
import { countText } from '../../utils/numberText';
import { byLabel } from '../../utils/roster';
import { PlayerList } from '../players/PlayerList';
import { usePlayerMenu } from '../players/usePlayerMenu';
import { Icon, Pill, Section } from '../ui';

const NEWCOMER_MS = 24 * 3_600_000;

function Standing({ player }) {
  if (player.guest) return <Pill label="Guest" />;
  return player.active && player.role === 'admin' && <Pill tone="gain" label="Admin" />;
}

// A list that the last release left on the device has no `activeSince`.
const arrivalOf = ({ guest, activeSince, joinedAt }) => (guest ? '' : (activeSince ?? joinedAt));

const byArrival = (a, b) => arrivalOf(b).localeCompare(arrivalOf(a)) || byLabel(a, b);

const arrivalText = (player, now) =>
  !player.guest && now - new Date(arrivalOf(player)) < NEWCOMER_MS
    ? `Joined ${agoText(arrivalOf(player), now)}`
    : undefined;

/** The group's players. `newestFirst` suits watching people arrive, and leaves out those who left. */
export function MemberList({ newestFirst }) {
  const { players } = useRoster();
  const now = useMinute();
  const navigation = useNavigation();
  const active = players.filter((player) => player.active);
  const former = newestFirst ? [] : players.filter((player) => !player.active);
  if (newestFirst) active.sort(byArrival);

  const rows = {
    keepOrder: newestFirst,
    onPick: usePlayerMenu(),
    detail: newestFirst ? (player) => arrivalText(player, now) : undefined,
    trailing: (player) => (
      <>
        <Standing player={player} />
        <Icon name="forward" tone="muted" />
      </>
    ),
  };

  return (
    <>
      <Section
        title={countText(active.length, 'player')}
        action={{
          label: 'Add guests',
          icon: 'addPerson',
          onPress: () => navigation.navigate('AddGuests'),
        }}
      >
        <PlayerList players={active} {...rows} />
      </Section>
      {former.length > 0 && (
        <Section title="No longer playing">
          <PlayerList players={former} {...rows} />
        </Section>
      )}
    </>
  );
}
