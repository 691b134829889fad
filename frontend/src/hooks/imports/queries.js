import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../../cache/queryClient';
import { listImports, sendImport, undoImport } from '../../services/api/imports';
import { isRefusal } from '../../utils/errors';
import { groupMutationHook, groupQuery, groupQueryHook } from '../groupHooks';
import { useGroup } from '../useGroup';

export const useImports = groupQueryHook(
  groupQuery('imports', listImports, { dependsOnMatches: () => false }),
);

export const useRunImport = groupMutationHook(sendImport, {
  findResult: async (groupId, { options }) =>
    (await listImports(groupId)).find(({ clientId }) => clientId === options.clientId),
});

export const useUndoImport = groupMutationHook(undoImport, {
  findResult: async (groupId, importId) =>
    !(await listImports(groupId)).some(({ id }) => id === importId),
});

/**
 * What a file would do under these options: `{ preview }`, or `{ refusal }`, which is often a
 * question. The last answer stays on screen while a correction is checked.
 */
export function useImportPreview(file, options, onProgress) {
  const groupId = useGroup().id;
  return useQuery({
    // Not under the group, or every match that someone saves would send the file again.
    queryKey: cacheKeys.mine('importPreview', groupId, file.uri, options),
    queryFn: ({ signal }) =>
      sendImport(groupId, { file, options: { ...options, dryRun: true }, signal, onProgress }).then(
        (preview) => ({ preview }),
        (error) => (isRefusal(error) ? { refusal: error } : Promise.reject(error)),
      ),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { onDisk: false },
  });
}
