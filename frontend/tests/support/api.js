import { create } from 'axios';
import { randomUUID } from 'node:crypto';

// The rest of the group, on the real server. These calls do not pass through the phone's network.
const http = create({ adapter: 'http', proxy: false });

export const newEmail = () => `${randomUUID()}@example.com`;

export const emailedCode = async (email) =>
  (
    await http.get(`${process.env.TEST_INBOX_URL}/${encodeURIComponent(email)}`, {
      responseType: 'text',
    })
  ).data;

const caller = (token) => async (method, path, data) => {
  const url = `${process.env.EXPO_PUBLIC_API_URL}/api${path}`;
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return (await http.request({ method, url, data, headers })).data.data;
};

/** Signs someone in. `call(method, path, body)` then uses the API as them. */
export async function signIn(displayName, email = newEmail()) {
  await caller()('post', '/auth/request-code', { email });
  const { token } = await caller()('post', '/auth/verify', {
    email,
    code: await emailedCode(email),
  });
  const call = caller(token);
  const user = await call('patch', '/me', { displayName, hand: 'right' });
  return { id: user.id, email, user, token, call };
}

/** Ann's group with Bo, Cy and Di in it. Its season began on `today`. */
export async function groupOfFour(
  today = new Date(Date.now() - 30 * 86_400_000).toISOString().slice(0, 10),
) {
  const four = await Promise.all(['Ann', 'Bo', 'Cy', 'Di'].map((name) => signIn(name)));
  const [ann, bo, cy, di] = four;
  const group = await ann.call('post', '/groups', {
    name: 'Monday Group',
    seasonName: 'Summer',
    today,
  });
  for (const member of [bo, cy, di])
    await member.call('post', '/groups/join', { code: group.inviteCode });
  const path = `/groups/${group.id}`;
  return {
    ann,
    bo,
    cy,
    di,
    group,
    path,
    savedMatches: async () => (await bo.call('get', `${path}/matches`)).items,
  };
}
