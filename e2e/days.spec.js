import sharp from 'sharp';
import { groupOfFour } from '../backend/tests/support/groups.js';
import { control, enterWin, openTab, see, tap, text } from './support/actions.js';
import { clubOfFourteen } from './support/evening.js';
import { expect, test } from './support/fixtures.js';
import { today } from './support/today.js';

const results = (page) => control(page, /^(?!Biggest).* (beat|v) /);

/** Gives the page a phone's share sheet, which Chromium on a desktop lacks, and reads what it got. */
async function withShareSheet(page) {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ text: message, files }) => {
      if (!navigator.userActivation.isActive) throw new DOMException('', 'NotAllowedError');
      if (window.dismissesSheet) throw new DOMException('', 'AbortError');
      window.shared = message ?? [...new Uint8Array(await files[0].arrayBuffer())];
    };
  });
  await page.reload();
  return async () => {
    await expect.poll(() => page.evaluate('Boolean(window.shared)')).toBe(true);
    const shared = await page.evaluate('window.shared');
    await page.evaluate('window.shared = null');
    return shared;
  };
}

/** Ann and Bo win on one Monday. On the next they lose, and then stop at 3–3. */
async function twoMondays(server) {
  const group = await groupOfFour(server);
  await group.record('6-3', { playedOn: '2025-03-03' });
  const upset = await group.record('4-6');
  await group.record('3-3u');
  return { ...group, upset };
}

test('the Clubhouse leads with the latest day and my change, and opens its page', async ({
  server,
  openPhone,
}) => {
  const { ann } = await twoMondays(server);
  const page = await openPhone({ as: ann });
  const card = control(page, /^10 Mar 2025\. 2 matches · 4 players\. Your rating −17\.5/);
  await expect(card).toBeInViewport({ ratio: 1 });
  await card.tap();

  for (const visit of [async () => {}, () => page.reload()]) {
    await visit();
    await see(page, 'Cy and Di');
    await expect(
      control(page, /^Biggest upset Cy & Di beat Ann & Bo .*45\.4% chance$/),
    ).toBeVisible();
    await expect(control(page, 'Cy: Won 1, Lost 0, Rating change +17.5')).toBeVisible();
    await expect(control(page, 'Bo: Won 0, Lost 1, Rating change −17.5')).toBeVisible();
    await see(page, 'Neither won nor lost: 1 unfinished with no completed set.');
    await expect(results(page)).toHaveCount(2);
  }
});

test('a day from before the cached list is fetched, and a wrong date says so', async ({
  server,
  openPhone,
}) => {
  const { ann, record, play } = await clubOfFourteen(server);
  await record('6-0', { playedOn: '2025-01-06' });
  await play(31, '2025-03-10');
  const page = await openPhone({ as: ann, path: '/days/2025-01-06' });
  await expect(control(page, 'Ann: Won 1, Lost 0, Rating change +16')).toBeVisible();

  await page.goto('/');
  await see(page, '31 matches · 14 players');
  await page.goto('/days/2025-01-07');
  await see(page, 'No matches on 7 Jan 2025');
  await page.goto('/days/soon');
  await see(page, 'That isn’t a date');
});

test('a day in Matches opens its page, where a Pending match counts once it is saved', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, di, record } = await groupOfFour(server);
  await record('6-1', { playedOn: today() }, [ann, cy, bo, di]);
  const page = await openPhone({ as: ann });
  await see(page, 'Latest day');
  await page.route('**/matches', (route) => route.abort());
  await enterWin(page);
  await tap(page, 'Save match');
  await see(page, 'Pending');
  await tap(page, 'Back');

  await openTab(page, 'Matches');
  await tap(page, /^Today/);
  await see(page, '1 Pending match is not counted yet.');
  await expect(results(page)).toHaveCount(2);
  await expect(control(page, 'Ann: Won 1, Lost 0, Rating change +16')).toBeVisible();

  await page.unroute('**/matches');
  await page.reload();
  await expect(control(page, 'Ann: Won 2, Lost 0, Rating change +32')).toBeVisible();
  await expect(text(page, /not counted yet/)).toHaveCount(0);
});

