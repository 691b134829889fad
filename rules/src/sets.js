const isCompleted = (set) => set.status === 'completed';

function isFinalScore(gamesA, gamesB) {
  const high = Math.max(gamesA, gamesB);
  const low = Math.min(gamesA, gamesB);
  return (high === 6 && low <= 4) || (high === 7 && (low === 5 || low === 6));
}

function isFinalTiebreak([pointsA, pointsB]) {
  const high = Math.max(pointsA, pointsB);
  const margin = Math.abs(pointsA - pointsB);
  return high === 7 || high === 10 ? margin >= 2 : high > 7 && margin === 2;
}

/** The set that stores a match tiebreak: a completed 7–6 that keeps its points. */
export function tiebreakSet(pointsA, pointsB) {
  const [gamesA, gamesB] = pointsA > pointsB ? [7, 6] : [6, 7];
  return { gamesA, gamesB, status: 'completed', matchTiebreak: [pointsA, pointsB] };
}

function tiebreakProblem(set, isLast) {
  if (!isLast) return 'A match tiebreak can only be the last set.';
  if (!isFinalTiebreak(set.matchTiebreak)) {
    return `A match tiebreak can’t end ${set.matchTiebreak.join('–')}. It is first to 7 or 10, by two points.`;
  }
  const stored = tiebreakSet(...set.matchTiebreak);
  return isCompleted(set) && set.gamesA === stored.gamesA && set.gamesB === stored.gamesB
    ? null
    : 'A match tiebreak counts as a completed 7–6 set for the team that won it.';
}

/** Why this set's score is impossible, as a sentence, or null. */
export function setProblem(set, isLast) {
  if (set.matchTiebreak) return tiebreakProblem(set, isLast);
  if (!isCompleted(set) || isFinalScore(set.gamesA, set.gamesB)) return null;
  return `A completed set can’t end ${set.gamesA}–${set.gamesB}. It ends 6–0 to 6–4, 7–5 or 7–6. Correct it, or mark it unfinished.`;
}

/** The winner's games when the loser took `games`, or null if `games` may be the winner's. */
export function gamesThatBeat(games) {
  if (games <= 4) return 6;
  return games === 5 ? 7 : null;
}

/** Sets and games for each team, from completed sets only. A match tiebreak is one game. */
export function tallySets(sets) {
  const tally = { setsA: 0, setsB: 0, gamesA: 0, gamesB: 0 };
  for (const set of sets) {
    if (!isCompleted(set)) continue;
    const wonByA = set.gamesA > set.gamesB;
    tally[wonByA ? 'setsA' : 'setsB'] += 1;
    tally.gamesA += set.matchTiebreak ? Number(wonByA) : set.gamesA;
    tally.gamesB += set.matchTiebreak ? Number(!wonByA) : set.gamesB;
  }
  return tally;
}

export function winnerOfTally({ setsA, setsB }) {
  if (setsA === setsB) return 'none';
  return setsA > setsB ? 'A' : 'B';
}

export const matchWinner = (sets) => winnerOfTally(tallySets(sets));

export const hasUnfinishedSet = (sets) => !sets.every(isCompleted);

/** The same set as the other team saw it. */
export const flipSet = ({ gamesA, gamesB, status, matchTiebreak }) => ({
  gamesA: gamesB,
  gamesB: gamesA,
  status,
  ...(matchTiebreak && { matchTiebreak: [matchTiebreak[1], matchTiebreak[0]] }),
});

export function setText(set) {
  if (set.matchTiebreak) return `[${set.matchTiebreak.join('–')}]`;
  return `${set.gamesA}–${set.gamesB}${isCompleted(set) ? '' : ' unfinished'}`;
}

/** "6–4, 3–6, [10–8]", read from team A's side, or from B's when `side` is "B". */
export const scoreText = (sets, side = 'A') =>
  sets.map((set) => setText(side === 'B' ? flipSet(set) : set)).join(', ');
