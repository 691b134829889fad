import { gamesThatBeat, setProblem, tiebreakSet } from '@doubles/rules';

// A set as the form holds it. `A` and `B` are games, or points in a tiebreak, and null until
// tapped. `guessed` names the side that the form filled in, which a later tap may fill again.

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

export function withScore(set, side, score) {
  const other = side === 'A' ? 'B' : 'A';
  const isOtherOpen = set[other] === null || set.guessed === other;
  return isOtherOpen
    ? { ...set, [side]: score, [other]: likelyOther(set, score), guessed: other }
    : { ...set, [side]: score, guessed: null };
}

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

export const setName = (set, index) => (set.isTiebreak ? 'Match tiebreak' : `Set ${index + 1}`);