test('the evening is in the chat in three taps, the last being the chat itself', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, group } = await twoMondays(server);
  const page = await openPhone({ as: ann });
  const shared = await withShareSheet(page);
  await page.evaluate(
    "window.taps = 0; addEventListener('touchend', () => (window.taps += 1), true)",
  );

  await tap(page, 'Share the day');
  await tap(page, 'Share as text, with a link');

  const message = await shared();
  const link = `${server.url}/groups/${group.id}/days/2025-03-10`;
  expect(await page.evaluate('window.taps')).toBe(2);
  expect(message.split('\n')).toEqual([
    '🎾 Monday Group',
    '10 Mar 2025, 2 matches',
    '',
    'Cy & Di beat Ann & Bo 6–4',
    'Ann & Bo v Cy & Di 3–3 unfinished',
    '',
    'Biggest climbers: Cy and Di, +17.5',
    'Biggest upset: Cy & Di over Ann & Bo, with a 45.4% chance',
    '',
    'Won–lost and rating change',
    'Cy: 1–0, +17.5',
    'Di: 1–0, +17.5',
    'Ann: 0–1, −17.5',
    'Bo: 0–1, −17.5',
    '',
    link,
  ]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await see(await openPhone({ as: bo, path: link }), 'Biggest upset');
});

for (const count of [4, 24]) {
  test(`a picture of ${count} results is sharp and a shape that a chat shows, from any phone`, async ({
    server,
    openPhone,
  }) => {
    const { ann, play } = await clubOfFourteen(server);
    await play(count, '2025-03-10');
    const pictures = [];
    for (const phone of [
      {},
      { viewport: { width: 320, height: 640 }, colorScheme: 'dark', textSize: 24 },
    ]) {
      const page = await openPhone({ as: ann, ...phone });
      const shared = await withShareSheet(page);
      await tap(page, 'Share the day');
      await tap(page, 'Share as a picture');
      pictures.push(sharp(Buffer.from(await shared())));
    }

    const [size, otherSize] = await Promise.all(
      pictures.map((picture) =>
        picture.metadata().then(({ width, height }) => ({ width, height })),
      ),
    );
    expect(otherSize).toEqual(size);
    expect(size.width).toBeGreaterThanOrEqual(1200);
    expect(size.height / size.width).toBeGreaterThan(1);
    expect(size.height / size.width).toBeLessThan(1.75);
    // The scene's sunset is the only red in the top right corner.
    const corner = await pictures[0]
      .extract({ left: size.width - 500, top: 100, width: 400, height: 120 })
      .toBuffer();
    expect((await sharp(corner).stats()).channels[0].mean).toBeGreaterThan(120);
  });
}

test('a match, the table and a head-to-head are shared, each with a link back to it', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, upset } = await twoMondays(server);
  const page = await openPhone({ as: ann });
  const shared = await withShareSheet(page);
  const reader = await openPhone({ as: bo });
  const subjects = [
    [`/matches/${upset.id}`, 'this match', 'Cy: +17.5, to 1501.5', 'Cy & Di won'],
    ['/standings?seasonId=all', 'the table', '3. Ann: 1–1, 1498.5', 'Every match'],
    [`/head-to-head?playerB=${cy.id}`, 'this head-to-head', 'Sets 1–1, games 10–9.', 'Ann and Cy'],
  ];

  for (const [path, what, line, heading] of subjects) {
    await page.goto(path);
    await tap(page, `Share ${what}`);
    await tap(page, 'Share as text, with a link');
    const lines = (await shared()).split('\n');
    expect(lines).toContain(line);
    await reader.goto(lines.at(-1));
    await see(reader, heading);

    await tap(page, `Share ${what}`);
    await tap(page, 'Share as a picture');
    expect(await sharp(Buffer.from(await shared())).metadata()).toMatchObject({
      format: 'png',
      width: 1200,
    });
  }
});

test('a share sheet that is dismissed leaves the choice open', async ({ server, openPhone }) => {
  const page = await openPhone({ as: (await twoMondays(server)).ann });
  const shared = await withShareSheet(page);
  await page.evaluate('window.dismissesSheet = true');
  await tap(page, 'Share the day');
  await tap(page, 'Share as a picture');
  await expect(control(page, 'Share as a picture')).toBeEnabled();

  await page.evaluate('window.dismissesSheet = false');
  await tap(page, 'Share as text, with a link');
  expect(await shared()).toContain('Biggest upset');
});

test('a browser with no share sheet copies the text and saves the picture, with no signal too', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({
    as: (await twoMondays(server)).ann,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.evaluate('navigator.serviceWorker.ready');
  await see(page, 'Latest day');
  await page.reload();
  await see(page, 'Latest day');
  await page.context().setOffline(true);

  await tap(page, /^10 Mar 2025\. 2 matches/);
  await tap(page, 'Share the day');
  await tap(page, 'Share as text, with a link');
  await see(page, 'Text copied. Paste it into your group chat.');
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(
    'Cy & Di beat Ann & Bo 6–4',
  );

  const download = page.waitForEvent('download');
  await tap(page, 'Share the day');
  await tap(page, 'Share as a picture');
  expect((await download).suggestedFilename()).toBe('results-2025-03-10.png');
  await expect(text(page, /^Picture saved/)).toHaveCount(1);
});
