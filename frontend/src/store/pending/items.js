import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { storage } from '../../services/device/storage';
import { currentUserId } from '../account';

/**
 * Matches on their way to the server. Each has a storage key of its own, so two browser tabs
 * never write over each other's. An item is:
 *
 *   format, userId, groupId, clientId, queuedAt
 *   entry        the match as its recorder now wants it
 *   sent         the entry that went out and may have been saved, or null
 *   revised      true once the recorder has edited it
 *   discarded    true once the recorder has asked for it to go
 *   refusal      the server's reason for holding it, or null
 *   matchId      the server's id, once known
 *   seenVersion  the version of someone else's correction that the recorder has been shown
 *   deliveredAt  set when the server has it all. The item is then a receipt, kept for a day so
 *                that a screen or form still open on it can follow it.
 */
export const PENDING_PREFIX = 'outbox/';
export const ITEM_FORMAT = 1;
const RECEIPT_LIFE_MS = 24 * 3_600_000;

export const usePendingStore = create(() => ({ items: [] }));

const keyOf = ({ userId, clientId }) => `${PENDING_PREFIX}${userId}/${clientId}`;
const writing = new Mutex();

async function readAll(userId) {
  const entries = await storage.entriesUnder(`${PENDING_PREFIX}${userId}/`);
  return entries.map(([, text]) => JSON.parse(text)).sort((a, b) => a.queuedAt - b.queuedAt);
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
    const next = change(JSON.parse(await storage.getItem(key)));
    await (next ? storage.setItem(key, JSON.stringify(next)) : storage.removeItem(key));
    return next;
  });
  if (identity.userId === currentUserId()) await loadPending(identity.userId);
  return result;
}

async function dropItems(userId, shouldDrop) {
  for (const item of (await readAll(userId)).filter(shouldDrop)) {
    await changeItem(item, (latest) => (latest && shouldDrop(latest) ? null : latest));
  }
}

export const dropReceipts = (userId) => dropItems(userId, (item) => item.deliveredAt);

export const dropOldReceipts = (userId) =>
  dropItems(userId, (item) => item.deliveredAt && item.deliveredAt < Date.now() - RECEIPT_LIFE_MS);

/** For a deleted account, which nothing can be sent as. */
export const dropPending = (userId) => dropItems(userId, () => true);
