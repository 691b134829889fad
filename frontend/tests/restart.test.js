import { groupOfFour } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { phone, setConnected } from './support/phone';

const isSave = ({ method, url }) => method === 'post' && url.endsWith('/matches');

async function recordSet({ tap }) {
  for (const label of ['Record match', 'Bo', 'Cy', 'Di', 'Set 1, Cy & Di: 3', 'Save match']) {
    await tap(label);
  }
}

/** Ann's app, open and with all that the form needs stored on the phone. */
async function openApp() {
  const four = await groupOfFour();
  signInOnPhone(four.ann);
  const app = launchApp();
  await app.see('Ready for the first match');
  await app.waitFor(() => expect([...phone.storage.values()].join()).toMatch(/"linkedGuests"/));
  return { ...four, app };
}

test('a Pending match is still shown after a restart with no signal, and then sent', async () => {
  const { app, savedMatches } = await openApp();
  setConnected(false);
  await recordSet(app);
  await app.see('Pending');

  const { see, screen, waitFor } = launchApp();
  await see('Pending');
  expect(await savedMatches()).toEqual([]);
  setConnected(true);
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(await savedMatches()).toMatchObject([{ winner: 'A', sets: [{ gamesA: 6, gamesB: 3 }] }]);
});

test('a match that arrived just as the app was killed counts once after the restart', async () => {
  const { app, savedMatches } = await openApp();
  phone.intercept = (config, send) =>
    isSave(config) ? send().then(() => new Promise(() => {})) : send();
  await recordSet(app);
  await app.waitFor(async () => expect(await savedMatches()).toHaveLength(1));

  let resent;
  phone.intercept = (config, send) => (isSave(config) ? (resent = send()) : send());
  const { screen, waitFor } = launchApp();
  await waitFor(() => expect(resent).toBeDefined());
  expect((await resent).status).toBe(200);
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(await savedMatches()).toHaveLength(1);
});
