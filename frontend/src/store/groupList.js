import { isRefusal } from '../services/api/client';
import { listGroups } from '../services/api/groups';
import { chooseGroup, chosenGroupId } from './activeGroup';
import { inform } from './overlay';
import { cacheKeys, refreshGroup, serverCache } from './serverCache';

const exiting = new Set();

const cachedGroups = () => serverCache.getQueryData(cacheKeys.groups) ?? [];

function reportLoss(lost, remaining) {
  const next = remaining.find((group) => group.id === chosenGroupId()) ?? remaining[0];
  const names = lost.map((group) => group.name).join(' or ');
  inform(
    `You are no longer in ${names}`,
    `Your matches and rating are kept there. To come back, ask one of its admins for a new invitation.${next ? ` You are now viewing ${next.name}.` : ''}`,
  );
}

/** Fetches the list, and acts on what moved: this one small poll keeps every screen current. */
export async function pollGroups({ signal }) {
  const groups = await listGroups();
  if (signal.aborted) return groups;

  const lost = [];
  for (const known of cachedGroups()) {
    const latest = groups.find((group) => group.id === known.id);
    if (!latest && !exiting.has(known.id)) lost.push(known);
    if (latest && latest.revision !== known.revision) refreshGroup(known.id);
  }
  if (lost.length > 0) reportLoss(lost, groups);

  // Whatever failed on a bad signal gets another go, now that the server has answered.
  serverCache.refetchQueries(
    { type: 'active', predicate: failedInTransit },
    { cancelRefetch: false },
  );
  return groups;
}

const failedInTransit = ({ queryKey, state }) =>
  queryKey[0] !== 'groups' && state.status === 'error' && !isRefusal(state.error);

async function editList(edit) {
  // A poll that started earlier would put the old list back.
  await serverCache.cancelQueries({ queryKey: cacheKeys.groups });
  serverCache.setQueryData(cacheKeys.groups, edit(cachedGroups()));
  serverCache.invalidateQueries({ queryKey: cacheKeys.groups });
}

/** Puts a group that the server has just returned into the list. */
export async function keepGroup(group) {
  await editList((groups) =>
    groups.some(({ id }) => id === group.id)
      ? groups.map((known) => (known.id === group.id ? group : known))
      : [...groups, group],
  );
  refreshGroup(group.id);
}

export async function enterGroup(group) {
  await keepGroup(group);
  chooseGroup(group.id);
}

/** Leaves or deletes a group through `call`. Losing it this way needs no announcement. */
export async function exitGroup(groupId, call) {
  exiting.add(groupId);
  try {
    await call(groupId);
    await editList((groups) => groups.filter(({ id }) => id !== groupId));
  } finally {
    exiting.delete(groupId);
  }
}

/** Drops what is cached of any group that is not among `groups`. */
export const dropOtherGroups = (groups) =>
  serverCache.removeQueries({
    predicate: ({ queryKey: [kind, groupId] }) =>
      kind === 'group' && groupId && !groups.some(({ id }) => id === groupId),
  });

/** After a write: the list carries the role and revision, and the rest hangs off the group. */
export const refreshAfterWrite = (groupId) =>
  Promise.all([
    refreshGroup(groupId),
    serverCache.invalidateQueries({ queryKey: cacheKeys.groups }),
  ]);
