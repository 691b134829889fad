import { currentUserId } from './account';
import { persistedStore } from './persisted';

const useDrafts = persistedStore('drafts', { byKey: {} });

// A group has one draft of a new match, and one for each match that is being corrected.
const keyOf = (groupId, matchId) => `${currentUserId()}/${groupId}/${matchId ?? 'new'}`;

export const readDraft = (groupId, matchId) => useDrafts.getState().byKey[keyOf(groupId, matchId)];

/** Writing `undefined` removes the draft. */
export const writeDraft = (groupId, matchId, draft) =>
  useDrafts.setState(({ byKey }) => ({ byKey: { ...byKey, [keyOf(groupId, matchId)]: draft } }));

export const dropDraftsOf = (userId) =>
  useDrafts.setState(({ byKey }) => ({
    byKey: Object.fromEntries(
      Object.entries(byKey).filter(([key]) => !key.startsWith(`${userId}/`)),
    ),
  }));
