import { pairAverage } from './elo.js';

export const COURT_SIZE = 4;

const idsOf = (players) => players.map((player) => player.id);
const averageOf = (pair) => pairAverage(pair.map((player) => player.rating));

export const courtOf = (a, b) => ({
  teamA: idsOf(a),
  teamB: idsOf(b),
  ratingA: averageOf(a),
  ratingB: averageOf(b),
});

/** Equal ratings keep their order. */
export const strongestFirst = (players) =>
  [...players].sort((first, second) => second.rating - first.rating);

/** How many of these players fit on court. A `courtLimit` of null means as many as they fill. */
export const placesFor = (players, courtLimit) =>
  COURT_SIZE * Math.min(Math.floor(players.length / COURT_SIZE), courtLimit ?? Infinity);

/** Courts of four from `[{ id, rating }]`, strongest first: 1st and 4th against 2nd and 3rd. */
export function suggestMatchups(attendees, courtLimit) {
  const playing = strongestFirst(attendees);
  const sittingOut = playing.splice(placesFor(attendees, courtLimit));
  const courts = [];
  while (playing.length > 0) {
    const [first, second, third, fourth] = playing.splice(0, COURT_SIZE);
    courts.push(courtOf([first, fourth], [second, third]));
  }
  return { courts, sittingOut: idsOf(sittingOut) };
}
