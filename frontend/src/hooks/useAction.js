import { useMutation } from '@tanstack/react-query';
import { errorMessageOf } from '../services/api/client';
import { refreshAfterWrite } from '../cache/groups';
import { showAlert } from '../store/overlay';
import { useGroup } from './useGroup';

/** A button's work: `{ run, isBusy }`. A failure is explained in a dialog under `failureTitle`. */
export function useAction(failureTitle, work) {
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    onError: (error) => showAlert(failureTitle, errorMessageOf(error)),
  });
  return { run: mutate, isBusy: isPending };
}

/** Binds `write(groupId, input)` to the active group, and refreshes the group when it succeeds. */
export function useGroupWrite(write) {
  const groupId = useGroup().id;
  return async (input) => {
    const result = await write(groupId, input);
    await refreshAfterWrite(groupId);
    return result;
  };
}
