import { replaceEqualDeep } from '@tanstack/react-query';
import { isRefusal } from '../../utils/errors';
import { changeItem } from './items';
import { KINDS } from './kinds';

const isSame = (a, b) => replaceEqualDeep(a, b) === a;

/** Whether its maker has asked for nothing new since `earlier` was read. */
const isUntouched = (latest, earlier) =>
  ['entry', 'award', 'discarded'].every((name) => isSame(latest[name], earlier[name]));

/** What a refusal does to an item. Any other failure is thrown on, for the attempt to be repeated. */
function outcomeOf(error) {
  if (error.code === 'SERVER_OUTDATED') return { postponed: error.message };
  if (!isRefusal(error)) throw error;
  const { code, message, details } = error;
  return { refusal: { code, message, details }, postponed: null, discarded: false, sameAs: null };
}

/** A refused original was never saved, so a later edit can go out in its place. */
function afterRefusal(latest, refusedEntry, outcome) {
  if (!latest || latest.discarded) return null;
  return { ...latest, sent: null, ...(isSame(latest.entry, refusedEntry) && outcome) };
}

/**
 * Takes one item a step further and resolves to it, or rejects when the attempt should be repeated.
 * `auth` pins the token, so it is never sent as anyone else. `onSaved` hears of the server's record.
 */
export async function deliver(due, auth, onSaved) {
  const { prepare, post, followUp } = KINDS[due.kind];
  await prepare?.(due, auth);
  const outgoing = await changeItem(due, (item) =>
    item && !item.deliveredAt ? { ...item, sent: item.sent ?? item.entry } : item,
  );
  if (!outgoing || outgoing.deliveredAt) return outgoing;

  let record;
  try {
    record = await post(due.groupId, { ...outgoing.sent, clientId: due.clientId }, auth);
  } catch (error) {
    const outcome = outcomeOf(error);
    return changeItem(due, (latest) => afterRefusal(latest, outgoing.sent, outcome));
  }

  const item = await changeItem(due, (latest) => latest && { ...latest, savedId: record.id });
  if (!item) return null;

  let outcome;
  try {
    onSaved(followUp ? await followUp(item, record, auth) : record);
    outcome = { deliveredAt: Date.now(), postponed: null };
  } catch (error) {
    outcome = outcomeOf(error);
  }
  return changeItem(due, (latest) =>
    latest && isUntouched(latest, item) ? { ...latest, ...outcome } : latest,
  );
}
