import { useQuery } from '@tanstack/react-query';
import * as api from '../../services/api/groups';
import { confirmedWrite } from '../../services/api/lostReply';
import { stageOf, useAccount } from '../../store/account';
import { cacheGroup, enterGroup, exitGroup, pollGroups } from '../../cache/groups';
import { cacheKeys } from '../../cache/queryClient';
import { useGroup } from '../useGroup';

/** The player's groups. Pass `pollMs` to keep asking while the app is in view. */
export function useGroups(pollMs) {
  return useQuery({
    queryKey: cacheKeys.groups,
    queryFn: pollGroups,
    enabled: useAccount(stageOf) === 'ready',
    ...(pollMs ? { refetchInterval: pollMs, staleTime: 0 } : { retryOnMount: false }),
  });
}

/** Gives a function that creates a group and makes it the active one. */
export const useCreateGroup = () => async (values) => {
  const send = () => api.createGroup(values);
  await enterGroup(await confirmedWrite(send, send));
};

/** A write that gives the group. `hasHappened(latest, before, input)` settles a lost reply. */
const groupChangeHook = (send, hasHappened) =>
  function useGroupChange() {
    const before = useGroup();
    return async (input) => {
      const findResult = async () => {
        const latest = await api.getGroup(before.id);
        return hasHappened(latest, before, input) && latest;
      };
      await cacheGroup(await confirmedWrite(() => send(before.id, input), findResult));
    };
  };

export const useRenameGroup = groupChangeHook(
  api.renameGroup,
  (latest, _before, { name }) => latest.name === name,
);

export const useReplaceInviteCode = groupChangeHook(
  api.rotateInviteCode,
  (latest, before) => latest.inviteCode && latest.inviteCode !== before.inviteCode,
);

/** A write after which the active group is no longer one of the player's. */
const exitHook = (send) =>
  function useExit() {
    const groupId = useGroup().id;
    const isGone = async () => !(await api.listGroups()).some(({ id }) => id === groupId);
    return () => exitGroup(groupId, () => confirmedWrite(() => send(groupId), isGone));
  };

export const useLeaveGroupMutation = exitHook(api.leaveGroup);
export const useDeleteGroupMutation = exitHook(api.deleteGroup);
