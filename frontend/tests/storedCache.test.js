import { waitFor } from '@testing-library/react-native';
import { eraseCache, openCache } from '../src/cache/persistence';
import { cacheKeys, queryClient } from '../src/cache/queryClient';
import { CACHE_KEY, storage } from '../src/services/device/storage';

afterEach(eraseCache);

test('one oversized query is left out of the stored cache, and the rest are kept', async () => {
  await openCache('ann');
  queryClient.setQueryData(cacheKeys.group('monday', 'players'), 'x'.repeat(700_000));
  queryClient.setQueryData(cacheKeys.group('monday', 'standings'), ['Ann', 'Bo']);

  await waitFor(
    async () => {
      const { queries } = JSON.parse(await storage.getItem(CACHE_KEY)).clientState;
      expect(queries.map(({ state }) => state.data)).toEqual([['Ann', 'Bo']]);
    },
    { timeout: 20_000 },
  );
});
