import fc from 'fast-check';
import { scoreText } from '../src/index.js';
import { ImportRefusal, gridRow, readSheets } from '../src/spreadsheet/index.js';

/** A sheet from lines of cells between bars. */
const sheet = (text, name = null) => ({
  name,
  rows: text
    .trim()
    .split('\n')
    .map((line, index) => gridRow(index + 1, line.split('|')))
    .filter(Boolean),
});

function read(sheets, options) {
  const grids = typeof sheets === 'string' ? [sheet(sheets)] : sheets;
  const reading = readSheets(grids, { latestDay: '2026-12-31', ...options });
  const lines = reading.matches.map(({ playedOn, four, sets }) => {
    const [a, b, c, d] = four.map((index) => reading.names[index].name);
    return `${playedOn} ${a} ${b} v ${c} ${d} ${scoreText(sets)}`;
  });
  const causes = Object.fromEntries(reading.problems.map(({ row, message }) => [row, message]));
  return { ...reading, lines, causes };
}

function refusalOf(...input) {
  try {
    return read(...input).lines;
  } catch (error) {
    return error;
  }
}

const BOTH = ['2026-03-02 Ann Bo v Cy Di 6–3, 6–4', '2026-03-16 Ann Cy v Bo Di 6–4, 5–7, [8–10]'];
const inCase = (change, text) => text.replace(/^\s*.*/, change);

const PAIRS = `
  2026-03-02|Ann & Bo|Cy & Di|6-3 6-4
  2026-03-16|Ann & Cy|Bo & Di|6-4 5-7 8-10`;
const FOURS = `
  2026-03-02|Ann|Bo|Cy|Di|6-3 6-4
  2026-03-16|Ann|Cy|Bo|Di|6-4 5-7 8-10`;
const GAMES = `
  2026-03-02|Ann|Bo|Cy|Di|6|3|6|4
  2026-03-16|Ann|Cy|Bo|Di|6|4|5|7|8|10`;
const FOUR = 'Date|Player 1|Player 2|Player 3|Player 4';

