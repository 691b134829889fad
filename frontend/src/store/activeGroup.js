import { currentUserId, useMe } from './account';
import { persistedStore } from './persisted';

const useChoices = persistedStore('activeGroup', { byUser: {} });

export function useChosenGroupId() {
  const userId = useMe()?.id;
  return useChoices((state) => state.byUser[userId]);
}

export const chosenGroupId = () => useChoices.getState().byUser[currentUserId()];

export const chooseGroup = (groupId) =>
  useChoices.setState(({ byUser }) => ({ byUser: { ...byUser, [currentUserId()]: groupId } }));

/** The chosen group, or the first when none is chosen or the player is no longer in it. */
export const activeGroupAmong = (groups, chosenId) =>
  groups?.find(({ id }) => id === chosenId) ?? groups?.[0];
