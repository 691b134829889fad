import { useMutation } from '@tanstack/react-query';
import { showAlert } from '../store/overlay';
import { errorMessageOf } from '../utils/errors';

/** A button's work: `{ run, isBusy }`. A failure is explained in a dialog under `failureTitle`. */
export function useAction(failureTitle, work) {
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    onError: (error) => showAlert(failureTitle, errorMessageOf(error)),
  });
  return { run: mutate, isBusy: isPending };
}
