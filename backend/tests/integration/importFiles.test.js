import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import iconv from 'iconv-lite';
import { serverForTests, verdict } from '../setup/harness.js';
import { newGroup } from '../support/groups.js';
import { HEADER, csvOf, importForm, manyRows, sampleFile, workbookOf } from '../support/imports.js';
import { signIn } from '../support/people.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

let preview;
let clean;
const CLEAN = sampleFile('teams-in-one-cell').toString();
const essence = ({ data, error }) =>
  error ?? [data.firstMatches, data.newPlayers, data.problems, data.warnings];

beforeAll(async () => {
  const admin = await signIn(server, 'Organiser');
  const { path } = await newGroup(admin);
  preview = (file, options) =>
    admin.attempt.post(`${path}/imports`, importForm(file, { dryRun: true, ...options }));
  clean = essence(await preview(CLEAN));
});

const withSeparator = (separator) => CLEAN.replaceAll(',', separator);

test.each([
  ['semicolons under a title', `Results, Monday group\n\n${withSeparator(';')}`],
  ['semicolons, with commas in the scores', withSeparator(';').replace(/(\d) (\d)/g, '$1, $2')],
  ['tabs, as cells are pasted', withSeparator('\t')],
  [
    'semicolons under a list of players',
    `Players\n${'Somebody\n'.repeat(30)}\n${withSeparator(';')}`,
  ],
  ['Windows-1252', iconv.encode(CLEAN.replaceAll('\n', '\r\n'), 'win1252')],
  ['UTF-8 with a byte order mark', `\ufeff${CLEAN}`],
  ['UTF-16', iconv.encode(withSeparator('\t'), 'utf16')],
  ['mixed line ends and empty rows', CLEAN.replace('\n', '\r').replace('\n', '\r\n\r\n,,,\n')],
  ['a million empty rows at the end', CLEAN + ',,,\r\n'.repeat(1_000_000)],
  ['accents only after 100 kB', CLEAN.replace('Score\n', `Score\n${'A note,,,\n'.repeat(12_000)}`)],
])('%s reads as the clean file does', async (_, file) => {
  expect(essence(await preview(file))).toEqual(clean);
});

test('a workbook’s dates, formulas, rich text and merged cells read as they look', async () => {
  const rows = CLEAN.trim()
    .split('\n')
    .map((line) => line.split(','));
  rows[1][0] = new Date('2026-03-02T23:30:00Z');
  rows[2][0] = { formula: 'A3+14', result: new Date('2026-03-16') };
  rows[3][0] = 46118;
  rows[1][1] = {
    richText: [{ text: 'Ann Reid', font: { bold: true } }, { text: ' & José Núñez' }],
  };
  rows[2][2] = { text: rows[2][2], hyperlink: 'https://example.org/' };
  const file = await workbookOf(
    { Notes: [['Bring balls']], Results: [['Monday group'], ...rows, ['Rain and wind next week']] },
    (workbook) => {
      const sheet = workbook.getWorksheet('Results');
      sheet.mergeCells('A1:D1');
      sheet.mergeCells('A6:D6');
      sheet.pageSetup.printArea = 'A1:Z1048576';
      sheet.getCell('A4').numFmt = 'dd/mm/yyyy';
    },
  );
  expect(essence(await preview(file))).toEqual(clean);
});

test('a score that the spreadsheet turned into a date or a time is explained', async () => {
  const row = (score) => [new Date('2026-03-02'), 'Ann/Bo', 'Cy/Di', score];
  const scores = [new Date('2026-06-04'), new Date('1899-12-30T06:04:00Z')];
  const { data } = await preview(
    await workbookOf({ March: [HEADER.split(','), ...scores.map(row)] }),
  );
  const message = expect.stringMatching(/turned this score into a date.*Format the column as text/);
  expect(data.problems).toEqual([2, 3].map((number) => ({ sheet: 'March', row: number, message })));
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a date cell is the same day in %s',
  async (zone) => {
    const reader = new URL('../../src/services/spreadsheet/workbookReader.js', import.meta.url);
    const script = `import { buffer } from 'node:stream/consumers'; import { readGrids } from '${reader}';
    console.log((await readGrids(await buffer(process.stdin)))[0].rows[0].cells.join());`;
    const input = await workbookOf({
      Days: [[new Date('2026-03-02'), new Date('2026-03-02T23:59Z')]],
    });
    const printed = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      input,
      env: { TZ: zone },
    });
    expect(String(printed)).toBe('2026-03-02,2026-03-02\n');
  },
);

test.each([
  ['an empty file', '', /empty/],
  ['a note', 'We played on Monday, and it rained.', /isn’t a table/],
  ['a header alone', HEADER, /no matches/],
  ['an old .xls', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), /save it as \.xlsx/],
  ['a broken workbook', 'PK\x03\x04 and no more', /save it as \.xlsx/],
  ['an unclosed quotation mark', CLEAN.replace('6-3', '"6-3'), /Row 2 has a quotation mark/],
])('%s is refused with its cause', async (_, file, cause) => {
  const answer = await preview(file);
  expect([verdict(answer), answer.error.message]).toEqual([
    '400 INVALID_INPUT',
    expect.stringMatching(cause),
  ]);
});

describe('limits', () => {
  const verdictOn = async (file) => verdict(await preview(file));

  test('20,000 matches are read, and one more is refused', async () => {
    expect((await preview(csvOf(manyRows(20_000)))).data.added).toBe(20_000);
    expect(await verdictOn(csvOf(manyRows(20_001)))).toBe('413 TOO_LARGE');
    expect(await verdictOn(csvOf(manyRows(100_000)))).toBe('413 TOO_LARGE');
  });

  test('a file over 10 MB is refused', async () => {
    expect(await verdictOn(randomBytes(10 * 1024 * 1024 + 1))).toBe('413 TOO_LARGE');
  });

  test('a small workbook that unzips past 100 MB is refused, whatever size it claims', async () => {
    const bomb = await workbookOf({ Results: manyRows(1) }, (workbook) =>
      workbook.addImage({ buffer: Buffer.alloc(101 * 1024 * 1024), extension: 'png' }),
    );
    expect(bomb.length).toBeLessThan(200_000);
    expect(await verdictOn(bomb)).toBe('413 TOO_LARGE');

    const entry = bomb.lastIndexOf('PK\x01\x02', bomb.lastIndexOf('xl/media/image1.png'));
    bomb.writeUInt32LE(1000, entry + 24);
    expect(await verdictOn(bomb)).toBe('413 TOO_LARGE');
  });
});
