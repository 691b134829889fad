import { pairAverage } from './elo.js';

const COURT_SIZE = 4;

const idsOf = (players) => players.map((player) => player.id);
const averageOf = (pair) => pairAverage(pair.map((player) => player.rating));

function courtOf([first, second, third, fourth]) {
  const [a, b] = [
    [first, fourth],
    [second, third],
  ];
  return { teamA: idsOf(a), teamB: idsOf(b), ratingA: averageOf(a), ratingB: averageOf(b) };
}

/** Courts of four from `[{ id, rating }]`, strongest first. Equal ratings keep their order. */
export function suggestMatchups(attendees) {
  const waiting = [...attendees].sort((first, second) => second.rating - first.rating);
  const courts = [];
  while (waiting.length >= COURT_SIZE) courts.push(courtOf(waiting.splice(0, COURT_SIZE)));
  return { courts, sittingOut: idsOf(waiting) };
}
