import { groupOfFour } from '../backend/tests/support/groups.js';
import { field, see, tap } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** The Invite screen in a browser with no `navigator.clipboard`, as over plain HTTP. */
async function inviteOverHttp(server, openPhone) {
  const { ann, group } = await groupOfFour(server);
  const page = await openPhone({ as: ann, path: '/invite' });
  await page.evaluate('delete Navigator.prototype.clipboard');
  return { page, code: group.inviteCode };
}

test('over plain HTTP, the code is really copied', async ({ server, openPhone }) => {
  const { page, code } = await inviteOverHttp(server, openPhone);
  await tap(page, 'Copy code');
  await see(page, 'Code copied.');

  await page.goto('/profile');
  await field(page, 'Your name').fill('');
  await page.keyboard.press('ControlOrMeta+V');
  await expect(field(page, 'Your name')).toHaveValue(code);
});

test('a copy that the browser refuses is not called copied', async ({ server, openPhone }) => {
  const { page } = await inviteOverHttp(server, openPhone);
  await page.evaluate('document.execCommand = () => false');
  await tap(page, 'Copy code');
  await see(page, /^Press and hold the code/);
});
