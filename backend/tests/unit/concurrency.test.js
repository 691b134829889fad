import { setImmediate as nextTurn } from 'node:timers/promises';
import { keyedQueue } from '../../src/utils/keyedQueue.js';
import { sharedLookup } from '../../src/utils/sharedLookup.js';

test('a look-up never joins a query that began before it, and late callers share one', async () => {
  const queries = [];
  const lookUp = sharedLookup(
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
  const inTurn = keyedQueue();
  const steps = [];
  await Promise.allSettled([
    inTurn('a', async () => {
      await nextTurn();
      steps.push('first a');
      throw new Error('refused');
    }),
    inTurn('a', () => steps.push('second a')),
    inTurn('b', () => steps.push('b')),
  ]);
  expect(steps).toEqual(['b', 'first a', 'second a']);
});
