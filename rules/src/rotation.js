import maximumMatching from 'edmonds-blossom-fixed';
import { COURT_SIZE, courtOf, placesFor, strongestFirst } from './matchups.js';

// Choosing partners is a weighted matching, in which one repeat costs more than all else together.
const REPEAT_COST = 1_000_000;
// Nobody is offered a partner from further down the order than this, which keeps a huge list quick.
const REACH = 48;

const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

/** An edge for each two of `players` who are within reach, weighted against `costOf(i, j)`. */
const partnerEdges = (players, timesTogether, costOf = () => 0) =>
  players.flatMap((player, i) =>
    range(i + 1, Math.min(i + 1 + REACH, players.length)).map((j) => [
      i,
      j,
      -(REPEAT_COST * timesTogether(player.id, players[j].id) + costOf(i, j)),
    ]),
  );

const byPlayed = (first, second) => first.turns - second.turns || first.saved - second.saved;

/**
 * Those who have played least. Among equals it is whoever has waited longest and then the stronger,
 * unless sending on another of them saves a repeated partnership.
 */
function chooseWhoPlays(players, places, timesTogether) {
  const queue = strongestFirst(players)
    .sort((first, second) => byPlayed(first, second) || first.lastRound - second.lastRound)
    .slice(0, places + REACH);
  const isLevel = (player) => byPlayed(player, queue[places - 1]) === 0;
  const candidates = queue.filter((player, index) => index < places || isLevel(player));

  // A seat on the bench is one more vertex, which any of those who are level can be matched with.
  const mayRest = range(Math.max(0, places - REACH), candidates.length).filter((index) =>
    isLevel(candidates[index]),
  );
  const benchEdges = range(candidates.length, 2 * candidates.length - places).flatMap((seat) =>
    mayRest.map((index) => [index, seat, index]),
  );
  const mates = maximumMatching([...partnerEdges(candidates, timesTogether), ...benchEdges], true);
  return new Set(candidates.filter((_, index) => mates[index] < candidates.length));
}

const courtAt = (rank) => Math.floor(rank / COURT_SIZE);

/** How far two ranks are from being a pair by the first round's rule, which costs nothing. */
function changeCost(i, j) {
  // On each court, 1st and 4th add up to the same as 2nd and 3rd.
  const imbalanceOn = (court) => Math.abs(i + j - (2 * COURT_SIZE * court + 3));
  const courtsApart = courtAt(j) - courtAt(i);
  return Math.min(imbalanceOn(courtAt(i)), imbalanceOn(courtAt(j))) + 8 * courtsApart ** 2;
}

/** Courts of two pairs of ranks. A four that is whole stays together, and the rest meet by strength. */
function facePairs(pairs) {
  const isOn = (court) => (pair) => pair.every((rank) => courtAt(rank) === court);
  const isOfWholeFour = ([rank]) => pairs.filter(isOn(courtAt(rank))).length === 2;
  const sum = ([i, j]) => i + j;
  const inOrder = [
    ...pairs.filter(isOfWholeFour),
    ...pairs.filter((pair) => !isOfWholeFour(pair)).sort((a, b) => sum(a) - sum(b)),
  ];
  return range(0, pairs.length / 2)
    .map((court) => inOrder.slice(2 * court, 2 * court + 2).sort(([a], [b]) => a - b))
    .sort(([[a]], [[b]]) => a - b);
}

/**
 * The courts of a later round, from `[{ id, rating, turns, saved, lastRound }]`: the first round's
 * rule, with the least change that repeats the fewest partnerships.
 */
export function rotateCourts(players, courtLimit, timesTogether) {
  const places = placesFor(players, courtLimit);
  if (places === 0) return [];
  const chosen = chooseWhoPlays(players, places, timesTogether);
  const ranked = strongestFirst(players.filter((player) => chosen.has(player)));
  const pairs = maximumMatching(partnerEdges(ranked, timesTogether, changeCost), true)
    .map((mate, rank) => [rank, mate])
    .filter(([rank, mate]) => rank < mate);
  return facePairs(pairs).map((court) =>
    courtOf(...court.map((pair) => pair.map((rank) => ranked[rank]))),
  );
}
