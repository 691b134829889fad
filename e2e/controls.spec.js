import { groupOfFour, matchBody } from '../backend/tests/support/groups.js';
import { control, doubleTap, field, openTab, see, tap } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const bottomOf = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height;
};

test('the second tap of a double tap does nothing, on a screen or on a sheet', async ({
  server,
  openPhone,
}) => {
  const { ann } = await groupOfFour(server);
  const page = await openPhone({ as: ann });

  await doubleTap(control(page, /Switch group$/));
  await expect(page.getByRole('dialog')).toBeVisible();
  await doubleTap(control(page, 'Close'));
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tap(page, 'Record match');
  await doubleTap(control(page, 'Back'));
  await expect(control(page, 'Clubhouse', 'tab')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Space chooses a tab, a name and a score', async ({ server, openPhone }) => {
  const { ann } = await groupOfFour(server);
  const page = await openPhone({ as: ann });
  await control(page, 'Matches', 'tab').press('Space');
  await expect(page).toHaveURL(/\/matches/);

  await control(page, 'Record match').press('Space');
  for (const name of ['Bo', 'Cy', 'Di']) await control(page, name, 'checkbox').press('Space');
  const games = control(page, 'Set 1, Cy & Di: 3', 'radio');
  await games.press('Space');
  await expect(games).toBeChecked();
});

test('the "+" and a toast hide nothing, and the tabs keep their names', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, di, group } = await groupOfFour(server);
  const match = await ann.post(`${group.path}/matches`, matchBody([ann, bo, cy, di]));
  const viewport = { width: 320, height: 568 };
  const page = await openPhone({ as: ann, path: `/matches/${match.id}`, viewport });
  await tap(page, /^Delete/);
  await tap(page.getByRole('dialog'), /^Delete/);

  const toast = page.getByRole('status').filter({ hasText: 'Match deleted.' });
  const scroller = page.locator('div[tabindex="0"]:not([role])').filter({ visible: true });
  expect((await toast.boundingBox()).y).toBeGreaterThanOrEqual(await bottomOf(scroller));
  await openTab(page, 'Settings');
  await expect(toast).toHaveCount(0);
  const record = await control(page, 'Record match').boundingBox();
  expect(record.y).toBeGreaterThanOrEqual(await bottomOf(scroller));
  const clipped = await page
    .getByRole('tab')
    .locator('[dir]')
    .evaluateAll((names) => names.filter((name) => name.scrollWidth > name.clientWidth).length);
  expect(clipped).toBe(0);
});

test('a form’s button stays above a keyboard that covers the page, as Safari’s does', async ({
  server,
  openPhone,
}) => {
  const { ann } = await groupOfFour(server);
  const page = await openPhone({ as: ann, path: '/new-group' });
  await field(page, 'Group name').tap();
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 450 });
    visualViewport.dispatchEvent(new Event('resize'));
  });

  await see(page, 'Create group');
  await expect.poll(() => bottomOf(control(page, 'Create group'))).toBeLessThanOrEqual(450);
});
