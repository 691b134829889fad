import { control, see } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  busyClub,
  requestsForOneMatch,
  requestsForPending,
  watchRequests,
} from './support/requestCounts.js';

test('one match costs at most 6 requests and 50 pending ones 70, and the Clubhouse is current', async ({
  server,
  openPhone,
}) => {
  const club = await busyClub(server);
  const page = await openPhone({ as: club.ann });
  const requestsOf = await watchRequests(page);

  const one = await requestsForOneMatch(page, requestsOf);
  expect(one.length, one.join('\n')).toBeLessThanOrEqual(6);
  await expect(control(page, /^Ann & Bo beat Cy & Di 6–3, 6–4\. You \+16/)).toBeVisible();
  await see(page, '1516');

  const many = await requestsForPending(page, requestsOf, club, 50);
  expect(many.filter((request) => request.startsWith('POST'))).toHaveLength(50);
  expect(many.length, many.slice(50).join('\n')).toBeLessThanOrEqual(70);
  await see(page, String(await club.ratingOf(club.ann)));
});
