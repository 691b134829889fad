import { signIn } from './support/api';
import {
  annAtTheCourt,
  eventually,
  launchStores,
  loseRepliesTo,
  queueAndSettle,
  regainSignal,
} from './support/pending';
import { phone, resetPhone, setAppState, setConnected } from './support/phone';
import formatOne from './fixtures/queue-format-1.json';
import formatTwo from './fixtures/queue-format-2.json';

describe('when the reply is lost after the server has saved', () => {
  test('the resend makes no second match', async () => {
    const { app, match, saved } = await annAtTheCourt();
    loseRepliesTo('post');
    await queueAndSettle(app, match(1));
    expect([await saved(), app.pending().length]).toEqual([[1], 1]);

    await regainSignal(app);
    expect([await saved(), app.pending()]).toEqual([[1], []]);
  });

  test('later edits still arrive, through a restart and another lost reply', async () => {
    const { app, match, saved } = await annAtTheCourt();
    const first = match(1);
    loseRepliesTo('post');
    await queueAndSettle(app, first);
    await queueAndSettle(app, match(2, first.clientId));

    const restarted = await launchStores();
    loseRepliesTo('put');
    await restarted.sendPending();
    expect(await saved()).toEqual([2]);

    await restarted.savePendingMatch(match(1, first.clientId));
    await regainSignal(restarted);
    await eventually(() => expect(restarted.pending()).toEqual([]));
    expect(await saved()).toEqual([1]);
  });

  test('a discard deletes it, and it does not come back', async () => {
    const { app, match, saved } = await annAtTheCourt();
    const first = match(1);
    loseRepliesTo('post');
    await queueAndSettle(app, first);
    loseRepliesTo('delete');
    await app.discardPending(first.clientId);
    await app.sendPending();

    await regainSignal(app);
    expect([await saved(), app.pending()]).toEqual([[], []]);
  });

  test('an edit does not overwrite someone else’s correction until its author says so', async () => {
    const { app, match, entry, saved, savedMatches, ann, bo, path } = await annAtTheCourt();
    const first = match(1);
    loseRepliesTo('post');
    await queueAndSettle(app, first);
    await queueAndSettle(app, match(2, first.clientId));
    const [{ id, version }] = await savedMatches();
    await ann.call('patch', `${path}/players/${bo.id}`, { role: 'admin' });
    await bo.call('put', `${path}/matches/${id}`, { ...entry(4), version });

    await regainSignal(app);
    expect(app.pending()).toMatchObject([{ refusal: { code: 'MATCH_CHANGED' } }]);
    expect(await saved()).toEqual([4]);

    await app.resendPending(first.clientId);
    await app.sendPending();
    expect(await saved()).toEqual([2]);
  });
});

test('an edit made while the original is on its way, or just after it arrived, is kept', async () => {
  const { app, match, saved } = await annAtTheCourt();
  const first = match(1);
  phone.intercept = async (_config, send) => {
    phone.intercept = null;
    await app.savePendingMatch(match(2, first.clientId));
    return send();
  };
  await queueAndSettle(app, first);
  expect(await saved()).toEqual([2]);

  await queueAndSettle(app, match(3, first.clientId));
  expect(await saved()).toEqual([3]);
});

test('a queue outlives a restart, and goes in order on reconnecting', async () => {
  const { app, match, saved, ann } = await annAtTheCourt();
  setConnected(false);
  for (const games of [3, 1, 4, 0]) await app.savePendingMatch(match(games));

  const restarted = await launchStores();
  const stop = restarted.startSendingPending(ann.id);
  expect(restarted.pending()).toHaveLength(4);
  setConnected(true);

  await eventually(async () => expect(await saved()).toEqual([3, 1, 4, 0]));
  stop();
});

test.each([500, 503, 429])('a %i is retried on a timer, with nothing held', async (status) => {
  const { app, match, saved } = await annAtTheCourt();
  const error = { code: 'UNAVAILABLE', message: 'Try again.' };
  phone.intercept = async () => ({ status, headers: {}, data: { success: false, error } });
  await queueAndSettle(app, match(1));
  expect(app.pending()).toHaveLength(1);
  expect(app.pending()[0].refusal).toBeFalsy();

  phone.intercept = null;
  await eventually(async () => expect(await saved()).toEqual([1]));
});

test('coming to the foreground sends at once', async () => {
  const { app, match, ann } = await annAtTheCourt();
  const stop = app.startSendingPending(ann.id);
  const error = { code: 'RATE_LIMITED', message: 'Wait.' };
  phone.intercept = async () => ({
    status: 429,
    headers: { 'retry-after': '600' },
    data: { success: false, error },
  });
  await queueAndSettle(app, match(1));
  await app.sendPending();

  phone.intercept = null;
  setAppState('active');
  await eventually(() => expect(app.pending()).toEqual([]));
  stop();
});

test('a queue outlives its token, and is never sent as another user', async () => {
  const { app, match, savedMatches, ann, cy } = await annAtTheCourt();
  await ann.call('post', '/auth/sign-out');
  await queueAndSettle(app, match(1));
  expect(app.useAccount.getState().user).toBeNull();

  await app.startSession(cy);
  await app.sendPending();
  expect([await savedMatches(), app.pending()]).toEqual([[], []]);

  await app.signOut();
  await app.startSession(await signIn('Ann', ann.email));
  await app.sendPending();
  expect(await savedMatches()).toMatchObject([{ recordedBy: ann.id }]);
});

