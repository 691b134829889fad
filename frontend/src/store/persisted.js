import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/device/storage';

export const PERSISTED_PREFIX = 'kept/';

// Modules load on first use, so launch reads every store's text for those that are made later.
const texts = new Map();
const stores = new Map();

const persistedStorage = createJSONStorage(() => ({
  getItem: (key) => texts.get(key) ?? null,
  setItem(key, text) {
    texts.set(key, text);
    return storage.setItem(key, text);
  },
}));

/** A store that is kept on the device under `name`. */
export function persistedStore(name, initial) {
  const key = PERSISTED_PREFIX + name;
  stores.set(
    key,
    create(persist(() => initial, { name: key, version: 1, storage: persistedStorage })),
  );
  return stores.get(key);
}

/** Reads back the store kept under `name`, or all of them. */
export async function reloadStores(name = '') {
  for (const [key, text] of await storage.entriesUnder(PERSISTED_PREFIX + name)) {
    texts.set(key, text);
    stores.get(key)?.persist.rehydrate();
  }
}
