// A "record" is one player's totals over some results. Only completed sets count.

export const isPlayed = ({ tally }) => tally.setsA + tally.setsB > 0;

export const emptyRecord = () => ({
  played: 0,
  won: 0,
  lost: 0,
  setsWon: 0,
  setsLost: 0,
  gamesWon: 0,
  gamesLost: 0,
});

/** "won", "lost" or "split", for the team on `side`. */
export function outcomeFor({ setsA, setsB }, side) {
  if (setsA === setsB) return 'split';
  return setsA > setsB === (side === 'A') ? 'won' : 'lost';
}

/** Adds a played match to the record of someone who was on `side`. */
export function addToRecord(record, tally, side) {
  const onA = side === 'A';
  const outcome = outcomeFor(tally, side);
  record.played += 1;
  if (outcome === 'won') record.won += 1;
  if (outcome === 'lost') record.lost += 1;
  record.setsWon += onA ? tally.setsA : tally.setsB;
  record.setsLost += onA ? tally.setsB : tally.setsA;
  record.gamesWon += onA ? tally.gamesA : tally.gamesB;
  record.gamesLost += onA ? tally.gamesB : tally.gamesA;
}

/** The record in a Map of records, started if it is not there yet. */
export const recordIn = (records, playerId) =>
  records.get(playerId) ?? records.set(playerId, emptyRecord()).get(playerId);

export const winPercentOf = ({ won, lost }) =>
  won + lost === 0 ? null : Math.round((won * 1000) / (won + lost)) / 10;

/** What became of all `matchCount` matches. An `unfinished` one has no completed set. */
export const breakdownOf = ({ matchCount, played, won, lost }) => ({
  won,
  lost,
  level: played - won - lost,
  unfinished: matchCount - played,
});
