import { matchFingerprint, scoreText } from '@doubles/rules';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isRefusal } from '../../services/api/client';
import { deleteMatch, getMatch, postMatch, putMatch } from '../../services/api/matches';
import { changeItem } from './items';

const isSame = (a, b) => replaceEqualDeep(a, b) === a;

/** Whether the recorder has asked for nothing new since `earlier` was read. */
const isUntouched = (latest, earlier) =>
  isSame(latest.entry, earlier.entry) && latest.discarded === earlier.discarded;

const refusalOf = ({ code, message, details }) => ({ code, message, details });

const says = (match, entry) =>
  matchFingerprint(match) === matchFingerprint(entry) &&
  scoreText(match.sets) === scoreText(entry.sets) &&
  (match.seasonId ?? null) === (entry.seasonId ?? null);

/** Carries an edit or a discard, made after the original went out, to the saved match. */
async function followUp(item, match, auth) {
  if (match.deleted) return match;
  if (item.discarded) {
    await deleteMatch(item.groupId, match.id, auth);
    return { ...match, deleted: true };
  }
  if (!item.revised || says(match, item.entry)) return match;

  const { history, ...current } = await getMatch(item.groupId, match.id, auth);
  if (current.version !== item.seenVersion && history.some(({ by }) => by !== item.userId)) {
    const message = 'Someone corrected this match before your change arrived.';
    throw Object.assign(new Error(message), {
      status: 409,
      code: 'MATCH_CHANGED',
      details: { match: current },
    });
  }
  return putMatch(item.groupId, { ...item.entry, id: match.id, version: current.version }, auth);
}

/** A refused original was never saved, so a later edit can go out in its place. */
function afterRefusal(latest, refusedEntry, error) {
  if (!latest || latest.discarded) return null;
  return {
    ...latest,
    sent: null,
    refusal: isSame(latest.entry, refusedEntry) ? refusalOf(error) : null,
  };
}

/**
 * Takes one item a step further and resolves to it, or rejects when the attempt should be repeated.
 * `auth` pins the token, so it is never sent as anyone else. `onSaved` hears of the server's match.
 */
export async function deliver(identity, auth, onSaved) {
  const outgoing = await changeItem(
    identity,
    (item) => item && { ...item, sent: item.sent ?? item.entry },
  );
  if (!outgoing) return null;

  let match;
  try {
    match = await postMatch(
      outgoing.groupId,
      { ...outgoing.sent, clientId: outgoing.clientId },
      auth,
    );
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return changeItem(identity, (latest) => afterRefusal(latest, outgoing.sent, error));
  }

  const item = await changeItem(identity, (latest) => latest && { ...latest, matchId: match.id });
  if (!item) return null;

  let outcome;
  try {
    onSaved(await followUp(item, match, auth));
    outcome = { deliveredAt: Date.now() };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    outcome = { refusal: refusalOf(error), discarded: false };
  }
  return changeItem(identity, (latest) =>
    latest && isUntouched(latest, item) ? { ...latest, ...outcome } : latest,
  );
}
