import fc from 'fast-check';
import { emsOf, fittedName, fittedTeam } from '../src/utils/nameFit';
import { buildRoster } from '../src/utils/roster';

const rosterOf = (names) =>
  buildRoster(
    names.map((displayName, id) => ({ id, displayName, active: true, linkedGuests: [] })),
  );

function fitted(names, ems, lines) {
  const roster = rosterOf(names);
  return names.map((_, id) => fittedName(roster, id, ems, lines).join('|'));
}

test.each([
  [['Ann', 'Priya Sharma'], 8, 1, ['Ann', 'Priya Sharma']],
  [['Priya Sharma'], 5, 2, ['Priya|Sharma']],
  [['Dave Kent', 'Dave Wilson'], 4.5, 1, ['Dave K.', 'Dave W.']],
  [['Christopher Anderson', 'Christopher Andrews'], 7, 1, ['C. Anderson', 'C. Andrews']],
  [['Henrietta Lamb', 'Henry Lamb'], 5, 1, ['Henrietta', 'Henry L.']],
  [['Samantha Jones', 'Samantha Jones'], 6.2, 1, ['S. Jones (1)', 'S. Jones (2)']],
  [['Samantha Jones', 'Samantha Jones'], 6, 1, ['Jones (1)', 'Jones (2)']],
  [['Wolfeschlegelsteinhausen'], 5, 2, ['Wolfesc…']],
])('%j in %d ems and %d lines', (names, ems, lines, expected) => {
  expect(fitted(names, ems, lines)).toEqual(expected);
});

test('a right-to-left name stays isolated when it is shortened', () => {
  expect(fitted(['محمد عبد الرحمن'], 4)[0]).toMatch(/^\u2068محمد.*\u2069$/);
});

test('a short name leaves its room to a long partner', () => {
  expect(fittedTeam(rosterOf(['Bo', 'Priya Sharma']), [0, 1], 10)).toBe('Bo & Priya Sharma');
});

test('two names that start alike still fit, and still differ', () => {
  const letters = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'aimW é山'), minLength: 1, maxLength });
  const names = fc
    .tuple(letters(20), letters(9), letters(9))
    .map(([start, ...ends]) => ends.map((end) => `Al${start}${end}`.replace(/ +/g, ' ').trim()));
  fc.assert(
    fc.property(names, fc.integer({ min: 6, max: 14 }), (pair, ems) => {
      const shown = fitted(pair, ems);
      expect(shown[0]).not.toBe(shown[1]);
      expect(Math.max(...shown.map(emsOf))).toBeLessThanOrEqual(ems + 1e-9);
    }),
    { seed: 2027, numRuns: 500 },
  );
});
