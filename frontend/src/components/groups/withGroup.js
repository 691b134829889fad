import { useNavigation } from '@react-navigation/native';
import { usePlayers } from '../../hooks/players/queries';
import { useGroups } from '../../hooks/groups/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { Page } from '../layout/Page';
import { Button, EmptyState, QueryView, Skeleton } from '../ui';

function NoGroup() {
  const navigation = useNavigation();
  return (
    <QueryView query={useGroups()}>
      {() => (
        <EmptyState
          title="No groups yet"
          text="Start a group for the people you play with, or join theirs."
        >
          <Button label="Create group" onPress={() => navigation.navigate('CreateGroup')} />
          <Button
            kind="secondary"
            label="Join with code"
            onPress={() => navigation.navigate('Join')}
          />
        </EmptyState>
      )}
    </QueryView>
  );
}

const AwaitingPlayers = () => <QueryView query={usePlayers()}>{() => <Skeleton />}</QueryView>;

/** Shows a screen only once the active group and its players are known, afresh for each group. */
export function withGroup(Screen, { forAdmins } = {}) {
  function GroupScreen(props) {
    const group = useGroup();
    const roster = useRoster();
    const isAllowed = !forAdmins || group?.isAdmin;
    if (group && roster && isAllowed) return <Screen key={group.id} {...props} />;

    return (
      <Page title={group?.name ?? 'Your groups'}>
        {!group && <NoGroup />}
        {group && isAllowed && <AwaitingPlayers />}
        {group && !isAllowed && (
          <EmptyState title="For admins only" text="Ask one of the group’s admins to do this." />
        )}
      </Page>
    );
  }
  return Object.assign(GroupScreen, { needsGroup: true });
}
