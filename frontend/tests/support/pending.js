import { randomUUID } from 'node:crypto';
import { groupOfFour } from './api';
import { coldStart, signInOnPhone } from './app';
import { phone } from './phone';

export const eventually = async (check) => {
  const deadline = Date.now() + 20_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  }
};

/** The app's stores without its screens, as they are after a launch. */
export async function launchStores() {
  coldStart();
  await require('../../src/store/launch').launchStores();
  const items = require('../../src/store/pending/items');
  return {
    ...require('../../src/store/pending/actions'),
    ...require('../../src/store/pending/sender'),
    ...require('../../src/store/session'),
    ...require('../../src/store/account'),
    pending: () => items.usePendingStore.getState().items.filter((item) => !item.deliveredAt),
  };
}

export async function annAtTheCourt() {
  const four = await groupOfFour();
  const { ann, bo, cy, di, group, savedMatches } = four;
  signInOnPhone(ann);
  const entry = (losingGames) => ({
    playedOn: new Date().toISOString().slice(0, 10),
    teamA: [ann.id, bo.id],
    teamB: [cy.id, di.id],
    sets: [{ gamesA: 6, gamesB: losingGames, status: 'completed' }],
  });
  return {
    ...four,
    entry,
    app: await launchStores(),
    match: (losingGames, clientId = randomUUID()) => ({
      groupId: group.id,
      clientId,
      entry: entry(losingGames),
    }),
    saved: async () => (await savedMatches()).map(({ sets }) => sets[0].gamesB).reverse(),
  };
}

/** The server handles requests of this method, and the phone never hears back. */
export function loseRepliesTo(method) {
  phone.intercept = async (config, send) => {
    const reply = await send();
    if (config.method === method) throw new Error('timeout');
    return reply;
  };
}

export async function queueAndSettle(app, match) {
  await app.savePendingMatch(match);
  await app.sendPending();
}

export async function regainSignal(app) {
  phone.intercept = null;
  await app.sendPending();
}
