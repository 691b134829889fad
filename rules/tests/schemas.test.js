import fc from 'fast-check';
import * as rules from '../src/index.js';
import { anySets, completed, forAll } from './generators.js';

const { checkInput, fieldProblems } = rules;
const schemas = Object.fromEntries(Object.entries(rules).filter(([, value]) => value.fields));
const context = { now: Date.parse('2025-03-10T12:00Z') };
const id = (number) => String(number).padStart(24, '0');
const pairs = (count) =>
  Array.from({ length: count }, (_, index) => [id(index * 2), id(index * 2 + 1)]);

const VALID = {
  signInInput: { email: 'ann@example.com', code: '012345' },
  profileInput: { displayName: '李娜', hand: 'left' },
  newGroupInput: { name: 'Monday Group', seasonName: '1', today: '2025-03-10' },
  newMatchInput: {
    clientId: 'abcd-1234',
    playedOn: '2025-03-11',
    teamA: [id(1), id(2)],
    teamB: [id(3), id(4)],
    sets: [completed(6, 3)],
  },
  newSeasonInput: { name: 'One day', startDate: '2025-03-10', endDate: '2025-03-10' },
  newTournamentInput: { name: 'Cup', teams: pairs(4) },
  attendanceSourceInput: { type: 'list' },
  analyticsEventInput: { name: 'group_joined', detail: 'code' },
};

test.each(Object.entries(VALID))('%s accepts a valid input', (name, input) => {
  expect(checkInput(schemas[name], input, context)).toEqual({ value: input });
  expect(fieldProblems(schemas[name], input, context)).toEqual({});
});

test.each([
  ['signInInput', { email: 'a@b' }, 'email'],
  ['signInInput', { code: 123456 }, 'code'],
  ['profileInput', { displayName: ' A\u200b ' }, 'displayName'],
  ['profileInput', { displayName: 'x'.repeat(31) }, 'displayName'],
  ['newGroupInput', { today: '2025-02-31' }, 'today'],
  ['newMatchInput', { playedOn: '2025-03-12' }, 'playedOn'],
  ['newMatchInput', { clientId: 'short' }, 'clientId'],
  ['newMatchInput', { teamB: [id(1), id(4)] }, 'teamB'],
  ['newMatchInput', { sets: [] }, 'sets'],
  ['newMatchInput', { sets: Array(6).fill(completed(6, 3)) }, 'sets'],
  ['newMatchInput', { sets: [completed('0x6', 3)] }, 'sets[0].gamesA'],
  ['newMatchInput', { sets: [completed(6, 3), completed(6, 5)] }, 'sets[1]'],
  ['newMatchInput', { sets: [rules.tiebreakSet(10, 8), completed(6, 3)] }, 'sets[0]'],
  ['newMatchInput', { constructor: 1 }, 'constructor'],
  ['newSeasonInput', { endDate: '2025-03-09' }, 'endDate'],
  ['newTournamentInput', { teams: pairs(3) }, 'teams'],
  ['newTournamentInput', { teams: pairs(17) }, 'teams'],
  ['newTournamentInput', { teams: [...pairs(3), [id(0), id(9)]] }, 'teams'],
  ['attendanceSourceInput', { type: 'calendar' }, 'calendarEventSeriesId'],
  ['analyticsEventInput', { detail: 'ABCD2345' }, 'detail'],
])('%s refuses %j', (name, changes, field) => {
  expect(checkInput(schemas[name], { ...VALID[name], ...changes }, context).problem.field).toBe(
    field,
  );
});

test('what people type is tidied before it is checked', () => {
  const typed = { email: ' Ann@Example.com ', code: '012 345 ' };
  expect(checkInput(rules.signInInput, typed).value).toEqual(VALID.signInInput);
});

test('a form gets each field’s problem', () => {
  expect(
    fieldProblems(rules.newSeasonInput, {
      name: ' ',
      startDate: '2025-03-10',
      endDate: '2025-01-01',
    }),
  ).toEqual({
    name: 'The season’s name needs 1 to 40 characters.',
    endDate: 'A season can’t end before it starts.',
  });
});

test('every possible score is accepted', () => {
  forAll(anySets, (sets) => {
    expect(
      checkInput(rules.newMatchInput, { ...VALID.newMatchInput, sets }, context).problem,
    ).toBeUndefined();
  });
});

test.each(Object.keys(schemas))('%s answers junk with one of our sentences', (name) => {
  const field = fc.constantFrom(...Object.keys(schemas[name].fields));
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.constantFrom([null, null], [[null]], { toString: 1 }),
  );
  const spoilt = fc.tuple(field, junk).map(([key, value]) => ({ ...VALID[name], [key]: value }));
  forAll(fc.oneof(junk, spoilt), (input) => {
    const { problem } = checkInput(schemas[name], input, context);
    if (problem) expect(problem.message).toMatch(/^[^a-z].*\.$/s);
  });
});
