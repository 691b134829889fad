/**
 * Remembers `compute(object, hint)` for as long as that object lives. The object must not change,
 * and the hint must not affect the answer.
 */
export function memoize(compute) {
  const answers = new WeakMap();
  return (object, hint) =>
    answers.get(object) ?? answers.set(object, compute(object, hint)).get(object);
}
