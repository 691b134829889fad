import { listGroups } from '../services/api/groups';
import { confirmedWrite } from '../services/api/lostReply';
import { chooseGroup, chosenGroupId } from '../store/activeGroup';
import { showAlert } from '../store/overlay';
import { isRefusal } from '../utils/errors';
import { lostGroupsText } from '../utils/groupText';
import { cacheKeys, refreshGroup, queryClient } from './queryClient';

const exiting = new Set();

const cachedGroups = () => queryClient.getQueryData(cacheKeys.groups) ?? [];
const cachedGroup = (groupId) => cachedGroups().find(({ id }) => id === groupId);

function reportLoss(lost, remaining) {
  const next = remaining.find((group) => group.id === chosenGroupId()) ?? remaining[0];
  const { title, message } = lostGroupsText(lost);
  showAlert(title, next ? `${message} You are now viewing ${next.name}.` : message);
}

/** Fetches the list, and acts on what moved: this one small poll keeps every screen current. */
export async function pollGroups({ signal }) {
  const groups = await listGroups();
  if (signal.aborted) return groups;

  const lost = [];
  for (const known of cachedGroups()) {
    const latest = groups.find((group) => group.id === known.id);
    if (!latest && !exiting.has(known.id)) lost.push(known);
    if (latest) refreshGroup(known, latest);
  }
  if (lost.length > 0) reportLoss(lost, groups);

  // Whatever failed on a bad signal gets another go, now that the server has answered.
  queryClient.refetchQueries(
    { type: 'active', predicate: failedInTransit },
    { cancelRefetch: false },
  );
  return groups;
}

const failedInTransit = ({ queryKey, state }) =>
  queryKey[0] !== 'groups' && state.status === 'error' && !isRefusal(state.error);

async function editList(edit) {
  // A poll that started earlier would put the old list back.
  await queryClient.cancelQueries({ queryKey: cacheKeys.groups });
  queryClient.setQueryData(cacheKeys.groups, edit(cachedGroups()));
  queryClient.invalidateQueries({ queryKey: cacheKeys.groups });
}

/** Puts a group that the server has just returned into the list. */
export async function cacheGroup(group) {
  const before = cachedGroup(group.id);
  await editList((groups) =>
    groups.some(({ id }) => id === group.id)
      ? groups.map((known) => (known.id === group.id ? group : known))
      : [...groups, group],
  );
  if (before) refreshGroup(before, group);
}

export async function enterGroup(group) {
  await cacheGroup(group);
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
  queryClient.removeQueries({
    predicate: ({ queryKey: [kind, groupId] }) =>
      kind === 'group' && groupId && !groups.some(({ id }) => id === groupId),
  });

// Each group's `{ id, revision, setupRevision }` as the server reported it after our latest write.
const written = new Map();
export const noteGroupWrite = (revisions) => written.set(revisions.id, revisions);

const refetchList = () => queryClient.invalidateQueries({ queryKey: cacheKeys.groups });

/** Brings a group up to our latest write, once however many there were. `added` is as for `refreshGroup`. */
export async function refreshAfterWrite(groupId, added) {
  const after = written.get(groupId);
  written.delete(groupId);
  if (!after || !cachedGroup(groupId)) return refetchList();
  // A poll that started earlier would put the old revision back.
  await queryClient.cancelQueries({ queryKey: cacheKeys.groups });
  const before = cachedGroup(groupId);
  if (!before) return undefined;
  queryClient.setQueryData(cacheKeys.groups, (groups) =>
    groups.map((group) => (group.id === groupId ? { ...group, ...after } : group)),
  );
  return Promise.all([
    refreshGroup(before, after, added),
    // The list carries the group's name, code and the caller's role.
    before.setupRevision !== after.setupRevision && refetchList(),
  ]);
}

/** A write to a group, as for `confirmedWrite`. It resolves once the screens show the result. */
export async function writeToGroup(groupId, send, findResult) {
  const result = await confirmedWrite(send, findResult).catch((error) => {
    // A refusal often means that someone else has changed what the screen shows.
    if (isRefusal(error)) refetchList();
    throw error;
  });
  await refreshAfterWrite(groupId);
  return result;
}
