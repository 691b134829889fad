import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { cacheKeys, queryClient } from '../cache/queryClient';
import { activeGroupAmong, chosenGroupId } from '../store/activeGroup';
import { LINKING_CONFIG, ROUTES } from './routes';

const GROUP_ADDRESS = /^\/?groups\/([^/?]+)(.*)$/;

const groupScreens = new Set(
  ROUTES.ready
    .filter(({ name, component }) => name === 'Home' || component.needsGroup)
    .map(({ name }) => name),
);

const activeGroupId = () =>
  activeGroupAmong(queryClient.getQueryData(cacheKeys.groups), chosenGroupId())?.id;

function stateOf(address, config) {
  const [, , path] = GROUP_ADDRESS.exec(address) ?? [];
  return getStateFromPath(path ?? address, config);
}

function addressOf(state, config) {
  const path = getPathFromState(state, config);
  const groupId = groupScreens.has(state.routes.at(state.index ?? -1).name) && activeGroupId();
  return groupId ? `/groups/${groupId}${path.replace(/^\/(?=\?|$)/, '')}` : path;
}

/** A group's screens are at `/groups/:groupId/…`. Without that prefix they show the active group. */
export const linking = {
  prefixes: [createURL('/')],
  config: LINKING_CONFIG,
  getStateFromPath: stateOf,
  getPathFromState: addressOf,
};
