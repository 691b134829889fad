import fc from 'fast-check';
import {
  addDays,
  couldHavePlayed,
  firstFreeDay,
  isClosedToNewMatch,
  isDay,
  isInClosedSeason,
  latestDayOnEarth,
  localDay,
  openSeasonOn,
  previewSeason,
  seasonCounts,
  seasonPhase,
  seasonToShow,
  yearEndFrom,
} from '../src/index.js';
import { anyDay, anyMatches, forAll, resultsOf } from './generators.js';

describe('days', () => {
  test.each([
    '2025-02-29',
    '2025-13-01',
    '2025-1-1',
    '0001-01-01',
    '2025-01-01T00:00',
    '',
    null,
    ['2025-01-01'],
  ])('%j is no day', (text) => expect(isDay(text)).toBe(false));

  test('adding days keeps them real and in order, and can be undone', () => {
    forAll(anyDay, fc.integer({ min: 1, max: 4000 }), (day, count) => {
      const later = addDays(day, count);
      expect([isDay(later), later > day, addDays(later, -count)]).toEqual([true, true, day]);
    });
  });

  test.each([
    ['2025-01-01', '2025-12-31'],
    ['2023-03-01', '2024-02-29'],
    ['2024-02-29', '2025-02-28'],
    ['9999-06-01', '9999-12-31'],
  ])('a year from %s ends on %s', (first, last) => expect(yearEndFrom(first)).toBe(last));

  test('17:31 on 3 July in Los Angeles is 3 July, and already the 4th in Auckland', () => {
    const clockAt = (offset) =>
      Object.assign(new Date('2025-07-04T00:31Z'), { getTimezoneOffset: () => offset });
    expect([420, -720].map((offset) => localDay(clockAt(offset)))).toEqual([
      '2025-07-03',
      '2025-07-04',
    ]);
  });

  test('a new day first begins at 10:00 UTC', () => {
    expect(latestDayOnEarth(Date.parse('2025-07-03T09:59Z'))).toBe('2025-07-03');
    expect(latestDayOnEarth(Date.parse('2025-07-03T10:00Z'))).toBe('2025-07-04');
  });

  test('someone who has left can be named up to the next day', () => {
    const left = { active: false, leftOn: '2025-02-28' };
    expect(['2025-03-01', '2025-03-02'].map((day) => couldHavePlayed(left, day))).toEqual([
      true,
      false,
    ]);
  });
});

describe('seasons', () => {
  const year = {
    id: 'year',
    startDate: '2025-01-01',
    endDate: '2025-12-31',
    status: 'closed',
    closedAtOrder: 10,
  };
  const summer = { id: 'summer', startDate: '2025-06-01', endDate: '2025-08-31', status: 'open' };
  const seasons = [year, summer];

  test.each([
    ['2025-03-01', undefined, true],
    ['2025-07-01', undefined, false],
    ['2025-07-01', 'year', true],
    ['2025-07-01', 'summer', false],
    ['2026-01-01', undefined, false],
  ])('a new match on %s naming %s is refused: %s', (playedOn, seasonId, refused) => {
    expect(isClosedToNewMatch(seasons, { playedOn, seasonId })).toBe(refused);
  });

  test('both end days count, and a closed season leaves out later entries', () => {
    const days = ['2025-05-31', '2025-06-01', '2025-08-31', '2025-09-01'];
    expect(days.map((playedOn) => seasonCounts(summer, { playedOn, order: 99 }))).toEqual([
      false,
      true,
      true,
      false,
    ]);
    expect(
      [9, 11].map((order) => isInClosedSeason(seasons, { playedOn: '2025-07-01', order })),
    ).toEqual([true, false]);
  });

  test('a season is "open" only on its own dates', () => {
    const days = ['2025-05-31', '2025-06-01', '2025-08-31', '2025-09-01'];
    expect(days.map((day) => seasonPhase(summer, day))).toEqual([
      'upcoming',
      'open',
      'open',
      'ended',
    ]);
    expect(seasonPhase(year, '2025-07-01')).toBe('closed');
  });

  test('a new season’s first free day is the earliest that takes no match from another', () => {
    forAll(anyMatches, fc.nat(25), (matches, offset) => {
      const results = resultsOf(matches);
      const today = addDays('2025-03-01', offset);
      const from = (startDate) =>
        previewSeason(seasons, results, { startDate, endDate: yearEndFrom(today) });
      const countedFrom = (day) =>
        results.filter((result) => result.playedOn >= day && seasonCounts(year, result));

      const start = firstFreeDay(from(today), today);
      expect(countedFrom(start)).toEqual([]);
      expect(start === today || countedFrom(addDays(start, -1)).length > 0).toBe(true);
      expect(from(today).overlaps.at(-1).matchCount).toBe(countedFrom(today).length);
    });
  });

  test('the season to show is an open one, a covering one, or the last to have started', () => {
    const days = ['2024-01-01', '2025-03-01', '2025-07-01', '2026-01-01'];
    expect(days.map((day) => seasonToShow(seasons, day))).toEqual([null, year, summer, summer]);
    expect(days.map((day) => openSeasonOn(seasons, day))).toEqual([null, null, summer, null]);
  });
});
