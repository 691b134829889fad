import { LIMITS } from '../limits.js';
import { nameKey, playerLabels } from '../names.js';
import { isId } from '../schemas/fields.js';
import { ImportRefusal, quoted } from './cells.js';

const refusal = (message) => new ImportRefusal('INVALID_INPUT', message);

/** A name cut to the longest that a guest may have, keeping the "(2)" that marks a namesake. */
export function guestNameOf(name) {
  const [, main, number = ''] = /^(.*?)( \(\d{1,4}\))?$/s.exec(name);
  return (
    [...main]
      .slice(0, LIMITS.personName.max - number.length)
      .join('')
      .trim() + number
  );
}

/** A Map from a name's key to the one player who goes by it. Namesakes are found only by label. */
function playersByKey({ players, linkedGuests, resolve }) {
  const taken = new Set(players.map(({ displayName }) => nameKey(displayName)));
  const byKey = new Map();
  // The file may still use the name that someone had as a guest.
  for (const { id, displayName } of linkedGuests) {
    const key = nameKey(displayName);
    if (byKey.has(key) && resolve(byKey.get(key)) !== resolve(id)) taken.add(key);
    if (taken.has(key)) byKey.delete(key);
    else byKey.set(key, id);
  }
  for (const [id, label] of playerLabels(players)) byKey.set(nameKey(label), id);
  return byKey;
}

/**
 * Who each of a reading's names is: `{ playerId }`, or `{ guestOf }`, the place of the name that a
 * new guest takes. The admin's `choices` come first, then `remembered`, a Map from place to id.
 */
export function identify(names, roster, choices, remembered) {
  const byKey = playersByKey(roster);
  const inFile = new Map(names.map((person) => [person.key, person]));
  const chosen = new Map(Object.entries(choices ?? {}).map(([name, to]) => [nameKey(name), to]));

  function guess({ index, key, name }) {
    const playerId =
      remembered.get(index) ?? byKey.get(key) ?? byKey.get(nameKey(guestNameOf(name)));
    return playerId ? { playerId } : { guestOf: index };
  }

  return names.map((first) => {
    const passed = new Set();
    for (let person = first; !passed.has(person);) {
      passed.add(person);
      const choice = chosen.get(person.key);
      if (choice === undefined) return guess(person);
      if (choice === null) return { guestOf: person.index };
      if (roster.find(choice)) return { playerId: choice };
      const other = inFile.get(nameKey(choice));
      if (other === person) return guess(person);
      if (!other) {
        const what = isId(choice)
          ? 'a player who isn’t in this group'
          : 'a name that isn’t in the file';
        throw refusal(`${quoted(person.name)} is matched to ${what}. Choose again.`);
      }
      person = other;
    }
    throw refusal(
      `${quoted(first.name)} is matched to a name that leads back to it. Choose again.`,
    );
  });
}
