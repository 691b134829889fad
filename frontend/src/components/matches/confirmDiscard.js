import { confirm } from '../../store/overlay';
import { discardPending } from '../../store/pending/actions';

const QUESTIONS = {
  match: { title: 'Discard this match?', message: 'It won’t count, and this can’t be undone.' },
  change: { title: 'Discard your change?', message: 'The match stays as your group sees it now.' },
  guest: {
    title: 'Discard this guest?',
    message: 'A pending match that names them will need another player.',
  },
  exerciseLog: { title: 'Discard this exercise?', message: 'It won’t be in your log.' },
};

/** Asks, and then discards a pending item. Resolves to whether it did. */
export async function confirmDiscard(item) {
  const isOnlyAChange = item.kind === 'match' && item.refusal && item.savedId;
  const isSure = await confirm({
    ...QUESTIONS[isOnlyAChange ? 'change' : item.kind],
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (isSure) await discardPending(item.clientId);
  return isSure;
}
