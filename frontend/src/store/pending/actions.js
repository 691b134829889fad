import { currentUserId } from '../account';
import { changeItem, ITEM_FORMAT } from './items';
import { sendPending } from './sender';

async function changeAndSend(clientId, change) {
  await changeItem({ userId: currentUserId(), clientId }, change);
  sendPending();
}

const reopened = (item) => ({
  ...item,
  refusal: null,
  deliveredAt: null,
  // Going on after seeing someone's correction is a choice to replace it.
  seenVersion:
    item.refusal?.code === 'MATCH_CHANGED' ? item.refusal.details.match.version : item.seenVersion,
});

/** Queues a new match, or changes the one with this `clientId`. Resolves once it is on disk. */
export const savePendingMatch = ({ groupId, clientId, entry }) =>
  changeAndSend(clientId, (item) =>
    item
      ? { ...reopened(item), entry: { ...item.entry, ...entry }, revised: true, discarded: false }
      : {
          format: ITEM_FORMAT,
          userId: currentUserId(),
          groupId,
          clientId,
          queuedAt: Date.now(),
          entry,
          sent: null,
        },
  );

/** Sends a held match again, with any `extra` fields. */
export const resendMatch = (clientId, extra) =>
  changeAndSend(
    clientId,
    (item) => item && { ...reopened(item), entry: { ...item.entry, ...extra } },
  );

export const discardMatch = (clientId) =>
  changeAndSend(clientId, (item) => {
    // Held means that the server has settled it, so only an unanswered send needs following up.
    const mayBeSaved = item?.sent && !item.refusal;
    return mayBeSaved ? { ...reopened(item), discarded: true } : null;
  });
