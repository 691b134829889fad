import { STARTING_TENTHS, fromTenths } from '@doubles/rules';

export const START_RATING = fromTenths(STARTING_TENTHS);
const STEPS = [10, 20, 25, 50, 100, 200, 250, 500, 1000];
const MOST_STEPS = 5;

/** Round ratings, lowest first, that span all of `ratings`. 1500 is always one of them. */
export function ratingTicks(ratings) {
  const [low, high] = [Math.min, Math.max].map(
    (pick) => pick(START_RATING, ...ratings) - START_RATING,
  );
  const spanOf = (step) => [Math.floor(low / step), Math.ceil(high / step)];
  const step =
    STEPS.find((each) => spanOf(each)[1] - spanOf(each)[0] <= MOST_STEPS) ?? STEPS.at(-1);
  const [first, last] = spanOf(step);
  return Array.from(
    { length: Math.max(2, last - first + 1) },
    (_, index) => START_RATING + (first + index) * step,
  );
}
