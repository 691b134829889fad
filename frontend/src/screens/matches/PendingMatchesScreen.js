import { scoreText } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { confirmDiscard } from '../../components/matches/confirmDiscard';
import { Button, Card, EmptyState, ListItem } from '../../components/ui';
import { useGroups } from '../../hooks/groups/queries';
import { usePendingMatches } from '../../hooks/matches/usePending';
import { chooseGroup } from '../../store/activeGroup';
import { fullDayText } from '../../utils/dayText';

/** What is waiting in all groups, including any that the player is no longer in. */
export function PendingMatchesScreen({ navigation }) {
  const groups = useGroups().data ?? [];
  const items = usePendingMatches();

  function open({ groupId, clientId }) {
    chooseGroup(groupId);
    navigation.navigate('Match', { matchId: clientId });
  }

  function line(item) {
    const group = groups.find(({ id }) => id === item.groupId);
    const title = `${fullDayText(item.entry.playedOn)}: ${scoreText(item.entry.sets)}`;
    if (item.discarded)
      return (
        <ListItem
          key={item.clientId}
          title={title}
          detail="Discarded. Waiting to tell the server."
        />
      );
    if (group)
      return (
        <ListItem
          key={item.clientId}
          title={title}
          detail={`${group.name} · ${item.refusal?.message ?? 'Pending'}`}
          onPress={() => open(item)}
        />
      );
    return (
      <ListItem
        key={item.clientId}
        title={title}
        detail="For a group that you are no longer in. Rejoin it to send this."
      >
        <Button kind="dangerLink" label="Discard" onPress={() => confirmDiscard(item)} />
      </ListItem>
    );
  }

  return (
    <Page title="Pending matches">
      {items.length > 0 ? (
        <Card list>{items.map(line)}</Card>
      ) : (
        <EmptyState title="All sent" text="No match is waiting on this device." />
      )}
    </Page>
  );
}
