import { readFile } from 'node:fs/promises';
import { groupOfFour, newGroup } from '../backend/tests/support/groups.js';
import { HEADER, sampleFile, workbookOf } from '../backend/tests/support/imports.js';
import { signIn } from '../backend/tests/support/people.js';
import { ratingsByName } from '../scripts/lib/players.js';
import {
  control,
  field,
  openTab,
  see,
  tap,
  tapInSheet,
  tapOnWeakSignal,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function chooseFile(page, name, contents) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(contents) });
}

async function download(page, button) {
  const started = page.waitForEvent('download');
  await tap(page, button);
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

async function organiser(server, guests = []) {
  const admin = await signIn(server, 'Olive');
  const { path } = await newGroup(admin);
  for (const displayName of guests) await admin.post(`${path}/guests`, { displayName });
  return { admin, path, ratings: () => ratingsByName(admin, path) };
}

test('a new group goes from a file to the standings, and undoes it', async ({
  server,
  openPhone,
}) => {
  const { admin, ratings } = await organiser(server);
  const page = await openPhone({ as: admin });
  await tap(page, 'Import past matches');
  await chooseFile(page, 'Résultats.csv', sampleFile('winners-first'));
  await see(page, '3 matches to add');
  await see(page, '2 Mar 2026 – 6 Apr 2026 · 4 new guests');
  await see(page, '[10]');
  expect(await ratings()).toEqual({ Olive: 1500 });

  await tapOnWeakSignal(control(page, 'Import 3 matches'), 'POST', '**/imports');
  await see(page, '3 matches imported.');
  await see(page, '1452');

  await openTab(page, 'Settings');
  await tap(page, 'Group settings');
  await tap(page, 'Import past matches');
  await tap(page, 'Undo Résultats.csv');
  await tapOnWeakSignal(control(page, 'Undo import'), 'DELETE', '**/imports/*');
  await see(page, 'The import is undone.');
  await expect(text(page, 'Earlier imports')).toHaveCount(0);
  expect(await ratings()).toEqual({ Olive: 1500 });
});

test('pasted cells: the admin is asked about columns, dates and names', async ({
  server,
  openPhone,
}) => {
  const { admin, path, ratings } = await organiser(server, ['Dave Kent', 'Dave Wilson']);
  const page = await openPhone({ as: admin, path: '/import' });
  await tap(page, 'Paste cells');
  await field(page, 'Cells from your spreadsheet').fill(
    [
      '03/05/2026\tDave & J. Smith\tZoë & Di\t6-1',
      '04/05/2026\tDave & John Smith\tZoë & The Boss\t6-2',
      '04/05/2026\tDave & John Smith\tZoë & Di\tW/O',
    ].join('\n'),
  );
  await tap(page, 'Read the cells');
  await tap(page, 'Choose the columns');
  await tapInSheet(page, 'Use these columns');
  await see(page, /^Choose one/);
  for (const choice of ['A: Date', 'B: Team A', 'C: Team B', 'D: Score']) {
    await tap(page, `Column ${choice}`, 'checkbox');
  }
  await tapInSheet(page, 'Use these columns');
  await tap(page, 'Day first: 3 May 2026');

  await expect(control(page, 'Dave is Dave Kent')).toBeVisible();
  await tap(page, 'Dave is Dave Wilson');
  await tap(page, 'J. Smith is John Smith');
  await page.getByRole('button', { name: /^The Boss/ }).tap();
  await page.getByRole('dialog').getByRole('button', { name: /Olive/ }).tap();
  await see(page, 'Olive, in the group · 1 match');
  await see(page, 'Row 3');

  await tap(page, 'Back');
  await tapInSheet(page, 'Stay');
  await tap(page, 'Import 2 matches, leave out 1 row');
  await see(page, '2 matches imported.');
  expect(Object.keys(await ratings()).slice(3)).toEqual(['John Smith', 'Zoë', 'Di']);
  expect(await ratings()).toMatchObject({ 'Dave Kent': 1500, 'Dave Wilson': 1530.9 });
  expect((await admin.get(`${path}/matches`)).items[0].playedOn).toBe('2026-05-04');
});

test('a workbook’s sheets are chosen, and a table with no dates is given one', async ({
  server,
  openPhone,
}) => {
  const { admin } = await organiser(server);
  const page = await openPhone({ as: admin, path: '/import' });
  const match = ['Ann/Bo', 'Cy/Di', '6-1'];
  const sheets = {
    Spring: [HEADER.split(','), [new Date('2026-03-02'), ...match]],
    Finals: [['Team A', 'Team B', 'Score'], match, match],
  };
  await chooseFile(page, 'club.xlsx', await workbookOf(sheets));
  await field(page, 'Played on').fill('2026-06-20');
  await tap(page, 'Use this day');
  await see(page, '3 matches to add');
  await page.getByRole('checkbox', { name: /^Spring/ }).tap();
  await see(page, '2 matches to add');
});

test('an unreadable file says why, and the template that it offers can be imported', async ({
  server,
  openPhone,
}) => {
  const { admin } = await organiser(server);
  const page = await openPhone({ as: admin, path: '/import' });
  await chooseFile(page, 'scan.pdf', '%PDF-1.7');
  await see(page, /save it as \.xlsx or CSV/);
  const template = await download(page, 'Get a template');

  await tap(page, 'Choose another file');
  await page.context().setOffline(true);
  await chooseFile(page, template.name, `${template.bytes}2026-03-02,Ann,Bo,Cy,Di,6,1,,,,\n`);
  await see(page, /This needs a connection/);
  await page.context().setOffline(false);
  await see(page, '1 match to add', { timeout: 30_000 });
});

test('a member exports the history from Settings', async ({ server, openPhone }) => {
  const { bo, record } = await groupOfFour(server);
  await record('6-3 2-1u');
  const page = await openPhone({ as: bo });
  await openTab(page, 'Settings');
  await tap(page, 'Export history');

  const csv = await download(page, 'Export a CSV file');
  expect(csv.name).toMatch(/^monday-group-.*\.csv$/);
  expect(String(csv.bytes)).toContain('2025-03-10,Ann,Bo,Cy,Di,6,3,,2,1,unfinished');
  const workbook = await download(page, 'Export a workbook');
  expect([workbook.name.slice(-5), workbook.bytes.toString('latin1', 0, 2)]).toEqual([
    '.xlsx',
    'PK',
  ]);
});
