import { LRUCache } from 'lru-cache';
import { Group } from '../../models/group.model.js';
import { keyedMutex } from '../../utils/keyedMutex.js';
import { notFound } from '../../utils/HttpError.js';
import { batchLoader } from '../../utils/batchLoader.js';
import { changeOf, loadChanges, relinked, withChanges } from './results.js';
import { loadSetup } from './setup.js';

// A "scorebook" is one group as of one revision: { group, roster, seasons, tournaments, results }.
// A scorebook never changes, so a request can hold one while others write.

const CACHED_MATCHES = 1_100_000;

// Sized in matches. A player or a season takes about as much room as five of them.
const scorebooks = new LRUCache({
  maxSize: CACHED_MATCHES,
  sizeCalculation: ({ results, roster, seasons, tournaments }) =>
    50 + results.length + 5 * (roster.players.length + seasons.length) + 20 * tournaments.length,
});
const withCatchUpLock = keyedMutex();

/** The cached scorebook, if it is at least as new as `revision`. */
export function cachedScorebook(groupId, revision) {
  const scorebook = scorebooks.get(groupId);
  return scorebook?.group.revision >= revision ? scorebook : undefined;
}

function keep(scorebook) {
  if (!cachedScorebook(scorebook.group._id, scorebook.group.revision))
    scorebooks.set(scorebook.group._id, scorebook);
  return scorebook;
}

export const evictScorebook = (groupId) => scorebooks.delete(groupId);

// `group` was read before anything here is fetched, so the scorebook is at least as new as it claims.
async function catchUp(group) {
  // Erased matches leave no tombstones, so a scorebook from before them is of no use.
  const old = cachedScorebook(group._id, group.erasedAtRevision ?? 0);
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

export const readGroup = batchLoader((ids) => Group.find({ _id: { $in: ids } }).lean());

/** The scorebook of a group that `readGroup` has just given, or a newer one. */
export async function scorebookOf(group) {
  if (!group) throw notFound();
  const cached = () => cachedScorebook(group._id, group.revision);
  return cached() ?? withCatchUpLock(group._id, () => cached() ?? catchUp(group));
}

export const latestScorebook = async (groupId) => scorebookOf(await readGroup(groupId));

/** The scorebook after this process has committed `match`, which saves reading it back. */
export const scorebookAfter = (scorebook, match) =>
  keep({
    ...scorebook,
    group: { ...scorebook.group, revision: match.revision },
    results: withChanges(scorebook.results, new Map([changeOf(match, scorebook.roster)])),
  });
