import { useQuery } from '@tanstack/react-query';
import { listExerciseLogs, logExercise } from '../../services/api/exercises';
import { cacheKeys, queryClient } from '../../cache/queryClient';

const queryKey = cacheKeys.mine('exerciseLogs');

export const useExerciseLogs = () => useQuery({ queryKey, queryFn: listExerciseLogs });

export async function markExerciseDone(sessionId) {
  const log = await logExercise(sessionId);
  queryClient.setQueryData(
    queryKey,
    (logs) => logs && [log, ...logs.filter(({ id }) => id !== log.id)],
  );
  queryClient.invalidateQueries({ queryKey });
}
