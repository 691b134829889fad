import { saysTheSame } from '@doubles/rules';
import { useState } from 'react';
import { cacheSavedMatch } from '../../cache/matches';
import { findMatch, getMatch, putMatch } from '../../services/api/matches';
import { currentUserId, useMe } from '../../store/account';
import { choose, showToast } from '../../store/overlay';
import { loadPending } from '../../store/pending/items';
import { OTHER_COPY_GONE } from '../../store/pending/matchSteps';
import { sendPending } from '../../store/pending/sender';
import { isRefusal, userError } from '../../utils/errors';
import { guestItemsIn, withSavedGuests } from '../../utils/pendingGuests';
import { useRoster } from '../useGroup';
import { deleteConfirmed } from './useDeleteMatch';
import { useDuplicateText } from './useDuplicateText';

/** An edit is not kept for later, so a guest who was added for it has to arrive first. */
async function withGuestsSent(entry) {
  const readItems = () => loadPending(currentUserId());
  const pendingGuestIn = (items) => guestItemsIn(entry, items).find((guest) => !guest.deliveredAt);
  if (pendingGuestIn(await readItems())) await sendPending();
  const items = await readItems();
  const guest = pendingGuestIn(items);
  if (!guest) return withSavedGuests(entry, items);
  const reason = guest.refusal?.message ?? guest.postponed ?? 'Check your signal and try again.';
  throw userError(`${guest.entry.displayName} isn’t in the group yet. ${reason}`);
}

/** Resolves to "same", "different", or null when the question is dismissed. */
const askIfSameMatch = (message) =>
  choose({
    title: 'Is this a different match?',
    message,
    options: [
      { icon: 'delete', title: 'Same match, delete this copy', value: 'same' },
      { icon: 'tick', title: 'Different match, save it too', value: 'different' },
    ],
  });

/**
 * Edits of a saved match, begun on its `version`. `save(entry, version)` resolves to the id of the
 * match to show next, or to null if the duplicate question was dismissed. `conflictWith(version)`
 * says who has changed the match since, or is null.
 */
export function useEditMatch(match) {
  const roster = useRoster();
  const myId = useMe().id;
  const duplicateText = useDuplicateText();
  // What this form has sent. Any of it may have been saved without a reply.
  const [sent] = useState(() => new Set());
  const isSentHere = (current) => [...sent].some((entry) => saysTheSame(current, entry));

  async function put(base, entry) {
    sent.add(entry);
    try {
      return await putMatch(base, entry);
    } catch (error) {
      const isStale = error.code === 'MATCH_CHANGED';
      if (isRefusal(error) && !isStale) throw error;
      const current = await getMatch(base.groupId, base.id).catch(() => error.details?.match);
      if (!current || current.version === base.version) throw error;
      if (saysTheSame(current, entry)) return current;
      if (isStale && isSentHere(current)) return put(current, entry);
      cacheSavedMatch(current);
      throw error;
    }
  }

  async function saveOrAsk(base, entry) {
    let other;
    try {
      cacheSavedMatch(await put(base, entry));
      return base.id;
    } catch (error) {
      if (error.code !== 'POSSIBLE_DUPLICATE') throw error;
      other = error.details.match;
    }

    const answer = await askIfSameMatch(duplicateText(other));
    if (!answer) return null;
    if (answer === 'different') return saveOrAsk(base, { ...entry, allowDuplicate: true });
    if (!(await findMatch(base.groupId, other.id))) {
      showToast(OTHER_COPY_GONE);
      return saveOrAsk(base, entry);
    }
    await deleteConfirmed(base);
    cacheSavedMatch({ ...base, deleted: true });
    showToast('The extra copy is deleted, so the match counts once.');
    return other.id;
  }

  return {
    save: async (entry, version) => saveOrAsk({ ...match, version }, await withGuestsSent(entry)),
    conflictWith(version) {
      if (match.version === version || isSentHere(match)) return null;
      const editor = match.history?.findLast(({ action }) => action === 'edited')?.by;
      if (!editor) return 'This match has just been changed';
      return editor === myId
        ? 'You have changed this match since you began'
        : `${roster.get(editor).label} has just changed this match`;
    },
  };
}
