import fc from 'fast-check';
import { flipSet, matchFingerprint, pairingKey, saysTheSame, tiebreakSet } from '../src/index.js';
import { anyMatch, anySets, completed, forAll } from './generators.js';

const entryOf = ({ players: [a, b, c, d], playedOn, sets }) => ({
  playedOn,
  teamA: [a, b],
  teamB: [c, d],
  sets,
});

test('a match is the same from the other end of the court', () => {
  forAll(anyMatch.map(entryOf), (match) => {
    const mirrored = {
      ...match,
      teamA: [...match.teamB].reverse(),
      teamB: match.teamA,
      sets: match.sets.map(flipSet),
    };
    expect(matchFingerprint(mirrored)).toBe(matchFingerprint(match));
    expect(saysTheSame(match, mirrored)).toBe(true);
  });
});

test('a pairing is its day and teams, whatever the score', () => {
  forAll(anyMatch, anySets, fc.constantFrom(2, 3), (match, sets, seat) => {
    const key = pairingKey(entryOf(match));
    const players = [...match.players];
    [players[1], players[seat]] = [players[seat], players[1]];
    expect(pairingKey(entryOf({ ...match, sets }))).toBe(key);
    expect(pairingKey(entryOf({ ...match, players }))).not.toBe(key);
    expect(pairingKey(entryOf({ ...match, playedOn: '2020-01-01' }))).not.toBe(key);
  });
});

test('an edit of a tiebreak’s points, the season or the round says something new', () => {
  const match = {
    ...entryOf({ players: ['a', 'b', 'c', 'd'], playedOn: '2025-03-10' }),
    sets: [tiebreakSet(10, 8)],
    seasonId: null,
    tournamentMatchId: 'final',
  };
  const changes = [
    { sets: [completed(7, 6)] },
    { seasonId: 'summer' },
    { tournamentMatchId: null },
  ];
  for (const change of changes) expect(saysTheSame(match, { ...match, ...change })).toBe(false);
  expect(saysTheSame(match, { ...match, tournamentMatchId: undefined })).toBe(true);
});
