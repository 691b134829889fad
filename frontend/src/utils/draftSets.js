import {
  gamesThatBeat,
  hasUnfinishedSet,
  matchWinner,
  setProblem,
  tiebreakSet,
} from '@doubles/rules';

// A set as the form holds it. `A` and `B` are games, or points in a tiebreak, and null until
// tapped. `guessed` names the side that the form filled in, which a later tap may fill again.
// `statusBy` is "player" once the status has been tapped, or "form" if the form has marked it.

export const blankSet = (isTiebreak = false) => ({
  A: null,
  B: null,
  status: 'completed',
  isTiebreak,
  guessed: null,
});

export const isBlank = (set) => set.A === null && set.B === null;
const isWhole = (set) => set.A !== null && set.B !== null;

/** The other team's likely score after a tap on `score`, or null if that can't be told. */
function likelyOther({ isTiebreak, status }, score) {
  if (status !== 'completed') return null;
  if (isTiebreak) return score < 10 ? Math.max(10, score + 2) : null;
  // A losing 6 looks like a winning one, so 7–6 is entered from its 7.
  return score === 7 ? 6 : gamesThatBeat(score);
}

function withGames(set, side, score) {
  const other = side === 'A' ? 'B' : 'A';
  const isOtherOpen = set[other] === null || set.guessed === other;
  return isOtherOpen
    ? { ...set, [side]: score, [other]: likelyOther(set, score), guessed: other }
    : { ...set, [side]: score, guessed: null };
}

/**
 * The set after a tap on a score. On an evening of timed sets, which is `afterUnfinished`, two
 * scores short of six mark it unfinished. A 6–5 may be a slip for 7–5, so that is still questioned.
 */
export function withScore(set, side, score, { afterUnfinished } = {}) {
  const unmarked = set.statusBy === 'form' ? { ...set, status: 'completed', statusBy: null } : set;
  const next = withGames(unmarked, side, score);
  const isShort = !next.isTiebreak && isWhole(next) && Math.max(next.A, next.B) < 6;
  return afterUnfinished && isShort && next.status === 'completed' && !next.statusBy
    ? { ...next, status: 'unfinished', statusBy: 'form' }
    : next;
}

/** The form's guess was a winning score, so it goes when the set turns out to be unfinished. */
export const withStatus = (set, status) => ({
  ...set,
  status,
  statusBy: 'player',
  ...(status === 'unfinished' && set.guessed && { [set.guessed]: null }),
});

export const toStoredSet = ({ A, B, status, isTiebreak }) =>
  isTiebreak ? tiebreakSet(A, B) : { gamesA: A, gamesB: B, status };

export function fromStoredSet({ gamesA, gamesB, status, matchTiebreak }) {
  const [A, B] = matchTiebreak ?? [gamesA, gamesB];
  return { A, B, status, isTiebreak: Boolean(matchTiebreak), guessed: null };
}

/** Why a set with both scores can't be right, or null. The form keeps a tiebreak last. */
export const scoreProblem = (set) => (isWhole(set) ? setProblem(toStoredSet(set), true) : null);

/** The index of the first set that is begun but not fit to save, or -1. */
export const firstFaultySet = (sets) =>
  sets.findIndex((set) => !isBlank(set) && (!isWhole(set) || scoreProblem(set)));

export const storedSets = (sets) => sets.filter((set) => !isBlank(set)).map(toStoredSet);

/** Whether the sets so far are all completed and level, which is when a match tiebreak is played. */
export function isLevel(sets) {
  if (firstFaultySet(sets) >= 0) return false;
  const played = storedSets(sets);
  return played.length > 0 && !hasUnfinishedSet(played) && matchWinner(played) === 'none';
}

export const setName = (set, index) => (set.isTiebreak ? 'Match tiebreak' : `Set ${index + 1}`);
