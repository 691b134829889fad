import { addGuests, groupOfFour } from '../backend/tests/support/groups.js';
import { control, openTab, see, tap, tapInSheet, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const results = (page) => control(page, / (beat|v) /);
const picture = (page, name) => page.getByRole('img', { name });

test('a head-to-head lists every meeting, with sets and games, and keeps its season', async ({
  server,
  openPhone,
}) => {
  const { ann, cy, record } = await groupOfFour(server);
  await record('0-6', { playedOn: '2015-01-01' });
  for (let count = 0; count < 25; count += 1) await record('6-1', { allowDuplicate: true });
  const page = await openPhone({ as: ann, path: `/head-to-head?playerB=${cy.id}` });
  await expect(picture(page, 'Sets: Ann 25, Cy 1')).toBeVisible();
  await expect(picture(page, 'Games: Ann 150, Cy 31')).toBeVisible();

  await picture(page, 'Sets: Ann 25, Cy 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await see(page, '1 Jan 2015', { timeout: 200 });
  }).toPass({ intervals: [50] });

  await tap(page, 'Season: All time');
  await tapInSheet(page, /^2025/);
  await page.reload();
  await see(page, '25 matches: Ann won 25 and Cy won 0.');
});

test('every count of matches agrees, and names the level and unfinished ones', async ({
  server,
  openPhone,
}) => {
  const { ann, record } = await groupOfFour(server);
  for (const score of ['6-3', '2-6', '1-6', '6-3 3-6', '4-4u']) await record(score);
  const rest = '1 level and 1 unfinished with no completed set';
  const page = await openPhone({
    as: ann,
    path: '/standings',
    viewport: { width: 390, height: 1600 },
  });
  await see(page, `Neither won nor lost: ${rest}.`);

  await tap(page, 'Ratings', 'radio');
  await tap(page, /^Ann: Rank 3, Matches 5,/);
  const breakdown = text(page, 'Won 1, lost 2, 1 level, 1 unfinished with no completed set');
  await expect(breakdown.locator('../..')).toHaveText(/^Matches.*5$/);

  await tap(page, 'Cy Won 1, lost 2, 1 level');
  await see(page, `5 matches: Ann won 1, Cy won 2, ${rest}.`);
  await expect(results(page)).toHaveCount(5);
});

test('someone with no rated match is unranked, below those who have lost', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, group, record } = await groupOfFour(server);
  const [guest] = await addGuests(ann, group, 1);
  await record();
  await record('3-3u', {}, [ann, bo, cy, guest]);
  const page = await openPhone({ as: ann, path: '/standings?view=ratings' });

  await see(page, 'Unranked');
  const rows = control(page, /Rating 1\d+$/);
  await expect(rows.nth(3)).toHaveAccessibleName('Di: Rank 3, Matches 1, Rating 1484');
  await expect(rows.last()).toHaveAccessibleName('Guest 0: Matches 1, Rating 1500');
});

test('the rating chart has a scale, dates, the 1500 line and the peak', async ({
  server,
  openPhone,
}) => {
  const { ann, record } = await groupOfFour(server);
  const scores = {
    '2025-01-06': '6-1',
    '2025-02-03': '6-2',
    '2025-03-03': '1-6',
    '2025-04-07': '2-6',
  };
  for (const [playedOn, score] of Object.entries(scores)) await record(score, { playedOn });
  const page = await openPhone({ as: ann, path: `/players/${ann.id}` });

  const chart = picture(page, /^Rating history.* Peak 1530\.5: 3 Feb 2025$/);
  for (const label of ['1490', '1500', '1540', 'Peak 1530.5']) await see(chart, label);
  for (const date of ['6 Jan 2025', '7 Apr 2025']) await see(page, date);
  const line = await chart.locator('line[stroke-dasharray]').boundingBox();
  const label = await text(chart, '1500').boundingBox();
  expect(Math.abs(line.y - (label.y + label.height / 2))).toBeLessThan(2);
});

test('a closed season names its winner, and the chosen season survives a reload', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, di, path, record } = await groupOfFour(server);
  const winter = await ann.post(`${path}/seasons`, {
    name: 'Winter',
    startDate: '2024-01-01',
    endDate: '2024-03-31',
  });
  await record('6-1', { playedOn: '2024-02-05' }, [cy, di, ann, bo]);
  await record('6-2', { playedOn: '2024-02-05' }, [cy, ann, di, bo]);
  await ann.patch(`${path}/seasons/${winter.id}`, { status: 'closed' });
  const page = await openPhone({ as: ann, path: '/standings' });

  await tap(page, 'Season: 2025');
  await tapInSheet(page, /^Winter/);
  await page.reload();
  await see(page, 'Winner: Cy');
  await expect(page.getByTestId('artwork-season')).toBeVisible();

  await tap(page, 'Season: Winter');
  await tapInSheet(page, 'All time');
  await page.reload();
  await see(page, 'Every match');
  await expect(text(page, /^Winner/)).toHaveCount(0);
});

test('one’s own profile opens with no signal, though it was never opened before', async ({
  server,
  openPhone,
}) => {
  const { ann, record } = await groupOfFour(server);
  await record();
  const page = await openPhone({ as: ann });
  await see(page, 'Latest day');
  await page.evaluate('navigator.serviceWorker.ready');
  await openTab(page, 'Standings');
  await page.waitForLoadState('networkidle');
  await page.route('**/api/**', (route) => route.abort());

  await tap(page, /^Ann: Rank 1, Played/);
  await see(page, '12–7');
  await see(page, 'Opponents');
});

/** Runs in the page: each name's lines as drawn, and whether any is wrapped or cut off by its box. */
const drawnNames = (rows) =>
  rows.map((row) => {
    const lines = [...row.querySelectorAll('[dir]')].filter((node) =>
      /\p{L}{2}/u.test(node.textContent),
    );
    return {
      name: lines.map((node) => node.textContent).join(' '),
      isBroken: lines.some((node) => node.scrollWidth > node.clientWidth || node.clientHeight > 24),
    };
  });

for (const width of [320, 390]) {
  test(`long names that start alike stay apart, and none breaks, at ${width} wide`, async ({
    server,
    openPhone,
  }) => {
    const { ann, path, record } = await groupOfFour(server);
    const players = [];
    for (const displayName of [
      'Maximiliane Featherstonehaugh',
      'Maximiliane Featherstone-Smith',
      'Wolfeschlegelsteinhausenberger',
      'Wolfeschlegelsteinhausenburgen',
    ]) {
      players.push(await ann.post(`${path}/guests`, { displayName }));
    }
    await record('6-4 3-6 7-6 2-6 [10-8]', {}, players);
    const page = await openPhone({ as: ann, path: '/standings', viewport: { width, height: 844 } });

    const rows = control(page, /: Rank \d/);
    await expect(rows).toHaveCount(4);
    const names = await rows.evaluateAll(drawnNames);
    expect(names.filter(({ isBroken }) => isBroken)).toEqual([]);
    expect(new Set(names.map(({ name }) => name)).size).toBe(4);

    await openTab(page, 'Matches');
    const lines = results(page).getByText(/^[MFW][a-z.]/);
    await expect(lines).toHaveCount(4);
    await expect
      .poll(() =>
        lines.evaluateAll((nodes) => nodes.some((node) => node.scrollWidth > node.clientWidth)),
      )
      .toBe(false);
    expect(new Set(await lines.allTextContents()).size).toBe(4);
  });
}
