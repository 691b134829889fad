import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { Page } from '../components/layout/Page';
import { Button, EmptyState, QueryView } from '../components/ui';
import { useGroups } from '../hooks/groups/queries';
import { stageOf, useAccount } from '../store/account';
import { chooseGroup } from '../store/activeGroup';
import { holdAddress, holdLink } from '../store/onboarding';
import { goHome } from '../utils/goHome';
import { splitAddress } from './addresses';
import { LINKING_CONFIG } from './routes';

function screensAt(path) {
  const state = getStateFromPath(path, LINKING_CONFIG);
  if (!state) return { routes: [{ name: 'Home' }] };
  // The browser would show this path, which lacks the group, in place of the whole address.
  delete findFocusedRoute(state).path;
  return state;
}

function HoldUntilSignedIn({ address, navigation }) {
  useEffect(() => {
    holdAddress(address);
    navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  }, [address, navigation]);
  return null;
}

// The same for a group that does not exist, so that a link gives nothing away.
function NotAMember({ navigation }) {
  const query = useGroups();
  const { refetch, isFetchedAfterMount, isError } = query;
  useEffect(() => {
    // The player may have joined on another device since the list was stored.
    refetch({ cancelRefetch: false });
  }, [refetch]);

  const data = isFetchedAfterMount && !isError ? query.data : undefined;
  return (
    <Page title="A group’s link" onBack={() => goHome(navigation)}>
      <QueryView query={{ ...query, data }}>
        {() => (
          <EmptyState
            title="This is for the group’s members"
            text="Ask whoever sent you the link for an invitation to their group."
          >
            <Button label="Join with code" onPress={() => goHome(navigation, 'Join')} />
          </EmptyState>
        )}
      </QueryView>
    </Page>
  );
}

function OpenInGroup({ address, navigation }) {
  const { groupId, path } = splitAddress(address);
  const groups = useGroups().data;
  const mayOpen = !groupId || groups?.some(({ id }) => id === groupId);

  useLayoutEffect(() => {
    // Kept until the server has answered, in case the sign-in turns out to have ended.
    holdLink(address);
  }, [address]);

  useEffect(() => {
    if (!mayOpen) return;
    if (groupId) chooseGroup(groupId);
    navigation.reset(screensAt(path));
  }, [mayOpen, groupId, path, navigation]);

  return mayOpen ? null : <NotAMember navigation={navigation} />;
}

/** Stands between a link and its screen: it waits for a sign-in, and switches to the link's group. */
export function OpenLinkScreen({ navigation, route }) {
  const Step = useAccount(stageOf) === 'ready' ? OpenInGroup : HoldUntilSignedIn;
  const { address } = route.params;
  return <Step key={address} address={address} navigation={navigation} />;
}
