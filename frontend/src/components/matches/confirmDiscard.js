import { discardMatch } from '../../store/pending/actions';
import { confirm } from '../../store/overlay';

/** Asks, and then discards a waiting match. Resolves to whether it did. */
export async function confirmDiscard(item) {
  const isOnlyAChange = Boolean(item.refusal && item.matchId);
  const isSure = await confirm({
    title: isOnlyAChange ? 'Discard your change?' : 'Discard this match?',
    message: isOnlyAChange
      ? 'The match stays as your group sees it now.'
      : 'It won’t count, and this can’t be undone.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (isSure) await discardMatch(item.clientId);
  return isSure;
}
