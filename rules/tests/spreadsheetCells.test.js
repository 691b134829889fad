import fc from 'fast-check';
import { checkInput, isDay, newMatchInput, scoreText } from '../src/index.js';
import { readDate } from '../src/spreadsheet/dateCells.js';
import { readScore } from '../src/spreadsheet/scoreCells.js';
import { readTeam } from '../src/spreadsheet/teamCells.js';

function scoreOf(cells) {
  const { sets, problem } = readScore([cells].flat());
  return problem ?? scoreText(sets);
}

describe('a score', () => {
  test.each([
    ['6-3 6-4', '6–3, 6–4'],
    ['6–3, 6–4', '6–3, 6–4'],
    ['6 - 3 ; 6 - 4.', '6–3, 6–4'],
    ['6:3,6:4', '6–3, 6–4'],
    ['6/3 6/4', '6–3, 6–4'],
    ['6-3/6-4', '6–3, 6–4'],
    ['6-3\n6-4', '6–3, 6–4'],
    ['６－３ ６−４', '6–3, 6–4'],
    ["'6-3", '6–3'],
    ['63 76(4)', '6–3, 7–6'],
    ['2-1 (6-3, 3-6, 6-2)', '6–3, 3–6, 6–2'],
    ['6-3 6-4 0-0', '6–3, 6–4'],
    ['7-6(4) 6-2', '7–6, 6–2'],
    ['7-6 (4), 6(5)-7, 7-6⁸', '7–6, 6–7, 7–6'],
    ['7-6(7-4) 7-6 (10-8)', '7–6, 7–6'],
    ['4-6 7-6(10-8)', '4–6, 7–6'],
    ['6-6 (3-7)', '6–7'],
    ['4-6 7-5 10-8', '4–6, 7–5, [10–8]'],
    ['4/6 7/5 (10-8)', '4–6, 7–5, [10–8]'],
    ['4-6 7-6 (10-8)', '4–6, 7–6, [10–8]'],
    ['4-6 7-6(3) [5-7]', '4–6, 7–6, [5–7]'],
    ['4-6 6-1 (7-3)', '4–6, 6–1, [7–3]'],
    ['4-6 6-1 MTB 6-10', '4–6, 6–1, [6–10]'],
    ['4-6 6-1 1-0(7)', '4–6, 6–1, [10–7]'],
    ['4-6 6-1 0-1 (12-10)', '4–6, 6–1, [10–12]'],
    ['6-1 1-6 6-1 1-6 11-9', '6–1, 1–6, 6–1, 1–6, [11–9]'],
    ['6-4 2-3', '6–4, 2–3 unfinished'],
    ['6-4 2-1 ret.', '6–4, 2–1 unfinished'],
    ['6-4 4-6 (unfinished)', '6–4, 4–6'],
    ['6-5', '6–5 unfinished'],
    [['6-4', '3-6', '(10-7)'], '6–4, 3–6, [10–7]'],
    [['6-4', '6-3', '-'], '6–4, 6–3'],
    [['6', '4', '6(3)', '7', '10', '8'], '6–4, 6–7, [10–8]'],
    [['6.0', '4.0', '0', '0', '', ''], '6–4'],
  ])('%j is %s', (cells, expected) => expect(scoreOf(cells)).toBe(expected));

  test.each([
    ['', /no score/],
    ['0-0', /no score/],
    ['W/O', /walkover/],
    ['6-0 6-0 (default)', /walkover/],
    ['9-1', /can’t reach 9–1/],
    ['6-4 10-8', /can’t reach 10–8/],
    ['6-4 4-6 10-9', /tiebreak can’t end 10–9/],
    ['6-4 [10-8] 6-2', /only be the last set/],
    ['4-6 7-6 (7-4)', /could be a set’s tiebreak/],
    ['6-1 6-1 6-1 6-1 6-1 6-1', /6 sets/],
    ['L 6-3 6-4', /isn’t a score/],
    ['6-46-2', /date|isn’t a score/],
    ['6-4 6', /isn’t a score/],
    [['6', '4', '6', ''], /Set 2 has the games of only one team/],
    ...['04-Jun', 'Jun-04', '4. Juni', '2026-06-04', '6/4/2026', '46177', '06:04', '06:04:00'].map(
      (cell) => [cell, /turned this score into a date/],
    ),
  ])('%j is a problem', (cells, cause) => expect(scoreOf(cells)).toMatch(cause));
});

