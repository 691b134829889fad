import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/device/storage';

/** A store that is kept on the device under `name`. Launch reads it back with `reloadStores`. */
export function persistedStore(name, initial) {
  const store = create(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  stores.push(store);
  return store;
}

const stores = [];

/** Reads back the store kept under `name`, or all of them. */
export const reloadStores = (name) =>
  Promise.all(
    stores
      .filter((store) => !name || store.persist.getOptions().name === name)
      .map((store) => store.persist.rehydrate()),
  );
