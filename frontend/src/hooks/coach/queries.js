import { checkInput, coachMessageInput } from '@doubles/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { listCoachMessages, sendCoachMessage } from '../../services/api/coach';
import { useMe } from '../../store/account';
import { queryClient } from '../../cache/queryClient';
import { errorMessageOf, userError } from '../../utils/errors';
import { groupQuery } from '../groupHooks';
import { useStandings } from '../stats/queries';
import { useGroup } from '../useGroup';

const threadQuery = groupQuery('coachMessages', listCoachMessages);

async function addToThread(groupId, { question, ...answer }) {
  const { queryKey } = threadQuery(groupId);
  // A fetch on its way may lack this exchange, and one that has just landed may hold it.
  if (queryClient.getQueryData(queryKey)) await queryClient.cancelQueries({ queryKey });
  const thread = queryClient.getQueryData(queryKey);
  if (!thread) await queryClient.invalidateQueries({ queryKey });
  else if (!thread.some(({ id }) => id === answer.id)) {
    queryClient.setQueryData(queryKey, [...thread, question, answer]);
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
      if (problem) throw userError(problem.message);
      await addToThread(groupId, await sendCoachMessage(value));
      onSent?.();
    },
  });

  return {
    // A message doesn't move the group's revision, so nothing else marks the thread as old.
    thread: useQuery({ ...threadQuery(groupId), staleTime: 0 }),
    ask: (question) => sending.isPending || sending.mutate(question),
    isBusy: sending.isPending,
    problem: sending.error && errorMessageOf(sending.error),
  };
}
