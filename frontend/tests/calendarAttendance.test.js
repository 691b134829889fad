import { addDays, localDay } from '@doubles/rules';
import { groupOfFour, signIn } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { isIos } from './support/nativeModule';
import { phone, setAppState } from './support/phone';

const day = (offset) => addDays(localDay(new Date()), offset);

// Someone who was invited by address alone has no name.
const invite = (email, status = 'accepted') => ({
  name: null,
  status,
  ...(isIos ? { url: `mailto:${email}` } : { email }),
});

const meeting = (offset, people, fields) => ({
  id: '42',
  calendarId: '1',
  title: 'Monday tennis',
  recurrenceRule: { frequency: 'weekly' },
  status: 'confirmed',
  startDate: new Date(`${day(offset)}T18:00:00`).toISOString(),
  attendees: people.map((person) => invite(person.email)),
  ...fields,
});

const attendeesOn = async ({ ann, path }, offset) =>
  (await ann.call('get', `${path}/attendance/${day(offset)}`)).attendees;

async function connect(admin) {
  signInOnPhone(admin);
  const app = launchApp();
  await app.tap(/^Connect attendance/);
  await app.tap(/^Calendar event/);
  await app.tap(/^Monday tennis, Next: /);
  await app.see(/^This phone sends the next 14 days/);
  return app;
}

/** Returns to the app, and waits for the upload that this starts. */
async function comeBack() {
  setAppState('background');
  setAppState('active');
  await require('../src/store/calendarLinks').uploadCalendars();
}

test('check 8: six members in a calendar event make one court, with two sitting out', async () => {
  const { ann, bo, cy, di, group } = await groupOfFour();
  const others = [];
  for (const name of ['Eli', 'Fay', 'Gus']) {
    others.push(await signIn(name));
    await others.at(-1).call('post', '/groups/join', { code: group.inviteCode });
  }
  const [eli, fay, gus] = others;
  const today = meeting(0, isIos ? [bo, cy, di, eli] : [ann, bo, cy, di, eli]);
  if (isIos) today.organizer = invite(ann.email);
  today.attendees.push(
    invite(fay.email.toUpperCase(), 'tentative'),
    invite(gus.email, 'declined'),
    invite('stranger@example.com'),
    { status: 'accepted', name: 'Court 1', ...(isIos && { url: 'urn:uuid:1234' }) },
  );
  phone.calendar.events = [today, meeting(0, [gus], { id: '7', title: 'Book club' })];

  const { see, tap, screen } = await connect(ann);
  await tap('Back');
  await see('Sitting out: Eli, Fay');
  expect(screen.getAllByLabelText(/^Record this match/)).toHaveLength(1);
  expect(screen.getByLabelText('Record this match: Ann & Di v Bo & Cy')).toBeTruthy();
});

test('a denied permission offers Settings, and connects nothing', async () => {
  const { ann, bo, cy, di, path } = await groupOfFour();
  Object.assign(phone.calendar, { willAllow: false, events: [meeting(0, [ann, bo, cy, di])] });
  signInOnPhone(ann);
  const { see, tap, screen } = launchApp();
  const openSettings = jest.spyOn(require('react-native').Linking, 'openSettings');

  await tap(/^Connect attendance/);
  await tap(/^Calendar event/);
  await see('Calendar access is off');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await tap('Back');
  await see('Connect attendance');
  expect(screen.queryByText('Today’s courts')).toBeNull();
  expect((await ann.call('get', path)).attendanceSource).toBeNull();
});

test('each foreground sends the next 14 days, with changed and cancelled ones', async () => {
  const four = await groupOfFour();
  const { ann, bo, cy } = four;
  phone.calendar.events = [0, 7, 13, 14].map((offset) => meeting(offset, [ann]));
  const { waitFor } = await connect(ann);
  await waitFor(async () => expect(await attendeesOn(four, 13)).toEqual([ann.id]));
  expect(await attendeesOn(four, 14)).toEqual([]);

  const changed = {
    id: '43',
    recurrenceRule: null,
    ...(isIos ? { isDetached: true } : { originalId: '42' }),
  };
  phone.calendar.events = [
    meeting(0, [bo]),
    meeting(8, [cy], changed),
    meeting(13, [ann], { status: 'canceled' }),
  ];
  setAppState('active');
  await waitFor(async () => expect(await attendeesOn(four, 13)).toEqual([]));
  const lists = await Promise.all([0, 7, 8].map((offset) => attendeesOn(four, offset)));
  expect(lists).toEqual([[bo.id], [], [cy.id]]);
});