describe('a match that repeats another', () => {
  async function heldBehindBo() {
    const court = await annAtTheCourt();
    const theirs = await court.bo.call('post', `${court.path}/matches`, {
      ...court.entry(3),
      clientId: 'entered-by-bo',
    });
    return { ...court, theirs, theirPath: `${court.path}/matches/${theirs.id}` };
  }

  async function answerSame(app, mine, theirs) {
    expect(app.pending()).toMatchObject([{ refusal: { code: 'POSSIBLE_DUPLICATE' } }]);
    await app.markSameMatch(mine.clientId, theirs.id);
    await app.sendPending();
    expect(app.pending()).toEqual([]);
  }

  test('is asked about when a typo that has gone out is corrected, and then counts once', async () => {
    const { app, match, theirs, savedMatches } = await heldBehindBo();
    const mine = match(2);
    loseRepliesTo('post');
    await queueAndSettle(app, mine);
    await app.savePendingMatch(match(3, mine.clientId));
    await regainSignal(app);
    await eventually(() => expect(app.pending()[0].refusal).toBeTruthy());

    await answerSame(app, mine, theirs);
    expect(await savedMatches()).toMatchObject([{ id: theirs.id }]);
  });

  test('is saved after all if the other copy has been deleted', async () => {
    const { app, match, theirs, theirPath, savedMatches, bo } = await heldBehindBo();
    const mine = match(3);
    await queueAndSettle(app, mine);
    await bo.call('delete', theirPath);

    await answerSame(app, mine, theirs);
    expect(await savedMatches()).toMatchObject([{ clientId: mine.clientId }]);
  });

  test('still gives way if the other copy has only been corrected', async () => {
    const { app, match, entry, theirs, theirPath, saved, bo } = await heldBehindBo();
    const mine = match(3);
    await queueAndSettle(app, mine);
    await bo.call('put', theirPath, { ...entry(4), version: 1 });

    await answerSame(app, mine, theirs);
    expect(await saved()).toEqual([4]);
  });

  test('is asked about again when "different match" was said of another score', async () => {
    const { app, match, entry, saved, bo, path } = await heldBehindBo();
    await bo.call('post', `${path}/matches`, { ...entry(4), clientId: 'another-by-bo' });
    const mine = match(3);
    await queueAndSettle(app, mine);
    setConnected(false);
    await app.resendPending(mine.clientId, { allowDuplicate: true });
    await app.savePendingMatch(match(4, mine.clientId));
    setConnected(true);
    await app.sendPending();

    expect(app.pending()).toMatchObject([{ refusal: { code: 'POSSIBLE_DUPLICATE' } }]);
    expect(await saved()).toEqual([3, 4]);
  });
});

test('a full cache gives way to a save', async () => {
  const { app, match } = await annAtTheCourt();
  setConnected(false);
  phone.storageLimit = 50_000;
  phone.storage.set('cache', 'x'.repeat(phone.storageLimit - phone.storage.get('account').length));

  await app.savePendingMatch(match(1));

  expect((await launchStores()).pending()).toHaveLength(1);
});

/** Launches on a phone that holds a released app's `stored` values, with this test's ids in them. */
async function launchWithStored(stored, { ann, bo, cy, di, group }, moreIds) {
  const ids = { ANN: ann.id, BO: bo.id, CY: cy.id, DI: di.id, GROUP: group.id, ...moreIds };
  const withIds = (text) => text.replace(/<(\w+)>/g, (_, name) => ids[name]);
  resetPhone();
  phone.keychain.set('token', ann.token);
  for (const [key, value] of Object.entries(stored))
    phone.storage.set(withIds(key), withIds(JSON.stringify(value)));
  return launchStores();
}

test('a queue stored in format 1 opens whole and is delivered', async () => {
  const court = await annAtTheCourt();
  const app = await launchWithStored(formatOne, court);
  expect(app.pending()).toHaveLength(4);
  await app.sendPending();

  expect(await court.saved()).toEqual([3, 2]);
  expect(app.pending()).toMatchObject([
    { clientId: 'held-by-closed-season', refusal: { code: 'SEASON_CLOSED' } },
  ]);
});

test('a queue stored in format 2 opens whole and is delivered', async () => {
  const court = await annAtTheCourt();
  const { ann, path } = court;
  const gus = await ann.call('post', `${path}/guests`, { displayName: 'Gus' });
  const app = await launchWithStored(formatTwo, court, { GUS: gus.id });
  expect(app.pending()).toHaveLength(5);
  await app.sendPending();

  expect(await court.saved()).toEqual([2, 3]);
  expect((await ann.call('get', `${path}/players`)).filter(({ guest }) => guest)).toMatchObject([
    { displayName: 'Gus', matchCount: 1 },
    { displayName: 'Hal', matchCount: 1 },
  ]);
  expect(await ann.call('get', '/me/session-logs')).toHaveLength(1);
  expect(app.pending()).toMatchObject([
    { clientId: 'held-as-a-duplicate', refusal: { code: 'POSSIBLE_DUPLICATE' } },
  ]);
});
