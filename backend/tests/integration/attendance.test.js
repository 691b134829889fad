import { serverForTests, databaseText, verdictOf } from '../setup/harness.js';
import { signIn } from '../support/people.js';
import { addGuests, groupOfFour } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

const DAY = '2025-03-10';
const NOTHING = { round: 1, courtLimit: null, courts: [], sittingOut: [], updatedAt: null };

test('six attendees make one court, 1st and 4th against 2nd and 3rd, and two sit out', async () => {
  const { ann, bo, cy, di, four, group, path, record } = await groupOfFour(server);
  const [gil, hal] = await addGuests(ann, group, 2);
  await record();
  const matchups = () => bo.get(`${path}/matchups?date=${DAY}`);
  const attendees = [...four, gil, hal].map(({ id }) => id);
  const { updatedAt } = await ann.put(`${path}/attendance/${DAY}`, { attendees });
  expect(await matchups()).toEqual(NOTHING);

  const connected = await ann.put(`${path}/attendance-source`, { type: 'list' });
  expect(connected.attendanceSource).toEqual({ type: 'list', connectedBy: ann.id });
  expect(await matchups()).toEqual({
    round: 1,
    courtLimit: null,
    courts: [
      {
        id: expect.any(String),
        teamA: [ann.id, hal.id],
        teamB: [bo.id, gil.id],
        ratingA: 1508,
        ratingB: 1508,
        matchId: null,
        match: null,
        missing: [],
      },
    ],
    sittingOut: [cy.id, di.id],
    updatedAt,
  });
  expect(await bo.get(`${path}/matchups?date=2025-03-11`)).toEqual(NOTHING);

  await cy.post(`${path}/leave`);
  expect((await matchups()).sittingOut).toEqual([di.id]);
  expect((await ann.delete(`${path}/attendance-source`)).attendanceSource).toBeNull();
  expect(await matchups()).toEqual(NOTHING);
});

test('a calendar’s emails become member ids, and everything else is dropped', async () => {
  const { ann, bo, cy, path } = await groupOfFour(server);
  const outsider = await signIn(server, 'Eve');
  const source = `${path}/attendance-source`;
  expect(await verdictOf(ann.attempt.put(source, { type: 'calendar' }))).toBe('400 INVALID_INPUT');
  await ann.put(source, { type: 'calendar', calendarEventSeriesId: 'weekly' });

  const saved = await ann.put(`${path}/attendance/${DAY}`, {
    attendees: [bo.id, outsider.id],
    emails: [`mailto:${cy.email.toUpperCase()}`, bo.email, outsider.email, 'court-3@example.org'],
  });
  expect(saved).toEqual({ date: DAY, attendees: [bo.id, cy.id], updatedAt: expect.any(String) });
  expect(await bo.get(`${path}/attendance/${DAY}`)).toEqual(saved);
  expect(await databaseText(server.db)).not.toContain('court-3');
  expect(await verdictOf(bo.attempt.get(`${path}/attendance/2025-02-31`))).toBe(
    '400 INVALID_INPUT',
  );
});

test('two admins who save their ticks together keep both sets', async () => {
  const { ann, bo, cy, di, path } = await groupOfFour(server);
  await ann.patch(`${path}/players/${bo.id}`, { role: 'admin' });
  const list = `${path}/attendance/${DAY}`;
  await ann.put(list, { attendees: [ann.id, di.id] });

  await Promise.all([
    ann.patch(list, { add: [cy.id] }),
    bo.patch(list, { add: [bo.id], remove: [di.id] }),
  ]);
  expect((await di.get(list)).attendees).toEqual([ann.id, bo.id, cy.id]);
});

test('a write that changes nothing raises no revision', async () => {
  const { ann, bo, cy, path } = await groupOfFour(server);
  const list = `${path}/attendance/${DAY}`;
  const source = { type: 'calendar', calendarEventSeriesId: 'weekly' };
  await ann.put(`${path}/attendance-source`, source);
  const saved = await ann.put(list, { emails: [bo.email, ann.email] });
  const { revision } = await ann.get(path);

  await ann.put(`${path}/attendance-source`, source);
  expect(await ann.put(list, { emails: [ann.email, bo.email, 'new@example.org'] })).toEqual(saved);
  expect(await ann.patch(list, { add: [bo.id], remove: [cy.id] })).toEqual(saved);
  await ann.put(`${list}/round`, { round: 1, courts: null });
  expect((await ann.get(path)).revision).toBe(revision);

  await ann.delete(`${path}/attendance-source`);
  await ann.delete(`${path}/attendance-source`);
  expect((await ann.get(path)).revision).toBe(revision + 1);
});
