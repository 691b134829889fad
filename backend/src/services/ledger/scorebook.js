import { LRUCache } from 'lru-cache';
import { Group } from '../../models/group.model.js';
import { keyedQueue } from '../../utils/keyedQueue.js';
import { notFound } from '../../utils/Refusal.js';
import { sharedLookup } from '../../utils/sharedLookup.js';
import { changeOf, loadChanges, relinked, withChanges } from './results.js';
import { loadSetup } from './setup.js';

// A "book" is one group as of one revision: { group, roster, seasons, tournaments, results }.
// A book never changes, so a request can hold one while others write.

const CACHED_MATCHES = 1_100_000;

// Sized in matches. A player or a season takes about as much room as five of them.
const books = new LRUCache({
  maxSize: CACHED_MATCHES,
  sizeCalculation: ({ results, roster, seasons, tournaments }) =>
    50 + results.length + 5 * (roster.players.length + seasons.length) + 20 * tournaments.length,
});
const catchUpInTurn = keyedQueue();

/** The cached book, if it is at least as new as `revision`. */
export function cachedBook(groupId, revision) {
  const book = books.get(groupId);
  return book?.group.revision >= revision ? book : undefined;
}

function keep(book) {
  if (!cachedBook(book.group._id, book.group.revision)) books.set(book.group._id, book);
  return book;
}

export const forgetBook = (groupId) => books.delete(groupId);

// `group` was read before anything here is fetched, so the book is at least as new as it claims.
async function catchUp(group) {
  const old = books.get(group._id);
  const sameSetup = old?.group.setupRevision === group.setupRevision;
  const { roster, seasons, tournaments } = sameSetup ? old : await loadSetup(group._id);
  const changes = await loadChanges(group, old?.group.revision ?? 0, roster);
  const known = old?.results ?? [];
  const results = withChanges(
    old?.roster.links === roster.links ? known : relinked(known, roster),
    changes,
  );
  return keep({ group, roster, seasons, tournaments, results });
}

export const readGroup = sharedLookup((ids) => Group.find({ _id: { $in: ids } }).lean());

/** The book of a group that `readGroup` has just given, or a newer one. */
export async function bookOf(group) {
  if (!group) throw notFound();
  const cached = () => cachedBook(group._id, group.revision);
  return cached() ?? catchUpInTurn(group._id, () => cached() ?? catchUp(group));
}

export const latestBook = async (groupId) => bookOf(await readGroup(groupId));

/** The book after this process has committed `match`, which saves reading it back. */
export const bookAfter = (book, match) =>
  keep({
    ...book,
    group: { ...book.group, revision: match.revision },
    results: withChanges(book.results, new Map([changeOf(match, book.roster)])),
  });
