import { useRoster } from '../../hooks/useGroup';
import { useMinute } from '../../hooks/useToday';
import { agoText } from '../../utils/dayText';
import { countText } from '../../utils/numberText';
import { PlayerList } from '../players/PlayerList';
import { Icon, Pill, Section } from '../ui';
import { useAddGuest } from '../../hooks/players/useAddGuest';
import { usePlayerMenu } from '../../hooks/players/usePlayerMenu';

const NEWCOMER_MS = 24 * 3_600_000;

function Standing({ player }) {
  if (player.guest) return <Pill label="Guest" />;
  return player.active && player.role === 'admin' && <Pill tone="gain" label="Admin" />;
}

const arrivalText = ({ active, guest, joinedAt }, now) =>
  active && !guest && now - new Date(joinedAt) < NEWCOMER_MS
    ? `Joined ${agoText(joinedAt, now)}`
    : undefined;

/** The group's players. `newestFirst` suits watching people arrive, and leaves out those who left. */
export function MemberList({ newestFirst }) {
  const { players } = useRoster();
  const now = useMinute();
  const addGuest = useAddGuest();
  const active = players.filter((player) => player.active);
  const former = newestFirst ? [] : players.filter((player) => !player.active);
  if (newestFirst) active.sort((a, b) => b.joinedAt.localeCompare(a.joinedAt));

  const rows = {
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
        action={{ label: 'Add guest', icon: 'addPerson', onPress: addGuest }}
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
