import { expect } from '@playwright/test';

// Screens further back in the stack stay in the page, hidden, so look-ups keep to what is visible.

export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });

export const text = (page, words) =>
  page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const tap = (page, name, role) => control(page, name, role).first().tap();

export const tapInSheet = (page, name) => tap(page.getByRole('dialog'), name);

export const openTab = (page, name) => tap(page, name, 'tab');

export const see = (page, words, options) => expect(text(page, words).first()).toBeVisible(options);

export async function requestCode(page, email) {
  await field(page, 'Email address').fill(email);
  await tap(page, 'Email me a code');
  await see(page, 'Check your email');
}

export async function setUpProfile(page, name) {
  await field(page, 'Your name').fill(name);
  await tap(page, 'Continue');
}

/** From Welcome, through the emailed code and Profile Setup. */
export async function signUp(page, server, name, email) {
  await requestCode(page, email);
  await field(page, 'Sign-in code').fill(server.mailbox.codeFor(email));
  await setUpProfile(page, name);
}

export async function seatPlayers(page, names) {
  for (const name of names) await tap(page, name, 'checkbox');
}

export const tapGames = (page, set, team, games) =>
  tap(page, `Set ${set}, ${team}: ${games}`, 'radio');

/** As Ann, from a tab: she and Bo beat Cy and Di, who take these games in each set. */
export async function enterWin(page, losingGames = [3, 4]) {
  await tap(page, 'Record match');
  await seatPlayers(page, ['Bo', 'Cy', 'Di']);
  for (const [index, games] of losingGames.entries()) {
    if (index > 0) await tap(page, 'Add a set');
    await tapGames(page, index + 1, 'Cy & Di', games);
  }
}

/** Two taps on one spot, whatever is there by the second. */
export async function doubleTap(locator, gapMs = 150) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const page = locator.page();
  const tapThere = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  // The page's timers wait, so that a busy machine cannot stretch the gap.
  await page.evaluate(() => {
    const { setTimeout } = window;
    const held = [];
    window.setTimeout = (run, ms, ...rest) =>
      ms > 300 ? setTimeout(() => held.push(() => run(...rest)), ms) : setTimeout(run, ms, ...rest);
    window.releaseTimers = () => {
      window.setTimeout = setTimeout;
      held.push = (run) => run();
      held.forEach((run) => run());
    };
  });
  await tapThere();
  await page.waitForTimeout(gapMs);
  await tapThere();
  await page.evaluate('releaseTimers()');
}

/** The next `method` request to `url` reaches the server, and its reply is lost. */
export async function loseNextReply(page, method, url) {
  let isLost = false;
  await page.route(url, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}

/** A double tap on a control whose request, to `url`, gets through and whose reply is lost. */
export async function tapOnWeakSignal(locator, method, url) {
  await loseNextReply(locator.page(), method, url);
  await doubleTap(locator);
}
