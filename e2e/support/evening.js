import { groupOfFour } from '../../backend/tests/support/groups.js';

const GUESTS = [
  'Eli',
  'Priya Sharma',
  'Dave Kent',
  'Dave Wilson',
  'Marcus',
  'Christopher Anderson',
  'Christopher Andrews',
  'Fay',
  'Łukasz',
  'Henrietta',
];
const SCORES = ['6-3', '4-6', '6-4 3-6 [10-8]', '7-5', '2-6 3-6', '4-4u', '6-1', '6-7'];

/** Ann's group of 14. `play(count, playedOn)` records that many matches, with partners changing. */
export async function clubOfFourteen(server) {
  const club = await groupOfFour(server);
  const players = [...club.four];
  for (const displayName of GUESTS)
    players.push(await club.ann.post(`${club.path}/guests`, { displayName }));

  async function play(count, playedOn) {
    for (let index = 0; index < count; index += 1) {
      const four = [0, 1 + (index % 3), 4 + (index % 4), 8 + (index % 5)].map(
        (offset) => players[(index * 3 + offset) % players.length],
      );
      await club.record(SCORES[index % SCORES.length], { playedOn, allowDuplicate: true }, four);
    }
  }
  return { ...club, players, play };
}
