import { useQuery } from '@tanstack/react-query';
import { previewInvitation } from '../../services/api/groups';
import { stageOf, useAccount } from '../../store/account';
import { pollGroups } from '../../cache/groups';
import { cacheKeys } from '../../cache/queryClient';

/** The player's groups. Pass `pollMs` to keep asking while the app is in view. */
export function useGroups(pollMs) {
  return useQuery({
    queryKey: cacheKeys.groups,
    queryFn: pollGroups,
    enabled: useAccount(stageOf) === 'ready',
    ...(pollMs ? { refetchInterval: pollMs, staleTime: 0 } : { retryOnMount: false }),
  });
}

export function useInvitationPreview(code) {
  return useQuery({
    queryKey: cacheKeys.invitation(code),
    queryFn: () => previewInvitation(code),
    enabled: Boolean(code),
    gcTime: 0,
    meta: { onDisk: false },
  });
}
