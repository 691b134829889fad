/** Remembers `compute(object)` for as long as that object lives. The object must not change. */
export function oncePer(compute) {
  const answers = new WeakMap();
  return (object) => answers.get(object) ?? answers.set(object, compute(object)).get(object);
}