describe.each([
  ['as written', (text) => text],
  ['in capitals', (text) => text.toUpperCase()],
  ['in lower case', (text) => text.toLowerCase()],
])('a header %s', (_, change) => {
  test.each([
    ...[
      'Date|Team A|Team B|Score',
      'Played|Pair 1|Pair 2|Result',
      'Match date|Home|Away|Final score',
      'When|Team|Team|Sets',
      'Day|Team|Opponents|Score (e.g. 6-4)',
      '|team_1|team_2|score',
    ].map((header) => header + PAIRS),
    ...[
      `${FOUR}|Score`,
      'Date|Player A|Player B|Player C|Player D|Score',
      'Date|Player 1|Partner 1|Player 2|Partner 2|Score',
      'Date|Player|Partner|Opponent 1|Opponent 2|Score',
      'Date|Player 1A|Player 1B|Player 2A|Player 2B|Score',
      'Date|A1|A2|B1|B2|Score',
      'Date|T1P1|T1P2|T2P1|T2P2|Score',
      'Date|Team 1 - Player 1|Team 1 - Player 2|Team 2 - Player 1|Team 2 - Player 2|Score',
      'Date|Player 1 (Team A)|Player 2 (Team A)|Player 1 (Team B)|Player 2 (Team B)|Score',
      'Date|Team A||Team B||Score',
      'Date|TEAM||TEAM||Score',
      '|Team A||Team B||\nDate|Player 1|Player 2|Player 1|Player 2|Score',
    ].map((header) => header + FOURS),
    ...[
      `${FOUR}|Set 1 A|Set 1 B|Set 2 A|Set 2 B|Set 3 A|Set 3 B`,
      `${FOUR}|Set 1|Set 1|Set 2|Set 2|Set 3|Set 3`,
      `${FOUR}|Set 1||Set 2||Set 3 (if needed)|`,
      `${FOUR}|1st set||2nd set||Match tiebreak|`,
      `${FOUR}|Set1_T1|Set1_T2|Set2_T1|Set2_T2|TB_T1|TB_T2`,
      `${FOUR}|teamAGame1|teamBGame1|teamAGame2|teamBGame2|teamAGame3|teamBGame3`,
      `${FOUR}|S1A|S1B|S2A|S2B|S3A|S3B`,
      `${FOUR}|Score|||||`,
      'Date|Home||Away||Set 1||Set 2||Set 3\n|Player 1|Player 2|Player 1|Player 2|Home|Away|Home|Away|Home|Away',
    ].map((header) => header + GAMES),
    `Date|TEAM|VS|TEAM|Set 1|Set 2|Set 3|Sets
     2026-03-02|Ann/Bo|vs|Cy/Di|6-3|6-4||2-0
     2026-03-16|Ann/Cy|vs|Bo/Di|6-4|5-7|8-10|1-2`,
    `Date|Team 1|Team 2|Result|Score
     2026-03-02|Ann/Bo|Cy/Di|2-0|6-3 6-4
     2026-03-16|Ann/Cy|Bo/Di|1-2|6-4 5-7 8-10`,
    `Date|Team A|Set 1|Set 2|Set 3|Team B|Set 1|Set 2|Set 3
     2026-03-02|Ann/Bo|6|6||Cy/Di|3|4
     2026-03-16|Ann/Cy|6|5|8|Bo/Di|4|7|10`,
    `Date|Team A|Team B|Set 1 B|Set 1 A|Set 2 B|Set 2 A|Set 3 B|Set 3 A|Games A|Games B
     2026-03-02|Ann/Bo|Cy/Di|3|6|4|6|0|0|12|7
     2026-03-16|Ann/Cy|Bo/Di|4|6|7|5|10|8|11|12`,
    `Timestamp|Date|Home team|Home player 1|Home player 2|Away team|Away player 1|Away player 2|Score
     2026-04-01 09:00|2026-03-02|Oaks|Ann|Bo|Elms|Cy|Di|6-3 6-4
     2026-04-01 09:01|2026-03-16|Oaks|Ann|Cy|Elms|Bo|Di|6-4 5-7 8-10`,
    `Date|Team A|Team B|Score||Player|Won|Lost|Points
     2026-03-02|Ann & Bo|Cy & Di|6-3 6-4||Bo|2|0|4
     2026-03-16|Ann & Cy|Bo & Di|6-4 5-7 8-10||Ann|1|1|2
     |||||Cy|0|2|0`,
    `Date|Team A|Team B|Score|Winner
     2026-03-02|Ann & Bo|Cy & Di|6-3 6-4|Team A
     2026-03-16|Ann & Cy|Bo & Di|6-4 5-7 8-10|Team B`,
    `Date|Team 1|Team 2|Winner|Score
     2026-03-02|Ann & Bo|Cy & Di|Ann & Bo|6-3 6-4
     2026-03-16|Ann & Cy|Bo & Di|Di / Bo|4-6 7-5 10-8`,
    `Date|Player|Partner|Opponent 1|Opponent 2|W/L|Score
     2026-03-02|Ann|Bo|Cy|Di|W|6-3 6-4
     2026-03-16|Ann|Cy|Bo|Di|L|4-6 7-5 10-8`,
    `Score|Team B|Team A|Date
     6-3 6-4|Cy/Di|Ann/Bo|2026-03-02
     6-4 5-7 8-10|Bo/Di|Ann/Cy|2026-03-16`,
    `Set 3 B|Set 3 A|Set 2 B|Set 2 A|Set 1 B|Set 1 A|playerB2|playerB1|playerA2|playerA1|Date
     ||4|6|3|6|Di|Cy|Bo|Ann|2026-03-02
     10|8|7|5|4|6|Di|Bo|Cy|Ann|2026-03-16`,
    `Date|Team 2|Team 1|Set 1||Set 2||Set 3|
     2026-03-02|Cy/Di|Ann/Bo|3|6|4|6
     2026-03-16|Bo/Di|Ann/Cy|4|6|7|5|10|8`,
    `Date|Team||Team|Score
     2026-03-02|Ann & Bo|def.|Cy & Di|6-3 6-4
     2026-03-16|Ann & Cy|lost to|Bo & Di|4-6 7-5 10-8`,
    `Date|Team A|Team B|Winner|W1|L1|W2|L2|W3|L3
     2026-03-02|Ann & Bo|Cy & Di|1|6|3|6|4
     2026-03-16|Ann & Cy|Bo & Di|2|4|6|7|5|10|8`,
  ])('is read: %s', (text) =>
    expect(read(inCase(change, text))).toMatchObject({ lines: BOTH, problems: [], warnings: [] }),
  );
});

