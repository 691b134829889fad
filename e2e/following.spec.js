import { addGuests, groupOfFour } from '../backend/tests/support/groups.js';
import { control, see, tap, tapInSheet, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const results = (page) => control(page, / beat /);

test('Matches filters by player and season, and its address keeps the filter', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, group, record } = await groupOfFour(server);
  const [guest] = await addGuests(ann, group, 1);
  await record('6-1');
  await record('6-2', {}, [ann, bo, cy, guest]);
  await record('6-3', { playedOn: '2024-06-01' });
  const page = await openPhone({ as: ann, path: '/matches' });
  await expect(results(page)).toHaveCount(3);

  await tap(page, 'Player: All players');
  await tapInSheet(page, /^Di/);
  await expect(results(page)).toHaveCount(2);
  await tap(page, 'Season: All time');
  await tapInSheet(page, /^2025/);
  await page.reload();

  await expect(results(page)).toHaveCount(1);
  await expect(results(page)).toHaveAccessibleName(/6–1/);
});

test('a long scorebook pages to its first match while drawing only a window of it', async ({
  server,
  openPhone,
}) => {
  const { ann, record } = await groupOfFour(server);
  await record('6-0', { playedOn: '2015-01-01' });
  await Promise.all(Array.from({ length: 300 }, () => record('6-1', { allowDuplicate: true })));
  const page = await openPhone({ as: ann, path: '/matches' });
  await results(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await see(page, '1 Jan 2015', { timeout: 200 });
  }).toPass({ intervals: [50] });

  await expect.poll(() => results(page).count()).toBeLessThan(100);
});

test('a profile reads by touch, and leads to the record with and against a partner', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, di, record } = await groupOfFour(server);
  await record('6-3 6-4', { playedOn: '2025-03-03' });
  await record('2-6 1-2u', {}, [ann, cy, bo, di]);
  const page = await openPhone({ as: ann, path: '/standings' });
  await tap(page, 'About Sets, Set difference');
  await see(page, /^Completed sets won, less those lost/);
  await tap(page, 'OK');

  await tap(page, /^Ann: /);
  await see(page, '14–13');
  await page.getByRole('img', { name: /^Rating history/ }).tap();
  await see(page, '3 Mar 2025');
  await see(page, '1516');

  await tap(page, 'Bo Won 1, lost 0');
  await page.reload();
  await see(page, '1 match: they won 1 and lost 0.');
  await tap(page, 'As opponents', 'radio');
  await see(page, '1 match: Ann won 0 and Bo won 1.');
  await expect(text(page, 'Unfinished')).toHaveCount(1);
});

test('a pull on the list fetches a new result without waiting', async ({ server, openPhone }) => {
  const { bo, record } = await groupOfFour(server);
  const page = await openPhone({ as: bo, path: '/matches' });
  await see(page, 'No matches yet');
  await record('6-3');

  const touch = await page.context().newCDPSession(page);
  for (const [type, y] of [
    ['touchStart', 200],
    ['touchMove', 300],
    ['touchMove', 400],
  ]) {
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 30, y }] });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(results(page)).toHaveCount(1, { timeout: 5000 });
});
