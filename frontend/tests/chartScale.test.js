import fc from 'fast-check';
import { ratingTicks } from '../src/utils/chartScale';

test('a chart’s scale spans every rating in a few round steps, 1500 among them', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 600, max: 2600 })), (ratings) => {
      const ticks = ratingTicks(ratings);
      expect(ticks).toContain(1500);
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
      expect(ratings.filter((rating) => rating < ticks[0] || rating > ticks.at(-1))).toEqual([]);
    }),
    { seed: 2027 },
  );
});