describe('winners and losers', () => {
  test.each([
    'Date|Winner 1|Winner 2|Loser 1|Loser 2|Score\n2026-03-02|Ann|Bo|Cy|Di|6-3 6-4',
    'Date|Winner|Partner|Loser|Partner|Score\n2026-03-02|Ann|Bo|Cy|Di|6-3 6-4',
    'Date|Winning team|Score|Losing team\n2026-03-02|Ann/Bo|6-3 6-4|Cy/Di',
    'Date|W1|W2|L1|L2|Score\n2026-03-02|Ann|Bo|Cy|Di|6-3 6-4',
    'Date|Winners|Losers|W1|L1|W2|L2|W3|L3|Wsets|Lsets\n2026-03-02|Ann/Bo|Cy/Di|6|3|6|4|||2|0',
    `tourney_date|match_num|winner1_id|winner2_id|loser1_id|loser2_id|score|winner1_name|winner1_hand|winner2_name|loser1_name|loser1_ioc|loser2_name
     20260302|1|45001|45002|45003|45004|6-3 6-4|Ann|R|Bo|Cy|GBR|Di`,
  ])('%s', (text) => expect(read(text).lines).toEqual([BOTH[0]]));

  test('the score is from the winners’ side, even when the losers come first', () =>
    expect(read('Date|Losers|Winners|Score\n2026-03-02|Cy/Di|Ann/Bo|6-3 6-4').lines).toEqual([
      '2026-03-02 Cy Di v Ann Bo 3–6, 4–6',
    ]));

  test('a named winner who lost on the score is a problem', () => {
    const cause = { 2: expect.stringMatching(/named as the winner lost/) };
    expect(read('Date|Winners|Losers|Score\n2026-03-02|Cy/Di|Ann/Bo|3-6').causes).toEqual(cause);
    const { causes } = read(`Date|Team A|Team B|Score|Winner
      2026-03-02|Ann/Bo|Cy/Di|6-3|B
      2026-03-02|Ann/Bo|Cy/Di|3-6|B
      2026-03-02|Ann/Bo|Cy/Di|2-6|B`);
    expect(causes).toEqual(cause);
  });

  test('no score is turned round when as many rows are written each way', () => {
    const { lines, causes } = read(`Date|Team A|Team B|Score|Winner
      2026-03-02|Ann/Bo|Cy/Di|6-3|B
      2026-03-02|Ann/Bo|Cy/Di|2-6|B`);
    expect(lines).toEqual(['2026-03-02 Ann Bo v Cy Di 2–6']);
    expect(causes).toEqual({ 2: expect.stringMatching(/named as the winner lost/) });
  });
});

test.each([
  'Games 1|Games 2',
  'Games won|Games lost',
  'Score A|Score B',
  'Team 1 score|Team 2 score',
  'Score|Score',
])('one set a match, under %s', (header) =>
  expect(
    read(`${FOUR}|${header}|Points A|Points B\n2026-03-02|Ann|Bo|Cy|Di|4|6|0|2`).lines,
  ).toEqual(['2026-03-02 Ann Bo v Cy Di 4–6']),
);

test('a set’s own tiebreak columns are not sets', () => {
  const rows = '2026-03-02|Ann|Bo|Cy|Di|7|6|7|3|6|7|5|7';
  for (const header of ['Set 1||TB||Set 2||TB|', 'Set 1||TB 1||Set 2||TB 2|']) {
    expect(read(`${FOUR}|${header}\n${rows}`).lines).toEqual([
      '2026-03-02 Ann Bo v Cy Di 7–6, 6–7',
    ]);
  }
});

test('a deciding set under a strange heading is pointed out', () =>
  expect(
    read('Date|Team A|Team B|Set 1|Set 2|Shootout\n2026-03-02|Ann/Bo|Cy/Di|6-3|3-6|10-4').warnings,
  ).toEqual([expect.stringMatching(/“Shootout”.*deciding set/)]));

test('titles, a list of players, notes, totals and repeated headers are passed over', () =>
  expect(
    read(`Monday doubles: results and scores

      Player|Phone|Team
      ${'Somebody|555 0100|Oaks\n'.repeat(40)}
      Date|Team A|Team B|Score
      2026-03-02|Ann & Bo|Cy & Di|6-3 6-4
      2026-03-09|Rained off
      Half term
      DATE|TEAM A|TEAM B|SCORE
      2026-03-16|Ann & Cy|Bo & Di|6-4 5-7 8-10
      Total|||2`),
  ).toMatchObject({ lines: BOTH, problems: [] }));

test('a different header further down starts another table', () =>
  expect(
    read(`Date|Team A|Team B|Score
      2026-03-02|Ann & Bo|Cy & Di|6-3 6-4
      Date|Score|Losers|Winners
      2026-03-16|4-6 7-5 10-8|Ann & Cy|Bo & Di`).lines,
  ).toEqual(BOTH));

