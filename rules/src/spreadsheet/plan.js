import { addDays } from '../dates.js';
import { matchFingerprint } from '../duplicates.js';
import { LIMITS } from '../limits.js';
import { couldHavePlayed } from '../membership.js';
import { lineUpProblem } from '../schemas/matches.js';
import { isClosedToNewMatch, openSeasonOn } from '../seasons.js';
import { remembering } from './cells.js';
import { guestNameOf, identify } from './people.js';
import { SAME_PLAYER_TWICE } from './table.js';

const RETIRED_AFTER_DAYS = 365;

/** Gives a function that takes a match off the `stored` ones, and says whether it was there. */
function countingOff(stored) {
  const unclaimed = new Map();
  for (const prints of stored) {
    const claim = { isTaken: false };
    for (const print of prints) {
      if (!unclaimed.has(print)) unclaimed.set(print, []);
      unclaimed.get(print).push(claim);
    }
  }
  return (match) => {
    const claims = unclaimed.size > 0 && unclaimed.get(matchFingerprint(match));
    while (claims?.at?.(-1)?.isTaken) claims.pop();
    const claim = claims && claims.pop();
    return Boolean(claim && Object.assign(claim, { isTaken: true }));
  };
}

function problemFinder(names, people, { roster, seasons }) {
  const isClosed = remembering((playedOn) => isClosedToNewMatch(seasons, { playedOn }));
  const players = people.map(({ playerId }) => playerId && roster.find(playerId));
  const isTooShort = people.map(
    ({ guestOf }) => guestOf >= 0 && [...names[guestOf].name].length < LIMITS.personName.min,
  );
  return ({ playedOn, four }) => {
    if (isClosed(playedOn)) return 'This date is in a closed season. Reopen the season to add it.';
    if (four.some((index) => isTooShort[index])) {
      return `A new player’s name needs at least ${LIMITS.personName.min} characters.`;
    }
    // A retired guest may well have come back, and the file is the evidence.
    const hadLeft = (player) => player && !player.guest && !couldHavePlayed(player, playedOn);
    return four.some((index) => hadLeft(players[index]))
      ? 'One of these players had left the group by this date.'
      : null;
  };
}

function sortOut({ names, matches }, people, group) {
  const ids = people.map(({ playerId, guestOf }) =>
    playerId ? group.roster.resolve(playerId) : `new-${guestOf}`,
  );
  const isThere = countingOff(group.stored);
  const problemOf = problemFinder(names, people, group);
  const sorted = { added: [], known: [], problems: [] };
  for (const match of matches) {
    const [a1, a2, b1, b2] = match.four.map((index) => ids[index]);
    const teams = { teamA: [a1, a2], teamB: [b1, b2] };
    const isFour = !lineUpProblem(teams.teamA, teams.teamB);
    if (isFour && isThere({ ...match, ...teams })) {
      sorted.known.push(match);
      continue;
    }
    const message = isFour ? problemOf(match) : SAME_PLAYER_TWICE;
    if (message) sorted.problems.push({ sheet: match.sheet, row: match.row, message });
    else sorted.added.push(match);
  }
  return sorted;
}

/**
 * Who a name was in an earlier import is taken again only if this file repeats one of their matches.
 * Otherwise it is another file, whose "Dave" may be another Dave.
 */
function identifyAndSort(reading, group, choices) {
  const attempt = (remembered) => {
    const people = identify(reading.names, group.roster, choices, remembered);
    return { people, ...sortOut(reading, people, group) };
  };
  const hopeful = attempt(group.remembered);
  const proven = new Set(hopeful.known.flatMap(({ four }) => four));
  const kept = [...group.remembered].filter(([index]) => proven.has(index));
  return kept.length === group.remembered.size ? hopeful : attempt(new Map(kept));
}

function newGuests(names, people, added, today) {
  const lastDays = new Map();
  for (const { four, playedOn } of added) {
    for (const { guestOf } of four.map((index) => people[index])) {
      if (guestOf >= 0 && !(lastDays.get(guestOf) > playedOn)) lastDays.set(guestOf, playedOn);
    }
  }
  const activeFrom = addDays(today, -RETIRED_AFTER_DAYS);
  return [...lastDays].map(([index, lastDay]) => ({
    index,
    name: guestNameOf(names[index].name),
    active: lastDay >= activeFrom,
  }));
}

/**
 * What a reading would do to a group: `{ people, guests, added, alreadyThere, problems }`. The group
 * is `{ roster, seasons, today, remembered, stored }`, where `stored` has a list of fingerprints
 * for each match that the file may repeat.
 */
export function planImport(reading, group, choices) {
  const { people, added, known, problems } = identifyAndSort(reading, group, choices);
  const seasonIdOn = remembering((day) => openSeasonOn(group.seasons, day)?.id ?? null);
  const places = new Map(reading.sheets.map(({ name }, place) => [name, place]));
  return {
    people,
    guests: newGuests(reading.names, people, added, group.today),
    added: added.map((match) => ({ ...match, seasonId: seasonIdOn(match.playedOn) })),
    alreadyThere: known.length,
    problems: [...reading.problems, ...problems].sort(
      (a, b) => places.get(a.sheet) - places.get(b.sheet) || a.row - b.row,
    ),
  };
}
