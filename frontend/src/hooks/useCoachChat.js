import { checkInput, coachMessageInput } from '@doubles/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { playerError, sentenceFor } from '../services/api/client';
import { listCoachMessages, sendCoachMessage } from '../services/api/coach';
import { useMe } from '../store/account';
import { serverCache } from '../store/serverCache';
import { groupQuery } from './queries/groupQueries';
import { useStandings } from './queries/useGroupData';
import { useGroup } from './useGroup';

const threadQuery = groupQuery('coachMessages', listCoachMessages);

async function addToThread(groupId, { question, ...answer }) {
  const { queryKey } = threadQuery(groupId);
  // A fetch on its way may lack this exchange, and one that has just landed may hold it.
  if (serverCache.getQueryData(queryKey)) await serverCache.cancelQueries({ queryKey });
  const thread = serverCache.getQueryData(queryKey);
  if (!thread) await serverCache.invalidateQueries({ queryKey });
  else if (!thread.some(({ id }) => id === answer.id)) {
    serverCache.setQueryData(queryKey, [...thread, question, answer]);
  }
}

/** The active group's thread, and `ask({ text, playerId?, onSent? })` to add to it. */
export function useCoachChat() {
  const groupId = useGroup().id;
  const myId = useMe().id;
  const rows = useStandings(null).data?.rows;
  const statsOf = (id) => rows?.find((row) => row.playerId === id);

  const sending = useMutation({
    async mutationFn({ text, playerId, onSent }) {
      const context = { playerId, stats: { mine: statsOf(myId), theirs: statsOf(playerId) } };
      const { value, problem } = checkInput(coachMessageInput, { groupId, text, context });
      if (problem) throw playerError(problem.message);
      await addToThread(groupId, await sendCoachMessage(value));
      onSent?.();
    },
  });

  return {
    // A message doesn't move the group's revision, so nothing else marks the thread as old.
    thread: useQuery({ ...threadQuery(groupId), staleTime: 0 }),
    ask: (question) => sending.isPending || sending.mutate(question),
    isBusy: sending.isPending,
    problem: sending.error && sentenceFor(sending.error),
  };
}
