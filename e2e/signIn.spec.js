import sharp from 'sharp';
import { apiCaller } from '../scripts/lib/apiCaller.js';
import { newEmail, signIn } from '../backend/tests/support/people.js';
import { groupOfFour } from '../backend/tests/support/groups.js';
import { control, field, openTab, requestCode, see, setUpProfile, tap } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a bad address and a short name are explained, and what was typed stays', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await field(page, 'Email address').fill('ann@example');
  await tap(page, 'Email me a code');
  await see(page, 'Enter an email address, such as ann@example.com.');
  await expect(field(page, 'Email address')).toHaveValue('ann@example');

  const email = newEmail();
  await requestCode(page, email);
  await field(page, 'Sign-in code').fill(server.mailbox.messagesTo(email)[0].subject);
  await setUpProfile(page, ' A ');
  await see(page, 'Your name needs 2 to 30 characters.');
});

test('five wrong codes call for a new one, which works when pasted with a space', async ({
  server,
  openPhone,
}) => {
  const { email } = await signIn(server, 'Ann');
  const page = await openPhone();
  await requestCode(page, ` ${email.toUpperCase()} `);
  const right = server.mailbox.codeFor(email);

  for (let attempt = 1; attempt <= 5; attempt += 1) {
    const refused = page.waitForResponse('**/auth/verify');
    await field(page, 'Sign-in code').fill(
      String((Number(right) + attempt) % 1e6).padStart(6, '0'),
    );
    await refused;
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await expect(control(page, 'Sign in')).toBeHidden();

  await tap(page, 'Send a new code');
  await see(page, /A new code is on its way/);
  await field(page, 'Sign-in code').fill(`${server.mailbox.codeFor(email)} `);
  await see(page, 'No groups yet');
});

test('Back from Code Entry returns to Welcome for good', async ({ openPhone }) => {
  const page = await openPhone();
  await requestCode(page, newEmail());
  await page.reload();
  await tap(page, 'Back');
  await page.reload();
  await expect(control(page, 'Email me a code')).toBeVisible();
});

test('a code can still be entered after going back, by either Back button', async ({
  server,
  openPhone,
}) => {
  const { email } = await signIn(server, 'Ann');
  const page = await openPhone();
  await requestCode(page, email);
  const code = server.mailbox.codeFor(email);

  await page.goBack();
  await expect(field(page, 'Email address')).toHaveValue(email);
  await tap(page, 'Enter the code we sent');
  await tap(page, 'Back');
  await expect(page).toHaveURL('/welcome');
  await page.reload();
  await expect(field(page, 'Email address')).toHaveValue(email);
  await tap(page, 'Enter the code we sent');
  await field(page, 'Sign-in code').fill(code);

  await see(page, 'No groups yet');
});

test('signing in on one browser tab signs in another that shows Welcome', async ({
  server,
  openPhone,
}) => {
  const { email } = await signIn(server, 'Ann');
  const waiting = await openPhone();
  await expect(control(waiting, 'Email me a code')).toBeVisible();
  const page = await waiting.context().newPage();
  await page.goto('/');

  await requestCode(page, email);
  await field(page, 'Sign-in code').fill(server.mailbox.codeFor(email));

  await see(waiting, 'No groups yet');
});

test('a photo chosen at Profile Setup is uploaded and shown', async ({ server, openPhone }) => {
  const ann = await signIn(server);
  const page = await openPhone({ as: ann });
  const choose = async (file) => {
    const chooser = page.waitForEvent('filechooser');
    await tap(page, 'Add a photo (optional)');
    await (await chooser).setFiles(file);
  };

  await choose({ name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') });
  await see(page, /can’t be opened as a picture/);
  await tap(page, 'OK');

  const buffer = await sharp({
    create: { width: 900, height: 600, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  await choose({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(control(page, 'Change photo')).toBeVisible();
  await setUpProfile(page, 'Ann');

  await see(page, 'No groups yet');
  const { photoUrl } = await ann.get('/me');
  await expect(control(page, 'Your profile').locator('img')).toHaveAttribute(
    'src',
    new RegExp(`${photoUrl}$`),
  );
});

test('a revoked token leads to Welcome, and a failing network never does', async ({
  server,
  openPhone,
}) => {
  const { ann } = await groupOfFour(server);
  const page = await openPhone({ as: ann, serviceWorkers: 'block' });
  await see(page, 'Ready for the first match');

  // As a hotel's or club's Wi-Fi sign-in page would answer.
  await page.route('**/api/**', (route) =>
    route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await page.reload();
  await see(page, /^Offline/);
  await expect(control(page, 'Clubhouse', 'tab')).toBeVisible();

  await page.unrouteAll();
  await ann.post('/auth/sign-out');
  await page.reload();
  await expect(control(page, 'Email me a code')).toBeVisible();
});

test('signing out revokes the token and leaves nothing of the group on the device', async ({
  server,
  openPhone,
}) => {
  const { ann } = await groupOfFour(server);
  const page = await openPhone({ as: ann });
  const stored = () => page.evaluate('JSON.stringify(localStorage)');
  await expect.poll(stored).toContain('Monday Group');

  await openTab(page, 'Settings');
  await tap(page, 'Sign out');

  await expect(control(page, 'Email me a code')).toBeVisible();
  await expect
    .poll(async () => (await apiCaller(server.url, ann.token).attempt.get('/me')).status)
    .toBe(401);
  await page.reload();
  expect(await stored()).not.toMatch(/Monday Group|example\.com|eyJ/);
});
