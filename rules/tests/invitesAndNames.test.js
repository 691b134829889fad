import fc from 'fast-check';
import {
  drawInviteCode,
  invitationMessage,
  isLocalLink,
  nameKey,
  nameSearch,
  nearNameFinder,
  plainText,
  playerLabels,
  readInviteCode,
  spacedCode,
  tidyName,
} from '../src/index.js';
import { forAll } from './generators.js';

const anyCode = fc
  .array(fc.nat(30), { minLength: 8, maxLength: 8 })
  .map((draws) => drawInviteCode(() => draws.pop()));
const anyText = fc.string({ unit: 'binary', maxLength: 40 });

describe('invite codes', () => {
  test('are read back from every form in which people send them', () => {
    forAll(anyCode, (code) => {
      expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
      for (const text of [
        ` ${code.toLowerCase()}\n`,
        spacedCode(code).replace(' ', '–'),
        `“${code}”`,
        `\u200e${code}`,
        `https://tennis.example.org/join/${code}?from=chat`,
        `doubles://join/${code.toLowerCase()}/`,
        `See you next week! The code is ${spacedCode(code)}.`,
        `Come along: ${code}`,
      ]) {
        expect([text, readInviteCode(text)]).toEqual([text, { code }]);
      }
    });
  });

  test('are found in the app’s own message, whatever the group is called', () => {
    const names = fc.oneof(
      anyText,
      fc.constantFrom('code ABCD2345', 'x/join/ABCD2345', 'THURSDAY'),
    );
    forAll(anyCode, names, (inviteCode, name) => {
      const inviteUrl = `http://192.168.1.5:4000/join/${inviteCode}`;
      expect(readInviteCode(invitationMessage({ name, inviteUrl, inviteCode }))).toEqual({
        code: inviteCode,
      });
    });
  });

  test('give a hint when there is none to read', () => {
    expect(readInviteCode('abc')).toEqual({ hint: null });
    expect(readInviteCode('ABCD234O').hint).toMatch(/never contain.*“O”/);
    expect(readInviteCode('see you next week').hint).toMatch(/No invitation code/);
    expect(readInviteCode('A'.repeat(2001)).hint).toMatch(/too long/);
  });

  test.each([
    ['http://192.168.1.5:4000/join/X', true],
    ['http://localhost:4000', true],
    ['http://club.local', true],
    ['http://172.20.0.1', true],
    ['http://172.32.0.1', false],
    ['https://10.0.0.1.example.org', false],
    ['https://localhost.example.org', false],
    ['https://tennis.example.org/join/X', false],
    ['http://[2001:db8::1]:4000', false],
  ])('%s is a local link: %s', (url, local) => expect(isLocalLink(url)).toBe(local));
});

describe('names', () => {
  test('lose stray spaces and unseen marks, and keep their accents', () => {
    expect(tidyName(' Zoe\u0308 \t\u202eLi\n')).toBe('Zoë Li');
    expect(plainText('ZOË')).toBe('zoe');
  });

  test('are no different for being tidied twice', () => {
    const tricky = fc.string({ unit: fc.constantFrom('e', '\u0308', '\u200b', ' ', '\n') });
    forAll(fc.oneof(anyText, tricky), (text) => {
      expect(tidyName(tidyName(text))).toBe(tidyName(text));
    });
  });

  test('get labels that tell every player apart', () => {
    const labelsOf = (names) => [
      ...playerLabels(names.map((displayName, id) => ({ id, displayName }))).values(),
    ];
    expect(labelsOf(['Sam', 'Bo', 'sam'])).toEqual(['Sam (1)', 'Bo', 'sam (2)']);
    forAll(
      fc.array(fc.constantFrom('Sam', 'sam', 'Sâm', 'Sam (1)', 'Sam (2)', 'Sam (1) (1)', 'Bo')),
      (names) => {
        expect(new Set(labelsOf(names).map(plainText)).size).toBe(names.length);
      },
    );
  });
});

describe('finding a name', () => {
  const NAMES = ['Łukasz', 'Søren', 'Đức', 'Yıldız', 'Weiß', 'Pat O’Neil', 'Anne-Marie', '🎾🎾'];

  test.each([
    ['luk', 'Łukasz'],
    ['soren', 'Søren'],
    ['duc', 'Đức'],
    ['yildiz', 'Yıldız'],
    ['weiss', 'Weiß'],
    ["o'neil", 'Pat O’Neil'],
    ['oneil', 'Pat O’Neil'],
    ['O´Neil pat', 'Pat O’Neil'],
    ['anne marie', 'Anne-Marie'],
    ['🎾', '🎾🎾'],
  ])('%s finds %s', (typed, name) => expect(NAMES.filter(nameSearch(typed))).toEqual([name]));

  test('any name finds itself, and an empty search finds everyone', () => {
    forAll(anyText, (name) => {
      expect([nameSearch(name)(name), nameSearch(' ')(name)]).toEqual([true, true]);
    });
  });

  test.each([
    ['José  García', 'jose garcia', true],
    ['Pat O’Neil', "PAT O'NEIL", true],
    ['De Luca', 'DeLuca', true],
    ['Paul A', 'Paula', false],
    ['Dave', 'Dave Kent', false],
    ['=1+1', '=1-1', false],
  ])('%s and %s are one person: %s', (a, b, same) => {
    expect(nameKey(a) === nameKey(b)).toBe(same);
  });

  const near = (name, names) =>
    nearNameFinder(names.map((displayName) => ({ displayName })))(name).map(
      ({ displayName }) => displayName,
    );

  test.each([
    ['Dave', ['Dave Wilson', 'Dave Kent']],
    ['dave kent', ['Dave Kent']],
    ['Dave K.', ['Dave Kent']],
    ['D Wilson', ['Dave Wilson']],
    ['Kent, Dave', ['Dave Kent']],
    ['David Kent', ['Dave Kent']],
    ['Chris', ['Christopher']],
    ['Jonh', ['John']],
    ['Ken', ['Dave Kent']],
    ['Len', []],
    ['D K', []],
  ])('%s is near %j', (name, expected) => {
    expect(near(name, ['Dave Wilson', 'Dave Kent', 'Christopher', 'John', 'Ben'])).toEqual(
      expected,
    );
  });

  test('the closest name comes first', () => {
    expect(near('Sam Lee', ['Sam Lea', 'Sam', 'Bo', 'sam lee'])).toEqual([
      'sam lee',
      'Sam',
      'Sam Lea',
    ]);
  });
});