describe('what is not one doubles match a row adds nothing', () => {
  test.each([
    'Date|Player 1|Player 2|Score\n2026-03-02|Ann Reid|Cy Moss|6-3',
    'Date|Winner|Loser|Score\n03/05/2026|Reid, Ann|Moss, Cy|6-3',
    'Date|Team A|Player A|Team B|Player B|Score\n2026-03-02|Oaks|Ann|Elms|Cy|6-3',
    'Date|Team A|Team B|Score\n2026-03-02|Ann|Cy|6-3\n|Bo|Di|',
    'Date|Team A|Team B|Score\n2026-03-02|Ann/Bo|Cy/Di|6-3\n|||2-6',
    'Date|Team A|Team B|Set|Score\n2026-03-02|Ann/Bo|Cy/Di|1|6-3\n2026-03-02|Ann/Bo|Cy/Di|2|6-1',
  ])('%s', (text) => {
    const { lines, problems } = read(text);
    expect(lines).toEqual([]);
    expect(problems.length).toBe(text.split('\n').length - 1);
    for (const { message } of problems) expect(message).toMatch(/One row must hold one doubles/);
  });

  test.each([
    'Date|Team|Set 1|Set 2\n2026-03-02|Ann/Bo|6|6\n|Cy/Di|3|4',
    'Match|Date|Player|Side|Games\n1|2026-03-02|Ann|A|6\n1|2026-03-02|Bo|A|6',
    'Date|Player 1 first name|Player 1 last name|Player 2 first name|Player 2 last name|Score' +
      FOURS,
    'Date|A1|B1|A2|B2|Score' + FOURS,
    'Team 1|Team 2|Score|Team 3|Team 4|Score\nAnn/Bo|Cy/Di|6-1|Ed/Flo|Gus/Hal|6-2',
  ])('%s', (text) =>
    expect(refusalOf(text)).toMatchObject({
      code: 'COLUMNS_UNKNOWN',
      message: expect.stringMatching(/One row must hold one doubles/),
    }),
  );
});

test('a walkover that is entered as 6-0 6-0 is a problem', () =>
  expect(
    read('Date|Team A|Team B|Score|Notes\n2026-03-02|Ann/Bo|Cy/Di|6-0 6-0|Walkover').causes,
  ).toEqual({ 2: expect.stringMatching(/walkover/) }));

describe('the admin’s columns', () => {
  const columns = { date: [0], teamA: [1], teamB: [2], score: [3] };

  test.each([`Datum|Wir|Ihr|Ergebnis${PAIRS}`, `Liste\nDatum|Wir|Ihr|Ergebnis${PAIRS}`, PAIRS])(
    'are asked for, and then read %j',
    (text) => {
      const { code, details } = refusalOf(text);
      expect(code).toBe('COLUMNS_UNKNOWN');
      expect(details.sheets[0].headings[1].values).toEqual(['Ann & Bo', 'Ann & Cy']);
      expect(read(text, { columns })).toMatchObject({ lines: BOTH, problems: [] });
    },
  );

  test('replace a guess', () =>
    expect(
      read(`${FOUR}|Score${FOURS}`, {
        columns: { date: [0], teamA: [1, 3], teamB: [2, 4], score: [5] },
      }).lines[0],
    ).toBe('2026-03-02 Ann Cy v Bo Di 6–3, 6–4'));
});

