import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { ratingsByName } from '../../../scripts/lib/players.js';
import { allMatches } from './play.js';

export const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

/** What a release saw in its backup, which every later release must see too. */
export async function figuresOf({ url }, admin) {
  const [{ id }] = await admin.get('/groups');
  const group = `/groups/${id}`;
  const names = async (route) => (await admin.get(group + route)).map(({ name }) => name).sort();
  const photo = await fetch(url + (await admin.get('/me')).photoUrl);
  return {
    ratings: await ratingsByName(admin, group),
    matches: (await allMatches(admin, group)).length,
    seasons: await names('/seasons'),
    tournaments: await names('/tournaments'),
    photo: createHash('sha256')
      .update(Buffer.from(await photo.arrayBuffer()))
      .digest('hex'),
  };
}
