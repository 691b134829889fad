import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { daysAgo, ratingsByName } from '../../../scripts/lib/players.js';
import { allMatches } from './play.js';

export const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

/** What a release saw in its backup, which every later release must see too. */
export async function figuresOf({ url }, admin, day = daysAgo(0)) {
  const [{ id }] = await admin.get('/groups');
  const group = `/groups/${id}`;
  const names = async (route) => (await admin.get(group + route)).map(({ name }) => name).sort();
  const photo = await fetch(url + (await admin.get('/me')).photoUrl);
  const players = await admin.get(`${group}/players`);
  const { round, courts } = await admin.get(`${group}/matchups?date=${day}`);
  return {
    day,
    ratings: await ratingsByName(admin, group),
    matches: (await allMatches(admin, group)).length,
    seasons: await names('/seasons'),
    tournaments: await names('/tournaments'),
    imports: (await admin.get(`${group}/imports`)).map(({ fileName, added }) => [fileName, added]),
    claims: players.filter((each) => each.claimedGuestId).map(({ displayName }) => displayName),
    linkedGuests: players.flatMap((each) => each.linkedGuests).map((each) => each.displayName),
    champions: (await admin.get(`${group}/tournaments`)).map(({ championIndex }) => championIndex),
    round: { round, courts: courts.map(({ teamA, teamB }) => [teamA, teamB]) },
    photo: createHash('sha256')
      .update(Buffer.from(await photo.arrayBuffer()))
      .digest('hex'),
  };
}
