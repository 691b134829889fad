import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { CACHE_KEY, storage } from '../services/device/storage';
import { chosenGroupId } from '../store/activeGroup';
import { queryClient } from './queryClient';

const FORMAT = 1;
// Android reads back about 2 MB a key, and a character may take three bytes.
const MAX_CHARACTERS = 600_000;
const ESSENTIAL = ['players', 'seasons'];

function priority({ queryKey: [kind, groupId, topic] }) {
  if (kind === 'groups') return 4;
  return (groupId === chosenGroupId() ? 2 : 0) + (ESSENTIAL.includes(topic) ? 1 : 0);
}

/** What a restart needs of a query: its data, one page of a list, and no past failure. */
function atRest(query) {
  const { data } = query.state;
  const state = {
    ...query.state,
    data: data?.pages
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return { ...query, state };
}

function serialize(client) {
  let room = MAX_CHARACTERS;
  // One that is too big is passed over, and leaves its room to the rest.
  function takeRoom(query) {
    const size = JSON.stringify(query).length;
    const fits = size <= room;
    if (fits) room -= size;
    return fits;
  }
  const queries = client.clientState.queries
    .map(atRest)
    .sort((a, b) => priority(b) - priority(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(takeRoom);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

let owner = null;
let stopSaving = () => {};

/** Restores this account's cache and keeps saving it. Another account's is thrown away. */
export async function openCache(userId) {
  owner = userId;
  // Saves are throttled, so one may still be due after a sign-out.
  const setItem = (key, text) => owner === userId && storage.setItem(key, text);
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: { ...storage, setItem },
      key: CACHE_KEY,
      serialize,
    }),
    buster: `${FORMAT}/${userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps only successes, which would empty the cache after one offline refetch.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && state.error?.status !== 404 && meta?.onDisk !== false,
    },
  };
  // An unreadable cache is removed by the library and simply fetched again.
  await persistQueryClientRestore(options).catch(() => {});
  stopSaving = persistQueryClientSubscribe(options);
}

export async function eraseCache() {
  owner = null;
  stopSaving();
  queryClient.clear();
  await storage.removeItem(CACHE_KEY);
}
