/**
 * Gives `lookUp(id)` over `findAll(ids)`. Callers who arrive while a query is running share the
 * next one, so a busy server makes few round trips and nobody gets an answer older than their call.
 */
export function batchLoader(findAll) {
  let previous = Promise.resolve();
  let next = null;

  function queueQuery() {
    const ids = new Set();
    const found = previous.then(async () => {
      next = null;
      return new Map((await findAll([...ids])).map((record) => [record._id, record]));
    });
    // A failure belongs to the callers of that query alone.
    previous = found.catch(() => {});
    return { ids, found };
  }

  return async function lookUp(id) {
    next ??= queueQuery();
    next.ids.add(id);
    return (await next.found).get(id) ?? null;
  };
}
