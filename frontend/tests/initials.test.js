import { initialsOf } from '../src/utils/initials';

test.each([
  ['Dave Kent', 'DK'],
  ['dave van der wilde', 'DW'],
  ['Dave', 'Da'],
  ['Derek', 'De'],
  ['J. Smith', 'JS'],
  ['Żaneta Łukasiewicz-Ødegård', 'ŻŁ'],
  ['Pat 🎾', 'Pa'],
  ['🎾', '🎾'],
  ['Q', 'Q'],
  ['', '?'],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
