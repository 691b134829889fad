import { signIn } from '../backend/tests/support/people.js';
import { control, loseNextReply, see, tap, tapInSheet, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const EXERCISE = /^Split step and go /;

function countWakeLocks() {
  window.locksHeld = 0;
  navigator.wakeLock.request = async () => {
    window.locksHeld += 1;
    return { release: () => (window.locksHeld -= 1) };
  };
}

test('an exercise keeps time through the background, holds the screen on and is logged', async ({
  server,
  openPhone,
}) => {
  const ann = await signIn(server, 'Ann');
  const page = await openPhone({ as: ann, path: '/exercises' });
  await tap(page, 'Strength', 'checkbox');
  await expect(control(page, EXERCISE)).toHaveCount(0);
  await tap(page, 'Footwork', 'checkbox');
  await tap(page, EXERCISE);

  await page.evaluate(countWakeLocks);
  const locksHeld = () => page.evaluate(() => window.locksHeld);
  const start = Date.now();
  // The clock jumps while no timer fires, as it does for an app in the background.
  const jumpTo = (seconds) => page.clock.setFixedTime(start + seconds * 1000);
  const countdown = page.getByRole('timer');

  await jumpTo(0);
  await tap(page, 'Start');
  await expect(countdown).toHaveText('1:30');
  await expect.poll(locksHeld).toBe(1);
  await jumpTo(145);
  await see(page, 'Step 3 of 15');
  await expect(countdown).toHaveText('0:35');

  await tap(page, 'Pause');
  await expect.poll(locksHeld).toBe(0);
  await jumpTo(1000);
  await tap(page, 'Resume');
  await jumpTo(1005);
  await expect(countdown).toHaveText('0:30');
  await tap(page, 'Next step');
  await see(page, 'Step 4 of 15');
  await jumpTo(5000);
  await see(page, /^That’s the last step/);
  await expect.poll(locksHeld).toBe(0);

  await tap(page, 'Mark done');
  await see(page, 'Your log');
  await see(page, /^\d+ \w+ \d{4}, \d\d:\d\d$/);
  await expect
    .poll(() => ann.get('/me/session-logs'))
    .toMatchObject([{ sessionId: 'split-step-and-go' }]);
});

test('an exercise finished with no signal is logged once when it returns, and can be removed', async ({
  server,
  openPhone,
}) => {
  const ann = await signIn(server, 'Ann');
  const page = await openPhone({ as: ann, path: '/exercises' });
  await see(page, 'Exercises that you mark done appear here.');
  await page.context().setOffline(true);
  await tap(page, EXERCISE);
  await tap(page, 'Start');
  await tap(page, 'Mark done');
  await see(page, /^Pending · /);
  const finishedBy = Date.now();

  await loseNextReply(page, 'POST', '**/me/session-logs');
  await page.context().setOffline(false);
  await expect(text(page, /^Pending · /)).toBeHidden({ timeout: 20_000 });
  await expect(control(page, /^Remove Split step and go/)).toHaveCount(1);
  const logs = await ann.get('/me/session-logs');
  expect(logs).toHaveLength(1);
  expect(Date.parse(logs[0].completedAt)).toBeLessThanOrEqual(finishedBy);

  await tap(page, /^Remove Split step and go/);
  await tapInSheet(page, 'Remove');
  await see(page, 'Exercises that you mark done appear here.');
  expect(await ann.get('/me/session-logs')).toEqual([]);
});

test('the countdown stays in view, and leaving in mid-exercise asks first', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ as: await signIn(server, 'Ann'), path: '/exercises' });
  await tap(page, EXERCISE);
  await tap(page, 'Start');
  await text(page, /^Cool down/).scrollIntoViewIfNeeded();
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });

  await tap(page, 'Back');
  await see(page, 'Leave this exercise?');
  await tapInSheet(page, 'Stay');
  await see(page, 'Step 1 of 15');
  await page.goBack();
  await tapInSheet(page, 'Leave');
  await see(page, 'Exercises that you mark done appear here.');
});
