import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../../cache/queryClient';
import { previewInvitation } from '../../services/api/groups';
import { embeddedInvitation } from '../../services/device/embeddedInvitation';

/** The group behind a code. It has `groupId` only for one of its members. */
export function useInvitationPreview(code) {
  return useQuery({
    queryKey: cacheKeys.invitation(code),
    queryFn: () => previewInvitation(code),
    enabled: Boolean(code),
    initialData: () => embeddedInvitation(code),
    staleTime: 0,
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { onDisk: false },
  });
}
