import { scoreText } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { confirmDiscard } from '../../components/matches/confirmDiscard';
import { HeldGuest } from '../../components/matches/HeldGuest';
import { Button, Card, EmptyState, ListItem } from '../../components/ui';
import { useGroups } from '../../hooks/groups/queries';
import { useUndeliveredItems } from '../../hooks/matches/usePending';
import { useQuietAboutHeld } from '../../hooks/matches/useQuietAboutHeld';
import { chooseGroup } from '../../store/activeGroup';
import { fullDayText } from '../../utils/dayText';

const TITLES = {
  match: ({ playedOn, sets }) => `${fullDayText(playedOn)}: ${scoreText(sets)}`,
  guest: ({ displayName }) => `New guest: ${displayName}`,
  exerciseLog: () => 'A finished exercise',
};

function PendingLine({ item, group, onOpen }) {
  const title = TITLES[item.kind](item.entry);
  if (item.discarded) {
    return <ListItem title={title} detail="Discarded. Waiting to tell the server." />;
  }

  const isStranded = item.groupId && !group;
  const status = item.refusal?.message ?? item.postponed ?? 'Pending';
  const detail = isStranded
    ? 'For a group that you are no longer in. Rejoin it to send this.'
    : [group?.name, status].filter(Boolean).join(' · ');
  if (group && item.kind === 'match') {
    return <ListItem title={title} detail={detail} onPress={onOpen} />;
  }
  return (
    <ListItem title={title} detail={detail}>
      {(isStranded || item.refusal) && (
        <Button kind="dangerLink" label="Discard" onPress={() => confirmDiscard(item)} />
      )}
    </ListItem>
  );
}

/** What is pending in all groups, including any that the player is no longer in. */
export function PendingMatchesScreen({ navigation }) {
  const groups = useGroups().data ?? [];
  const items = useUndeliveredItems();
  const groupOf = ({ groupId }) => groups.find(({ id }) => id === groupId);
  const heldGuest = items.find((item) => item.kind === 'guest' && item.refusal && groupOf(item));
  useQuietAboutHeld(true);

  function open({ groupId, clientId }) {
    chooseGroup(groupId);
    navigation.navigate('Match', { matchId: clientId });
  }

  return (
    <Page title="Pending">
      {heldGuest && <HeldGuest item={heldGuest} />}
      {items.length > 0 ? (
        <Card list>
          {items.map((item) => (
            <PendingLine
              key={item.clientId}
              item={item}
              group={groupOf(item)}
              onOpen={() => open(item)}
            />
          ))}
        </Card>
      ) : (
        <EmptyState title="All sent" text="Nothing is waiting on this device." />
      )}
    </Page>
  );
}
