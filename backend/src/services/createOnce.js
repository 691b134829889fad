/**
 * Runs `create()`, unless a record matches `key`: a `clientId` and the field that names its owner.
 * Gives `{ record, created }`. The transaction must hold that owner, so that repeats take turns.
 */
export async function createOnce(Model, key, session, create) {
  const first = key.clientId && (await Model.findOne(key).session(session).lean());
  return first ? { record: first, created: false } : { record: await create(), created: true };
}
