// An invented group, entered through the API as its players would enter it.
import { daysAgo, formGroup, newMatch, signUp } from '../lib/players.js';
import { playClubMatch, playMatch, seededRandom, shuffled } from './scores.js';

export const SAMPLE_LOGINS = { admin: 'priya@example.org', member: 'tom@example.org' };

const MEMBERS = [
  ['Priya Nair', 7],
  ['Tom Whitfield', 6],
  ['Sofia Álvarez', 8],
  ['Marcus Okafor', 7, 'left'],
  ['Hannah Lindqvist', 5],
  ['Kenji Mori', 6],
  ['Grace O’Connell', 4, 'left'],
  ['Omar Haddad', 5],
  ['Ellie Brandt', 3],
  ['Raj Malhotra', 4],
];
const GUESTS = [
  ['Ian', 5],
  ['Noor', 6],
];
const WEEKS = 26;
const SEASON_DAYS = 91;

async function gatherPlayers(server) {
  const members = [];
  for (const [name, skill, hand] of MEMBERS) {
    members.push({ ...(await signUp(server, name, hand)), skill });
  }
  const group = await formGroup(members, {
    seasonName: 'Opening season',
    today: daysAgo(WEEKS * 7),
  });
  const guests = [];
  for (const [displayName, skill] of GUESTS) {
    guests.push({ ...(await members[0].post(`${group}/guests`, { displayName })), skill });
  }
  return { group, admin: members[0], members, everyone: [...members, ...guests] };
}

async function playWeeks({ group, admin, members, everyone }, random) {
  for (let week = WEEKS - 1; week >= 0; week -= 1) {
    const present = shuffled(random, week % 3 === 0 ? everyone : members);
    while (present.length >= 4) {
      const four = present.splice(0, 4);
      const recorder = four.find(({ guest }) => !guest) ?? admin;
      const details = { playedOn: daysAgo(week * 7 + 3), sets: playClubMatch(random, four) };
      await recorder.post(`${group}/matches`, newMatch(four, details));
    }
  }
}

async function splitSeasons({ group, admin }) {
  const [opening] = await admin.get(`${group}/seasons`);
  await admin.post(`${group}/seasons`, {
    name: 'Club ladder',
    startDate: daysAgo(SEASON_DAYS),
    endDate: daysAgo(-SEASON_DAYS),
  });
  await admin.patch(`${group}/seasons/${opening.id}`, {
    endDate: daysAgo(SEASON_DAYS + 1),
    status: 'closed',
  });
}

/** Plays the semi-finals, and leaves the final for whoever tries the demo. */
async function startCup({ group, admin, members }, random) {
  const pairs = [0, 1, 2, 3].map((index) => [members[index], members[7 - index]]);
  const teams = pairs.map((pair) => pair.map(({ id }) => id));
  const { id } = await admin.post(`${group}/tournaments`, { name: 'Captain’s Cup', teams });
  const { matches } = await admin.post(`${group}/tournaments/${id}/start`);
  for (const slot of matches.slice(0, 2)) {
    const four = [...pairs[slot.teamIndexA], ...pairs[slot.teamIndexB]];
    const details = { playedOn: daysAgo(1), tournamentMatchId: slot.id };
    await admin.post(
      `${group}/matches`,
      newMatch(four, { ...details, sets: playMatch(random, four) }),
    );
  }
}

async function tickAttendance({ group, admin, everyone }, random) {
  await admin.put(`${group}/attendance-source`, { type: 'list' });
  // From yesterday, as the reader's own day may be behind UTC.
  for (let day = -1; day < 7; day += 1) {
    const attendees = shuffled(random, everyone)
      .slice(0, 9)
      .map(({ id }) => id);
    await admin.put(`${group}/attendance/${daysAgo(-day)}`, { attendees });
  }
}

export async function enterSampleGroup(server) {
  const random = seededRandom(20_261_019);
  const club = await gatherPlayers(server);
  await playWeeks(club, random);
  await splitSeasons(club);
  await startCup(club, random);
  await tickAttendance(club, random);
  return club;
}
