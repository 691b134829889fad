import { EXERCISES } from '@doubles/rules';
import { signIn } from './support/api';
import {
  annAtTheCourt,
  eventually,
  launchStores,
  loseRepliesTo,
  queueAndSettle,
  regainSignal,
} from './support/pending';
import { phone, setConnected } from './support/phone';

const answerWith = (status, error) => ({ status, headers: {}, data: { success: false, error } });

/** With no signal, Ann adds Gus, and records a match with him and then one without him. */
async function gusAddedOffline() {
  const court = await annAtTheCourt();
  const { app, match, group, ann, cy, path } = court;
  setConnected(false);
  const gus = await app.addPendingGuest(group.id, { displayName: 'Gus' });
  const withGus = (losingGames) => {
    const { entry, ...identity } = match(losingGames);
    return { ...identity, entry: { ...entry, teamB: [cy.id, gus.id] } };
  };
  await app.savePendingMatch(withGus(1));
  await app.savePendingMatch(match(2));
  const guests = async () =>
    (await ann.call('get', `${path}/players`)).filter(({ guest }) => guest);
  return { ...court, gus, withGus, guests };
}

async function reconnect(app) {
  setConnected(true);
  await app.sendPending();
}

describe('a guest added with no signal', () => {
  test('arrives once, ahead of their matches, through a restart and a lost reply', async () => {
    const { guests, saved, savedMatches } = await gusAddedOffline();
    const app = await launchStores();
    loseRepliesTo('post');
    await reconnect(app);
    expect([(await guests()).length, await saved()]).toEqual([1, []]);

    await regainSignal(app);
    const [gus, ...others] = await guests();
    expect([others, await saved(), app.pending()]).toEqual([[], [1, 2], []]);
    expect((await savedMatches())[1].teamB).toContain(gus.id);
  });

  test('can be named by a form that was open while they were sent', async () => {
    const { app, withGus, guests } = await gusAddedOffline();
    await reconnect(app);
    await queueAndSettle(app, withGus(3));
    expect(await guests()).toMatchObject([{ matchCount: 2 }]);
  });

  test('is still known to an unsent match after a sign-out', async () => {
    const { app, withGus, guests, ann } = await gusAddedOffline();
    await reconnect(app);
    setConnected(false);
    await app.savePendingMatch(withGus(3));
    await app.signOut();

    await app.startSession(await signIn('Ann', ann.email));
    await reconnect(app);
    expect(await guests()).toMatchObject([{ matchCount: 2 }]);
  });

  test.each([
    ['the same person', (app, gus, theirs) => app.markSamePerson(gus.id, theirs.id), [1]],
    ['someone else', (app, gus) => app.resendPending(gus.id, { askIfNamesake: false }), [0, 1]],
  ])('waits when the name has appeared meanwhile, and may be %s', async (_, answer, counts) => {
    const { app, gus, guests, saved, bo, path } = await gusAddedOffline();
    const theirs = await bo.call('post', `${path}/guests`, { displayName: 'gus' });
    await reconnect(app);
    expect(await saved()).toEqual([2]);
    expect(app.pending()).toMatchObject([
      { kind: 'guest', refusal: { code: 'NAME_IN_USE', details: { player: { id: theirs.id } } } },
      { kind: 'match', sent: null },
    ]);

    await answer(app, gus, theirs);
    await app.sendPending();
    expect((await guests()).map(({ matchCount }) => matchCount)).toEqual(counts);
    expect(app.pending()).toEqual([]);
  });

  test('waits for a server that is too old for them, and lets other matches by', async () => {
    const { app, saved } = await gusAddedOffline();
    phone.intercept = async ({ url }, send) => {
      if (url.endsWith('/health')) {
        return { status: 200, headers: {}, data: { success: true, data: { release: '0.0.1' } } };
      }
      const message = '“clientId” is not something that can be set here.';
      return url.endsWith('/guests')
        ? answerWith(400, { code: 'INVALID_INPUT', message, details: { field: 'clientId' } })
        : send();
    };
    await reconnect(app);
    expect(await saved()).toEqual([2]);
    expect(app.pending().map(({ refusal }) => Boolean(refusal))).toEqual([false, false]);

    await regainSignal(app);
    expect([await saved(), app.pending()]).toEqual([[2, 1], []]);
  });
});

describe('an exercise finished with no signal', () => {
  const finished = () => ({ sessionId: EXERCISES[0].id, completedAt: new Date().toISOString() });
  const logsOf = (person) => person.call('get', '/me/session-logs');

  test('is logged once, with the time at which it was finished', async () => {
    const { app, ann } = await annAtTheCourt();
    const entry = finished();
    setConnected(false);
    await app.savePendingExerciseLog(entry);

    const restarted = await launchStores();
    loseRepliesTo('post');
    await reconnect(restarted);
    await regainSignal(restarted);
    expect([await logsOf(ann), restarted.pending()]).toMatchObject([[entry], []]);
  });

  test('is removed from the server if it is discarded after a lost reply', async () => {
    const { app, ann } = await annAtTheCourt();
    loseRepliesTo('post');
    await app.savePendingExerciseLog(finished());
    await app.sendPending();
    await app.discardPending(app.pending()[0].clientId);

    await regainSignal(app);
    await eventually(() => expect(app.pending()).toEqual([]));
    expect(await logsOf(ann)).toEqual([]);
  });

  test('holds up no match while the server turns it away', async () => {
    const { app, match, saved } = await annAtTheCourt();
    setConnected(false);
    await app.savePendingExerciseLog(finished());
    await app.savePendingMatch(match(1));
    phone.intercept = async ({ url }, send) =>
      url.endsWith('/session-logs')
        ? answerWith(429, { code: 'RATE_LIMITED', message: 'Wait.' })
        : send();

    await reconnect(app);
    expect([await saved(), app.pending()]).toMatchObject([[1], [{ kind: 'exerciseLog' }]]);
  });
});
