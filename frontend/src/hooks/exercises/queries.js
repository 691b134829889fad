import { useQuery } from '@tanstack/react-query';
import { cacheKeys, queryClient } from '../../cache/queryClient';
import { deleteExerciseLog, listExerciseLogs } from '../../services/api/exercises';
import { vibrateOnSave } from '../../services/device/haptics';
import { discardPending, savePendingExerciseLog } from '../../store/pending/actions';
import { usePendingExerciseLogs } from '../matches/usePending';
import { useAction } from '../useAction';

const queryKey = cacheKeys.mine('exerciseLogs');

/** The `query` of the server's log, and the `pending` entries that it lacks, newest first. */
export function useExerciseLogs() {
  const query = useQuery({ queryKey, queryFn: listExerciseLogs });
  const arrived = new Set(query.data?.map(({ clientId }) => clientId));
  const pending = usePendingExerciseLogs().filter(({ id }) => !arrived.has(id));
  return { query, pending: pending.reverse() };
}

/** Logs an exercise, with or without a signal. */
export const useLogExercise = () =>
  useAction('Couldn’t log the exercise', async (sessionId) => {
    await savePendingExerciseLog({ sessionId, completedAt: new Date().toISOString() });
    vibrateOnSave();
  });

export const useRemoveExerciseLog = () =>
  useAction('Couldn’t remove it', async ({ id, pendingState }) => {
    if (pendingState) return discardPending(id);
    await deleteExerciseLog(id);
    queryClient.setQueryData(queryKey, (logs) => logs?.filter((log) => log.id !== id));
    return queryClient.invalidateQueries({ queryKey });
  });
