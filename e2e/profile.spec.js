import sharp from 'sharp';
import { signIn } from '../backend/tests/support/people.js';
import { control, field, see, setUpProfile, tap } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function choosePhoto(page, background) {
  const create = { width: 300, height: 300, channels: 4, background };
  const buffer = await sharp({ create }).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add a photo (optional)');
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(control(page, 'Change photo')).toBeVisible();
}

async function save(page) {
  await tap(page, 'Save profile');
  await see(page, 'Profile saved.');
}

const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

test('saving a photo keeps a rename that was made on another device', async ({
  server,
  openPhone,
}) => {
  const ann = await signIn(server, 'Ann');
  const page = await openPhone({ as: ann, path: '/profile' });
  await choosePhoto(page, 'red');
  await ann.patch('/me', { displayName: 'Annie', hand: 'left' });

  await save(page);

  expect(await ann.get('/me')).toMatchObject({
    displayName: 'Annie',
    hand: 'left',
    photoUrl: expect.any(String),
  });
});

test('the form follows another device, but for what was typed here', async ({
  server,
  openPhone,
}) => {
  const ann = await signIn(server, 'Ann');
  const page = await openPhone({ as: ann, path: '/profile' });
  await field(page, 'Your name').fill('Ann Lee');
  await ann.patch('/me', { displayName: 'Annie', hand: 'left' });

  await returnToApp(page);
  await expect(control(page, 'Left', 'radio')).toBeChecked();
  await save(page);

  expect(await ann.get('/me')).toMatchObject({ displayName: 'Ann Lee', hand: 'left' });
});

test('Profile Setup that was finished elsewhere closes, and overwrites nothing', async ({
  server,
  openPhone,
}) => {
  const ann = await signIn(server);
  const [idle, typing] = [await openPhone({ as: ann }), await openPhone({ as: ann })];
  for (const page of [idle, typing]) {
    await see(page, 'Dominant hand');
    await page.waitForLoadState('networkidle');
  }
  await ann.patch('/me', { displayName: 'Ann', hand: 'left' });

  await returnToApp(idle);
  await see(idle, 'No groups yet');

  await setUpProfile(typing, 'Annie');
  await see(typing, /already set up, as Ann\./);
  expect(await ann.get('/me')).toMatchObject({ displayName: 'Ann', hand: 'left' });
});

test('a transparent PNG is stored on a light background', async ({ server, openPhone }) => {
  const ann = await signIn(server, 'Ann');
  const page = await openPhone({ as: ann, path: '/profile' });
  await choosePhoto(page, '#0000');

  await save(page);

  const stored = await page.request.get((await ann.get('/me')).photoUrl);
  const { channels } = await sharp(await stored.body()).stats();
  expect(Math.min(...channels.map(({ min }) => min))).toBeGreaterThan(240);
});
