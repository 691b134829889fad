import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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

const withoutRoute = (key) => (state) => {
  const routes = state.routes.filter((route) => route.key !== key);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

/** A screen above the tabs closes when its group is no longer the active one. True from then on. */
function useClosesWithGroup({ navigation, route }, groupId) {
  const [openedFor, setOpenedFor] = useState(groupId);
  if (!openedFor && groupId) setOpenedFor(groupId);
  const isClosing =
    Boolean(openedFor) && groupId !== openedFor && navigation.getState().type === 'stack';

  useEffect(() => {
    if (isClosing) navigation.dispatch(withoutRoute(route.key));
  }, [isClosing, navigation, route.key]);
  return isClosing;
}

/** Shows a screen only once the active group and its players are known, afresh for each group. */
export function withGroup(Screen, { forAdmins } = {}) {
  function GroupScreen(props) {
    const group = useGroup();
    const roster = useRoster();
    if (useClosesWithGroup(props, group?.id)) return null;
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
