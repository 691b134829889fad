import { useRoster } from '../../hooks/useGroup';
import { toggleEntrant } from '../../utils/pairing';
import { useAddGuest } from '../players/useAddGuest';
import { PlayerList } from '../players/PlayerList';
import { Icon, Section, Text } from '../ui';

/** Pairs players in the order in which they are tapped. Rows stay put, so a thumb can run down them. */
export function PairPicker({ teams, onChange }) {
  const roster = useRoster();
  const entered = teams.flat();
  const addGuest = useAddGuest(
    ({ id }) => entered.includes(id) || onChange(toggleEntrant(teams, id)),
  );
  // Someone who leaves the group meanwhile stays listed until they are taken out.
  const players = roster.players.filter(({ id, active }) => active || entered.includes(id));

  function placeOf({ id, active }) {
    const index = teams.findIndex((team) => team.includes(id));
    if (index < 0) return 'Not entered';
    if (!active) return `Team ${index + 1}, no longer in the group`;
    const partnerId = teams[index].find((other) => other !== id);
    return `Team ${index + 1}, ${partnerId ? `with ${roster.get(partnerId).label}` : 'needs a partner'}`;
  }

  return (
    <Section title="Teams" action={{ label: 'Add a guest', onPress: addGuest }}>
      <Text kind="small" tone="muted">
        Tap a player, then their partner. Tap again to take someone out.
      </Text>
      <PlayerList
        players={players}
        detail={placeOf}
        trailing={({ id }) => (
          <Icon name={entered.includes(id) ? 'ticked' : 'unticked'} size={22} tone="action" />
        )}
        onPick={({ id }) => onChange(toggleEntrant(teams, id))}
      />
    </Section>
  );
}
