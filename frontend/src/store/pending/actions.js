import { matchFingerprint } from '@doubles/rules';
import { randomId } from '../../services/device/randomId';
import { currentUserId } from '../account';
import { changeItem, ITEM_FORMAT } from './items';
import { sendPending } from './sender';

// Each of these resolves once the change is on disk.

const PLAYER_ID_LENGTH = 24;

async function changeAndSend(clientId, change) {
  await changeItem({ userId: currentUserId(), clientId }, change);
  sendPending();
}

const newItem = (kind, { groupId = null, clientId, entry, award }) => ({
  format: ITEM_FORMAT,
  kind,
  userId: currentUserId(),
  groupId,
  clientId,
  queuedAt: Date.now(),
  entry,
  award,
  sent: null,
});

const reopened = (item) => ({
  ...item,
  refusal: null,
  deliveredAt: null,
  sameAs: null,
  // Going on after seeing someone's correction is a choice to replace it.
  seenVersion:
    item.refusal?.code === 'MATCH_CHANGED' ? item.refusal.details.match.version : item.seenVersion,
});

function revised(item, { entry, award }) {
  // "A different match" was said of the old date, teams and score.
  const { allowDuplicate: _answer, ...unanswered } = item.entry;
  const kept = matchFingerprint(entry) === matchFingerprint(item.entry) ? item.entry : unanswered;
  return {
    ...reopened(item),
    entry: { ...kept, ...entry },
    award,
    revised: true,
    discarded: false,
  };
}

/** Adds `{ groupId, clientId, entry, award? }` as a new match, or changes the one with that id. */
export const savePendingMatch = (match) =>
  changeAndSend(match.clientId, (item) => (item ? revised(item, match) : newItem('match', match)));

/** Gives `{ id, displayName }`. The id is temporary, but a match can name it like any player's. */
export async function addPendingGuest(groupId, { displayName, askIfNamesake = true }) {
  const clientId = randomId().slice(0, PLAYER_ID_LENGTH);
  const entry = { displayName, askIfNamesake };
  await changeAndSend(clientId, () => newItem('guest', { groupId, clientId, entry }));
  return { id: clientId, displayName };
}

export function savePendingExerciseLog(entry) {
  const clientId = randomId();
  return changeAndSend(clientId, () => newItem('exerciseLog', { clientId, entry }));
}

/** Sends a held item again, with any `extra` fields. */
export const resendPending = (clientId, extra) =>
  changeAndSend(
    clientId,
    (item) => item && { ...reopened(item), entry: { ...item.entry, ...extra } },
  );

export const discardPending = (clientId) =>
  changeAndSend(clientId, (item) => {
    // Held means that the server has settled it, so only an unanswered send needs following up.
    const mayBeSaved = item?.sent && !item.refusal;
    return mayBeSaved ? { ...reopened(item), discarded: true } : null;
  });

/** A held match repeats the saved one with `matchId`. It goes, unless that one has gone first. */
export const markSameMatch = (clientId, matchId) =>
  changeAndSend(clientId, (item) => item && { ...reopened(item), sameAs: matchId });

/** A held guest is the player with `playerId`, who takes their place in the pending matches. */
export const markSamePerson = (clientId, playerId) =>
  changeAndSend(
    clientId,
    (item) => item && { ...reopened(item), savedId: playerId, deliveredAt: Date.now() },
  );