describe('a date', () => {
  test.each([
    '2026-03-02',
    '2026/3/2',
    '2026-03-02T23:30:00.000Z',
    '2026-03-02 18:30',
    '20260302',
    '46083',
    '46083.75',
    '2 March 2026',
    'Monday, 2nd March 2026',
    'Mon 2 Mar 26',
    '02-MAR-26',
    'March 2, 2026 at 7:00 PM',
    'Mar. 2nd, 2026',
    '2. März 2026',
    'lundi 2 mars 2026',
    '2 de marzo de 2026',
    '2026年3月2日',
  ])('%s is 2 March in either order', (cell) =>
    expect(readDate(cell)).toMatchObject({ dmy: '2026-03-02', mdy: '2026-03-02' }),
  );

  test.each(['02/03/2026', '2.3.26', '2-3-2026 18:30:00', 'Mon 02/03/2026', '2. 3. 2026'])(
    '%s depends on the order',
    (cell) => expect(readDate(cell)).toMatchObject({ dmy: '2026-03-02', mdy: '2026-02-03' }),
  );

  test('that is impossible, partial or something else gives no day', () => {
    expect(readDate('31/02/2026')).toMatchObject({ dmy: null, mdy: null });
    for (const cell of ['2 Mar', 'March 2026', '2/3']) expect(readDate(cell).isPartial).toBe(true);
    for (const cell of ['Week 3', '2026', '7', 'soon']) expect(readDate(cell)).toBeNull();
  });
});

describe('a team', () => {
  test.each(['Ann & Bo', 'Ann/Bo', ' Ann  +  Bo ', 'Ann AND Bo', 'Ann\nBo'])(
    '%j is a pair',
    (cell) => expect(readTeam([cell]).names).toEqual(['Ann', 'Bo']),
  );

  test('is not split inside a name', () => {
    expect(readTeam(['Sandy Anderson and Reid, Ann']).names).toEqual([
      'Sandy Anderson',
      'Reid, Ann',
    ]);
    expect(readTeam(['Lee, "Ace" & Co', '=1+1']).names).toEqual(['Lee, "Ace" & Co', '=1+1']);
  });

  test.each([
    ['Reid, Ann'],
    ['Ann & ?'],
    ['Ann', 'TBD'],
    ['Ann/Bo/Cy'],
    ['Ann & Bo', 'Cy & Di'],
    [''],
  ])('%j is not a pair', (...cells) =>
    expect(readTeam(cells).problem).toMatch(/One row must hold one doubles match/),
  );
});

describe('junk', () => {
  const pieces = [...'0167-/:,.()[]&+ \n', '10', '2026', '7-6', '6-4 ', '1-0', 'Mar', 'ret', 'and'];
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 14 }),
  );
  const check = (arbitrary, property) =>
    fc.assert(fc.property(arbitrary, property), { seed: 13, numRuns: 5000 });

  test('gives a sentence, or sets that the form would accept', () =>
    check(fc.array(cell, { minLength: 1, maxLength: 2 }), (cells) => {
      const { sets, problem } = readScore(cells);
      const [teamA, teamB] = ['ab', 'cd'].map((pair) => [...pair].map((id) => id.repeat(24)));
      const match = { clientId: 'imported', playedOn: '2026-03-02', teamA, teamB, sets };
      if (problem) expect(problem).toMatch(/\.$/);
      else expect(checkInput(newMatchInput, match, { now: Date.now() }).problem).toBeUndefined();
    }));

  test('gives real days or none', () =>
    check(cell, (text) => {
      const { dmy, mdy } = readDate(text) ?? {};
      expect([dmy, mdy].filter((day) => day && !isDay(day))).toEqual([]);
    }));

  test('gives two names or a sentence', () =>
    check(fc.array(cell, { minLength: 1, maxLength: 2 }), (cells) => {
      const { names, problem } = readTeam(cells);
      expect(problem ? /\.$/.test(problem) : names.filter(Boolean).length === 2).toBe(true);
    }));
});
