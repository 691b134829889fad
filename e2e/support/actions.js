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
