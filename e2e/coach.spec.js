import { PRACTICE_NOTE } from '@doubles/rules';
import { groupOfFour } from '../backend/tests/support/groups.js';
import { field, loseNextReply, openTab, see, tap, tapInSheet, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const question = (page) => field(page, 'Your question');

async function ask(page, words) {
  await question(page).fill(words);
  await tap(page, 'Send');
}

test('a conversation with the coach', async ({ server, openPhone }) => {
  const { ann, bo, cy, path, record } = await groupOfFour(server);
  await record();
  for (const displayName of ['Sam Jones', 'Sam Patel']) {
    await ann.post(`${path}/guests`, { displayName });
  }
  const page = await openPhone({ as: ann });
  await openTab(page, 'Coach');
  await tap(page, /^Ask the coach/);
  await see(page, 'Ask about your game');

  await ask(page, 'am i better than BO');
  await see(page, /^Bo is rated 1516/);
  await expect(question(page)).toHaveValue('');

  await tap(page, 'Compare with');
  const sent = page.waitForRequest('**/coach/messages');
  await tapInSheet(page, /^Cy/);
  expect((await sent).postDataJSON().context).toMatchObject({
    playerId: cy.id,
    stats: { mine: { rating: 1516, won: 1 }, theirs: { rating: 1484, lost: 1 } },
  });
  await see(page, 'Head-to-head, you have won 1 and lost 0.');

  await ask(page, 'me vs sam');
  await tap(page, 'Sam Patel');
  await see(page, 'Sam Patel is rated 1500 and has not played yet.');
  await tap(page, 'Rating change');
  await see(page, /from 1500 to 1516 \(\+16\)/);
  await tap(page, 'What to practise');
  await see(page, /^Try “Split step and go”/);

  await page.reload();
  // The banner, and each of the six answers.
  await expect(text(page, PRACTICE_NOTE)).toHaveCount(7);
  await expect(text(page, PRACTICE_NOTE).last()).toBeInViewport();
  await expect(text(page, PRACTICE_NOTE).first()).toBeInViewport();
  await tap(page, 'Open “Split step and go”');
  await expect(page).toHaveURL(/exercises\/split-step-and-go$/);

  await see(await openPhone({ as: bo, path: '/coach/chat' }), 'Ask about your game');
});

test('a question that cannot be sent is explained and kept', async ({ server, openPhone }) => {
  const { ann, group } = await groupOfFour(server);
  const page = await openPhone({ as: ann, path: '/coach/chat' });
  await see(page, 'Ask about your game');
  await ask(page, 'x'.repeat(1001));
  await see(page, 'Type a question of up to 1,000 characters.');

  await question(page).fill('How is my form?');
  await page.reload();
  await see(page, 'Ask about your game');
  await page.context().setOffline(true);
  await see(page, 'The coach needs a connection.');
  await tap(page, 'Send');
  await see(page, /^This needs a connection/);

  await page.context().setOffline(false);
  for (let sent = 0; sent < 50; sent += 1) {
    await ann.post('/coach/messages', { groupId: group.id, text: 'Hello' });
  }
  await tap(page, 'Send');
  await see(page, /today’s 50 messages to the coach. Try again in/);
  await expect(question(page)).toHaveValue('How is my form?');
});

test('an unclear question gets others to tap, and a lost reply makes no second question', async ({
  server,
  openPhone,
}) => {
  const { ann, path, record } = await groupOfFour(server);
  await record();
  const page = await openPhone({ as: ann, path: '/coach/chat' });
  await ask(page, 'What racket does Bo use?');
  await tap(page, 'What is my record with Bo?');
  await see(page, /^You and Bo have played 1 match as partners/);

  await loseNextReply(page, 'POST', '**/coach/messages');
  await ask(page, 'Who should play with whom tonight?');
  await see(page, /^This needs a connection/);
  await tap(page, 'Send');
  await expect(question(page)).toHaveValue('');
  expect(await ann.get(`${path}/coach-messages`)).toHaveLength(6);
  await tap(page, 'See today’s courts');
  await expect(page).toHaveURL(/matchups$/);
});
