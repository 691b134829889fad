import { cacheMatch } from '../../cache/matches';
import { cacheKeys, queryClient } from '../../cache/queryClient';
import { postMatch } from '../../services/api/matches';
import { deleteExerciseLog, postExerciseLog, postGuest } from '../../services/api/pending';
import { followUpMatch, prepareMatch } from './matchSteps';

const without = (list, record) => list.filter(({ id }) => id !== record.id);

function cacheGuest(guest, groupId) {
  queryClient.setQueryData(
    cacheKeys.group(groupId, 'players'),
    (players) => players && [...without(players, guest), guest],
  );
}

async function followUpExerciseLog(item, log, auth) {
  if (!item.discarded) return log;
  await deleteExerciseLog(log.id, auth).catch((error) => {
    if (error.status !== 404) throw error;
  });
  return { ...log, deleted: true };
}

function cacheExerciseLog(log) {
  const queryKey = cacheKeys.mine('exerciseLogs');
  queryClient.setQueryData(
    queryKey,
    (logs) => logs && [...(log.deleted ? [] : [log]), ...without(logs, log)],
  );
  queryClient.invalidateQueries({ queryKey });
}

/**
 * What differs between the kinds of pending item.
 *
 *   prepare(item, auth)           optional: brings the stored item up to date before it goes
 *   post(groupId, data, auth)     creates the record, or gives the one that has this `clientId`
 *   followUp(item, record, auth)  optional: applies what was asked for after the original went out
 *   cache(record, groupId)        shows the server's record
 *   heldText                      announces a refusal
 */
export const KINDS = {
  match: {
    prepare: prepareMatch,
    post: postMatch,
    followUp: followUpMatch,
    cache: cacheMatch,
    heldText: 'A match needs your attention before it counts.',
  },
  guest: {
    post: postGuest,
    cache: cacheGuest,
    heldText: 'A new guest needs your attention before their matches count.',
  },
  exerciseLog: {
    post: (_groupId, data, auth) => postExerciseLog(data, auth),
    followUp: followUpExerciseLog,
    cache: cacheExerciseLog,
    heldText: 'An exercise couldn’t be logged. See Pending in Settings.',
  },
};
