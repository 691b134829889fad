import { randomUUID } from 'node:crypto';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';

export const newEmail = () => `player-${randomUUID()}@example.com`;

/** Signs in with an emailed code, and sets up a profile if given a name. Gives their client. */
export async function signIn({ url, mailbox }, displayName, email = newEmail()) {
  const visitor = apiCaller(url);
  await visitor.post('/auth/request-code', { email });
  const { token, user } = await visitor.post('/auth/verify', {
    email,
    code: mailbox.codeFor(email),
  });
  const person = { ...apiCaller(url, token), id: user.id, email, token };
  if (displayName) await person.patch('/me', { displayName, hand: 'right' });
  return person;
}

export const signInAll = (server, names) => Promise.all(names.map((name) => signIn(server, name)));

/** The same person, calling another server. */
export const via = ({ url }, person) => ({ ...person, ...apiCaller(url, person.token) });
