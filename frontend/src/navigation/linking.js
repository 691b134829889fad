import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { cacheKeys, queryClient } from '../cache/queryClient';
import { appLinkPrefix } from '../services/device/appScheme';
import { stageOf, useAccount } from '../store/account';
import { activeGroupAmong, chosenGroupId } from '../store/activeGroup';
import { isSignInAddress } from '../store/onboarding';
import { addressInGroup, openLinkState, splitAddress } from './addresses';
import { LINKING_CONFIG, ROUTES } from './routes';

const showsGroup = (name) =>
  name === 'Home' || ROUTES.ready.find((route) => route.name === name)?.component.needsGroup;

const activeGroupId = () =>
  activeGroupAmong(queryClient.getQueryData(cacheKeys.groups), chosenGroupId())?.id;

function stateOf(path, config) {
  // A phone's links come without the slash.
  const address = path.replace(/^\/?/, '/');
  const isReady = stageOf(useAccount.getState()) === 'ready';
  const opensAtOnce = isReady ? !splitAddress(address).groupId : isSignInAddress(address);
  return opensAtOnce ? getStateFromPath(address, config) : openLinkState(address);
}

function addressOf(state, config) {
  const { name, params } = state.routes.at(state.index ?? -1);
  if (name === 'OpenLink') return params.address;
  const path = getPathFromState(state, config);
  const groupId = showsGroup(name) && activeGroupId();
  return groupId ? addressInGroup(groupId, path) : path;
}

/** A group's screens are at `/groups/:groupId/…`. Without that prefix they show the active group. */
export const linking = {
  prefixes: [appLinkPrefix()],
  config: LINKING_CONFIG,
  getStateFromPath: stateOf,
  getPathFromState: addressOf,
};
