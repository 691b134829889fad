import { devices } from '@playwright/test';
import { groupOfFour } from '../backend/tests/support/groups.js';
import { enterWin, see, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const { userAgent } = devices['iPhone 15'];
const OFFER = 'Keep this on your Home Screen';
const WARNING = 'The server needs updating';

async function expectClubhouseWithout(page, words) {
  await see(page, /^Good \w+, Ann$/);
  await page.waitForLoadState('networkidle');
  await expect(text(page, words)).toHaveCount(0);
}

test('the browser is asked to keep the app’s storage', async ({ server, openPhone }) => {
  const page = await openPhone({ as: (await groupOfFour(server)).ann });
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasAskedToPersist = true);
  });

  await page.reload();

  await expect.poll(() => page.evaluate('window.wasAskedToPersist')).toBe(true);
  await expectClubhouseWithout(page, OFFER);
});

test('an iPhone is offered the Home Screen once, when nothing is pending', async ({
  server,
  openPhone,
}) => {
  const { ann } = await groupOfFour(server);
  const page = await openPhone({ as: ann, userAgent, path: '/settings' });
  await page.route('**/matches', (route) => route.abort());
  await enterWin(page);
  await tap(page, 'Save match');
  await see(page, 'Pending');
  await page.goto('/');
  await expectClubhouseWithout(page, OFFER);

  await page.unrouteAll();
  await page.reload();
  await see(page, OFFER);

  await page.reload();
  await expectClubhouseWithout(page, OFFER);
});

test('the Home Screen app is not offered the Home Screen', async ({ server, openPhone }) => {
  const { ann } = await groupOfFour(server);
  const page = await openPhone({ as: ann, userAgent, path: '/manifest.json' });
  await page.addInitScript(() => (navigator.standalone = true));

  await page.goto('/');

  await expectClubhouseWithout(page, OFFER);
});

test('an app newer than its server says so, and keeps a refused match until the upgrade', async ({
  server,
  openPhone,
}) => {
  const { ann, ratingOf } = await groupOfFour(server);
  const page = await openPhone({ as: ann });
  await expectClubhouseWithout(page, WARNING);

  // To an older server, a new field is one that it has never heard of.
  const json = { success: true, data: { status: 'ok', release: '0.0.9' } };
  await page.route('**/api/health', (route) => route.fulfill({ json }));
  await page.route('**/api/groups/*/matches', (route) => {
    const match = route.request().postDataJSON();
    return route.continue(match ? { postData: { ...match, newField: true } } : {});
  });
  await page.reload();
  await see(page, WARNING);

  await enterWin(page);
  await tap(page, 'Save match');
  await see(page, 'Pending');
  await see(page, /newer than your club’s server/);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => ratingOf(ann)).toBe(1516);
});