describe('dates', () => {
  const dated = (...dates) =>
    `Date|Team A|Team B|Score\n${dates.map((date) => `${date}|Ann/Bo|Cy/Di|6-1`).join('\n')}`;
  const daysOf = (...input) => read(...input).matches.map(({ playedOn }) => playedOn);

  test('take their order from any date that settles it', () => {
    expect(daysOf(dated('03/05/2026', '13/05/2026'))).toEqual(['2026-05-03', '2026-05-13']);
    expect(daysOf(dated('03/05/2026', '05/13/2026'))).toEqual(['2026-03-05', '2026-05-13']);
    expect(daysOf(dated('05/05/2026', '2026-03-04'))).toEqual(['2026-05-05', '2026-03-04']);
  });

  test.each([[['03/05/2026', '04/05/2026']], [['03/05/2026', '13/05/2026', '05/14/2026']]])(
    '%j are asked about',
    (dates) => {
      expect(refusalOf(dated(...dates))).toMatchObject({
        code: 'DATES_AMBIGUOUS',
        details: { needs: 'dateOrder', example: { dmy: '2026-05-03', mdy: '2026-03-05' } },
      });
      expect(daysOf(dated(...dates), { dateOrder: 'mdy' })[0]).toBe('2026-03-05');
    },
  );

  test('that are empty take the one above, even if that one is wrong', () => {
    const { lines, causes } = read(
      dated('', '2026-03-02', '"', '31/02/2026', '', '2 Mar', '2027-01-01'),
    );
    expect(lines).toHaveLength(2);
    expect(causes).toEqual({
      2: expect.stringMatching(/no date/),
      5: expect.stringMatching(/no such date/),
      6: expect.stringMatching(/no such date/),
      7: expect.stringMatching(/needs a day, month and year/),
      8: expect.stringMatching(/still to come/),
    });
  });

  test('may stand on rows of their own, or name the sheets', () => {
    const [first, second] = ['Ann/Bo|Cy/Di|6-3 6-4', 'Ann/Cy|Bo/Di|6-4 5-7 8-10'];
    const header = 'Team A|Team B|Score';
    expect(read(`2 March 2026\n${header}\n${first}\n16 March 2026\n${second}`).lines).toEqual(BOTH);
    const sheets = [
      sheet(`${header}\n${first}`, '2 Mar 26'),
      sheet(`${header}\n${second}`, '16 Mar 26'),
    ];
    expect(read(sheets).lines).toEqual(BOTH);
  });

  test('are asked for when the table has none', () => {
    const text = 'Court|Team A|Team B|Score\n1|Ann/Bo|Cy/Di|6-1';
    expect(refusalOf(text)).toMatchObject({
      code: 'DATES_AMBIGUOUS',
      details: { needs: 'playedOn' },
    });
    expect(daysOf(text, { playedOn: '2026-03-02' })).toEqual(['2026-03-02']);
  });

  test('that the spreadsheet may have turned round are pointed out', () =>
    expect(read(dated('2026-03-05', '13/05/2026')).warnings).toEqual([
      expect.stringMatching(/swapped their day and month/),
    ]));
});

describe('sheets', () => {
  const sheets = [
    sheet('Rank|Player|Won|Lost\n1|Ann|2|0', 'Table'),
    sheet(`Date|Team A|Team B|Score${PAIRS}`, '2026'),
    sheet('Date|Winner|Loser|Score\n2026-03-02|Ann|Bo|6-1', 'Singles'),
    sheet(`${FOUR}|Score${FOURS}`, 'All'),
  ];

  test('with doubles in them are read, and a copy is pointed out', () => {
    const reading = read(sheets);
    expect(reading.sheets.map(({ isRead }) => isRead)).toEqual([false, true, false, true]);
    expect(reading.lines).toEqual([...BOTH, ...BOTH]);
    expect(reading.warnings).toEqual([expect.stringMatching(/“All” repeats matches/)]);
  });

  test('can be chosen', () => {
    expect(read(sheets, { sheets: ['All'] }).lines).toEqual(BOTH);
    expect(refusalOf(sheets, { sheets: ['Table'] }).code).toBe('COLUMNS_UNKNOWN');
    expect(refusalOf(sheets, { sheets: ['Other'] }).code).toBe('INVALID_INPUT');
  });
});

test('a grid of junk is read or refused, and nothing else', () => {
  const headings = ['Date', 'Team A', 'Team B', 'Team', 'Player 1', 'Partner', 'Winner', 'Loser'];
  const scores = ['Score', 'Set', 'Set 1', 'Set 2 A', 'TB', 'W1', 'L1', 'Set 1 note', ''];
  const values = [
    '',
    'Ann/Bo',
    'Cy/Di',
    'Ed',
    'Flo',
    '6',
    '4',
    '6-4',
    '3-6',
    'B',
    '2026-03-02',
    '3/4/26',
  ];
  const row = (cells) => fc.array(fc.constantFrom(...cells), { minLength: 3, maxLength: 8 });
  const column = fc.array(fc.nat(9), { minLength: 1, maxLength: 2 });
  const columns = fc.option(fc.record({ teamA: column, teamB: column, score: column }), {
    freq: 2,
  });
  const rows = fc.array(fc.oneof(row([...headings, ...scores]), row(values), row(values)), {
    maxLength: 8,
  });
  const property = fc.property(rows, columns, (lines, chosen) => {
    const text = lines.map((cells) => cells.join('|')).join('\n');
    const outcome = refusalOf(text, { columns: chosen });
    if (!Array.isArray(outcome) && !(outcome instanceof ImportRefusal)) throw outcome;
  });
  fc.assert(property, { seed: 13, numRuns: 3000 });
});
