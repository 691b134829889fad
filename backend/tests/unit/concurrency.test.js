import { setImmediate as nextTurn } from 'node:timers/promises';
import { keyedMutex } from '../../src/utils/keyedMutex.js';
import { batchLoader } from '../../src/utils/batchLoader.js';

test('a look-up never joins a query that began before it, and late callers share one', async () => {
  const queries = [];
  const lookUp = batchLoader(
    (ids) => new Promise((resolve, reject) => queries.push({ ids, resolve, reject })),
  );
  const early = lookUp('a');
  await nextTurn();
  const late = Promise.all(['a', 'b', 'a'].map(lookUp));

  queries[0].reject(new Error('away'));
  await expect(early).rejects.toThrow('away');
  await nextTurn();
  queries[1].resolve([{ _id: 'a' }]);
  expect(await late).toEqual([{ _id: 'a' }, null, { _id: 'a' }]);
  expect(queries.map(({ ids }) => ids)).toEqual([['a'], ['a', 'b']]);
});

test('work with one key takes turns, carries on after a failure, and blocks no other key', async () => {
  const withLock = keyedMutex();
  const steps = [];
  await Promise.allSettled([
    withLock('a', async () => {
      await nextTurn();
      steps.push('first a');
      throw new Error('refused');
    }),
    withLock('a', () => steps.push('second a')),
    withLock('b', () => steps.push('b')),
  ]);
  expect(steps).toEqual(['b', 'first a', 'second a']);
});
