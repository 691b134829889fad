import { useQuery } from '@tanstack/react-query';
import { listWorkoutLogs, logWorkout } from '../../services/api/workouts';
import { cacheKeys, serverCache } from '../../store/serverCache';

const queryKey = cacheKeys.mine('workoutLogs');

export const useWorkoutLogs = () => useQuery({ queryKey, queryFn: listWorkoutLogs });

export async function markWorkoutDone(sessionId) {
  const log = await logWorkout(sessionId);
  serverCache.setQueryData(
    queryKey,
    (logs) => logs && [log, ...logs.filter(({ id }) => id !== log.id)],
  );
  serverCache.invalidateQueries({ queryKey });
}
