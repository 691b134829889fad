import { saysTheSame } from '@doubles/rules';
import { deleteMatch, findMatch, getMatch, putMatch } from '../../services/api/matches';
import { putAward } from '../../services/api/tournaments';
import { withSavedGuests } from '../../utils/pendingGuests';
import { showToast } from '../overlay';
import { changeItem, loadPending } from './items';

export const OTHER_COPY_GONE = 'The other entry has been deleted, so yours is kept.';

/** Mine gives way to the other copy only if that one still counts. */
async function settleRepeat(item, auth) {
  const other = await findMatch(item.groupId, item.sameAs, auth);
  await changeItem(item, (latest) => {
    if (latest?.sameAs !== item.sameAs) return latest;
    if (!other) return { ...latest, sameAs: null };
    return { ...latest, discarded: true, deliveredAt: latest.sent ? null : Date.now() };
  });
  if (!other) showToast(OTHER_COPY_GONE);
}

export async function prepareMatch(item, auth) {
  if (item.sameAs && !item.discarded) await settleRepeat(item, auth);
  const items = await loadPending(item.userId);
  await changeItem(
    item,
    (latest) => latest && { ...latest, entry: withSavedGuests(latest.entry, items) },
  );
}

async function carryEdit(item, match, auth) {
  if (!item.revised || saysTheSame(match, item.entry)) return match;

  const { history, ...current } = await getMatch(item.groupId, match.id, auth);
  if (current.version !== item.seenVersion && history.some(({ by }) => by !== item.userId)) {
    const message = 'Someone corrected this match before your change arrived.';
    throw Object.assign(new Error(message), {
      status: 409,
      code: 'MATCH_CHANGED',
      details: { match: current },
    });
  }
  return putMatch(current, item.entry, auth);
}

/** Carries a discard or an edit, made after the original went out, and any award to the server. */
export async function followUpMatch(item, match, auth) {
  if (match.deleted) return match;
  if (item.discarded) {
    await deleteMatch(match, auth);
    return { ...match, deleted: true };
  }
  const saved = await carryEdit(item, match, auth);
  if (item.award) await putAward(item.groupId, item.award, auth);
  return saved;
}