test('a phone that loses the event or the permission says so, and wipes nothing', async () => {
  const four = await groupOfFour();
  const { ann, bo, cy, di } = four;
  phone.calendar.events = [meeting(0, [ann, bo, cy, di])];
  const { see, tap, screen } = await connect(ann);
  await comeBack();

  phone.calendar.events = [];
  await comeBack();
  await see(/^Monday tennis has ended, or is no longer in this phone’s calendar/);
  phone.calendar.isAllowed = false;
  await comeBack();
  await tap('Back');
  await see('Calendar access is off');
  expect(screen.queryByLabelText(/^Record this match/)).toBeNull();
  expect(await attendeesOn(four, 0)).toHaveLength(4);
});

test('an upload that brings no news raises no revision', async () => {
  const { ann, bo, path } = await groupOfFour();
  phone.calendar.events = [0, 7].map((offset) => meeting(offset, [ann, bo]));
  await connect(ann);
  await comeBack();
  const { revision } = await ann.call('get', path);
  await comeBack();
  expect((await ann.call('get', path)).revision).toBe(revision);
});

test('"this and following events" is followed, and a namesake on another day is not', async () => {
  const four = await groupOfFour();
  const { ann, bo, cy, di } = four;
  const thursdays = [3, 10, 17].map((offset) => meeting(offset, [di], { id: '9' }));
  const listsOn = (offsets) => Promise.all(offsets.map((offset) => attendeesOn(four, offset)));
  phone.calendar.events = [0, 7, 14].map((offset) => meeting(offset, [ann]));
  const { see } = await connect(ann);
  phone.calendar.events.push(...thursdays);
  await comeBack();

  phone.calendar.events = [meeting(0, [ann]), meeting(7, [bo], { id: '50' }), ...thursdays];
  await comeBack();
  expect(await listsOn([0, 3, 7, 10])).toEqual([[ann.id], [], [bo.id], []]);

  // Renamed, and then split again.
  const title = 'Club night';
  phone.calendar.events = [meeting(7, [bo], { id: '50', title }), ...thursdays];
  await comeBack();
  phone.calendar.events = [meeting(7, [cy], { id: '51', title }), ...thursdays];
  await comeBack();
  expect(await listsOn([0, 3, 7])).toEqual([[], [], [cy.id]]);
  await see(title);
});

test('a series that has ended is reported on the Clubhouse, but a break is not', async () => {
  const { ann } = await groupOfFour();
  phone.calendar.events = [meeting(0, [ann])];
  const { see, tap, screen } = await connect(ann);
  await tap('Back');
  const ended = /^Monday tennis has ended/;

  phone.calendar.events = [meeting(-7, [ann])];
  await comeBack();
  await see(ended);
  phone.calendar.events = [meeting(60, [ann])];
  await comeBack();
  await screen.findByLabelText(/^No courts today/);
  expect(screen.queryByText(ended)).toBeNull();
});

test('a calendar that Android hides is reported, and its lists stay', async () => {
  const four = await groupOfFour();
  const { ann, bo } = four;
  phone.calendar.events = [meeting(0, [ann])];
  const { see } = await connect(ann);
  await comeBack();

  phone.calendar.calendars[0].isVisible = false;
  phone.calendar.events = [meeting(0, [bo])];
  await comeBack();
  // iOS lists a calendar's events whether or not its own app shows them.
  await see(isIos ? 'Update now' : /^The calendar that holds Monday tennis is hidden/);
  expect(await attendeesOn(four, 0)).toEqual([isIos ? bo.id : ann.id]);
});

test('Expo Go, whose calendar is a stub, says that it can’t read one', async () => {
  signInOnPhone((await groupOfFour()).ann);
  phone.isExpoGo = true;
  const { see, tap } = launchApp();
  await tap(/^Connect attendance/);
  expect(await see(/^Needs the phone app itself/)).toBeTruthy();
});

test('another phone never uploads, even with an event of the same id', async () => {
  const four = await groupOfFour();
  const { ann, bo, path } = four;
  await ann.call('patch', `${path}/players/${bo.id}`, { role: 'admin' });
  await ann.call('put', `${path}/attendance-source`, {
    type: 'calendar',
    calendarEventSeriesId: '42',
  });
  await ann.call('put', `${path}/attendance/${day(0)}`, { attendees: [ann.id] });
  phone.calendar.isAllowed = true;
  phone.calendar.events = [meeting(0, [bo], { title: 'Dentist' })];

  for (const admin of [bo, ann]) {
    signInOnPhone(admin);
    const { see, tap } = launchApp();
    await tap('Attendance');
    await see('On Ann’s phone');
    await comeBack();
  }
  expect(await attendeesOn(four, 0)).toEqual([ann.id]);
});

test('a calendar that was replaced while the app was away is not sent again', async () => {
  const four = await groupOfFour();
  const { ann, bo, path } = four;
  phone.calendar.events = [meeting(0, [ann])];
  await connect(ann);
  await comeBack();

  await ann.call('put', `${path}/attendance-source`, { type: 'list' });
  await ann.call('put', `${path}/attendance/${day(0)}`, { attendees: [bo.id] });
  await comeBack();
  expect(await attendeesOn(four, 0)).toEqual([bo.id]);
});
