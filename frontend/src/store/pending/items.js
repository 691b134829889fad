import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { storage } from '../../services/device/storage';
import { guestItemsIn } from '../../utils/pendingGuests';
import { currentUserId } from '../account';

/**
 * Records on their way to the server. Each has a storage key of its own, so two browser tabs
 * never write over each other's. An item is:
 *
 *   format, userId, clientId, queuedAt
 *   kind         "match", "guest" or "exerciseLog"
 *   groupId      null for an exercise log
 *   entry        the record as its maker now wants it
 *   sent         the entry that went out and may have been saved, or null
 *   revised      true once its maker has edited it
 *   discarded    true once its maker has asked for it to go
 *   refusal      the server's reason for holding it, or null
 *   postponed    why a server that is older than the app can't take it yet, or null
 *   savedId      the server's id, once known
 *   seenVersion  the version of someone else's correction that the recorder has been shown
 *   award        who goes through from a match's tournament round, where the score doesn't say
 *   sameAs       the id of a saved match that the recorder says this one repeats
 *   deliveredAt  set when the server has it all. The item is then a receipt, kept for a while so
 *                that a screen or form still open on it can follow it.
 */
export const PENDING_PREFIX = 'outbox/';
export const ITEM_FORMAT = 2;

const DAY_MS = 24 * 3_600_000;
// A half-entered match can name a guest by their temporary id long after they were sent.
const receiptLife = ({ kind }) => (kind === 'guest' ? 90 * DAY_MS : DAY_MS);

export const usePendingStore = create(() => ({ items: [] }));

const keyOf = ({ userId, clientId }) => `${PENDING_PREFIX}${userId}/${clientId}`;
const writing = new Mutex();

function parseItem(text) {
  const stored = JSON.parse(text);
  if (stored?.format !== 1) return stored;
  const { matchId, ...item } = stored;
  return { ...item, format: ITEM_FORMAT, kind: 'match', savedId: matchId };
}

async function readAll(userId) {
  const entries = await storage.entriesUnder(`${PENDING_PREFIX}${userId}/`);
  return entries.map(([, text]) => parseItem(text)).sort((a, b) => a.queuedAt - b.queuedAt);
}

/** Reads an account's items from disk, oldest first, and shows them to the screens. */
export const loadPending = (userId) =>
  writing.runExclusive(async () => {
    const items = await readAll(userId);
    usePendingStore.setState((shown) => ({ items: replaceEqualDeep(shown.items, items) }));
    return items;
  });

/** Applies `change` to the item as it is on disk now; null removes it. Resolves to the result. */
export async function changeItem(identity, change) {
  const result = await writing.runExclusive(async () => {
    const key = keyOf(identity);
    const next = change(parseItem(await storage.getItem(key)));
    await (next ? storage.setItem(key, JSON.stringify(next)) : storage.removeItem(key));
    return next;
  });
  if (identity.userId === currentUserId()) await loadPending(identity.userId);
  return result;
}

async function dropItems(items, shouldDrop) {
  for (const item of items.filter(shouldDrop)) {
    await changeItem(item, (latest) => (latest && shouldDrop(latest) ? null : latest));
  }
}

/** Drops the receipts that were delivered before `limitFor(item)`, but none that a match needs. */
async function dropReceiptsBefore(userId, limitFor) {
  const items = await readAll(userId);
  const named = items
    .filter((item) => item.kind === 'match' && !item.deliveredAt)
    .flatMap(({ entry }) => guestItemsIn(entry, items).map((guest) => guest.clientId));
  await dropItems(
    items,
    (item) =>
      item.deliveredAt && item.deliveredAt < limitFor(item) && !named.includes(item.clientId),
  );
}

export const dropReceipts = (userId) => dropReceiptsBefore(userId, () => Infinity);

export const dropOldReceipts = (userId) =>
  dropReceiptsBefore(userId, (item) => Date.now() - receiptLife(item));

/** For a deleted account, which nothing can be sent as. */
export const dropPending = async (userId) => dropItems(await readAll(userId), () => true);
