import fc from 'fast-check';
import { nameListReader, tidyName } from '../src/index.js';
import { forAll } from './generators.js';

const player = (displayName, fields) => ({
  displayName,
  active: true,
  linkedGuests: [],
  ...fields,
});
const toAdd = (text) =>
  nameListReader([])(text)
    .filter(({ status }) => status === 'new')
    .map(({ name }) => name);

test.each([
  'Ann\nBo\nCy Lee',
  'Ann, Bo,Cy Lee,',
  'Ann, Bo and Cy Lee.',
  'Ann; Bo & Cy  Lee',
  '1. Ann\r\n2) Bo\r\n\r\n10 - Cy Lee\r\n11.\r\n12.',
  '1.Ann\n2: Bo\n#3 Cy Lee',
  '1. Ann 2. Bo 3. Cy Lee',
  '1\tAnn\n2\tBo\n3\tCy Lee',
  '1️⃣ Ann\n② Bo\n🔟 Cy Lee',
  '- Ann ✅\n• Bo 👍🏽\n* Cy Lee ✔️',
  '✅Ann\n☑️ Bo ✓\n[x] Cy Lee +1',
  '\u200e\u20601.\u2060 \u2060*Ann*\n2. @~Bo\n3. “Cy Lee”',
  'Playing at 7:30 tonight: Ann, Bo, Cy Lee',
  '1. Ann - paid\n2. Bo: maybe\n3. Cy Lee :)',
  'Monday players:\nAnn\nBo\nCy Lee',
  '[10/03, 18:22] Di: Ann, Bo\n[10/03, 18:23] Di: Cy Lee',
  'Monday tennis 🎾\n1. Ann\n2. Bo\n3. Cy Lee\nSee you there!',
  '🎾 Monday tennis 🎾\n1. Ann\n2. Bo\n3. Cy Lee',
])('%j holds Ann, Bo and Cy Lee', (text) => expect(toAdd(text)).toEqual(['Ann', 'Bo', 'Cy Lee']));

test('what belongs to a name stays in it', () => {
  const names = ['Pat O’Neil', 'Anne-Marie', 'Dave K.', 'Sam (tall)', 'Guest 2', '李明', 'अनीता'];
  expect(toAdd(names.map((name, index) => `${index + 1}. ${name}`).join('\n'))).toEqual(names);
});

test('each name is set against the group and the rest of the list', () => {
  const [jose, dave, deirdre] = [
    player('José'),
    player('Dave Kent'),
    player('Deirdre', { linkedGuests: [{ displayName: 'Dee' }] }),
  ];
  const entries = nameListReader([jose, dave, deirdre])(
    `jose, Dave, Dee, Eve, EVE, X, ${'y'.repeat(31)}`,
  );
  expect(entries.map((entry) => [entry.status, entry.player])).toEqual([
    ['there', jose],
    ['new', dave],
    ['there', deirdre],
    ['new', undefined],
    ['repeated', undefined],
    ['unfit', undefined],
    ['unfit', undefined],
  ]);
});

test('any text gives tidy names with ids of their own', () => {
  const unit = fc.constantFrom(...'aB1 .,)(:\n-✅\u200b\u0308');
  forAll(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit, size: 'medium' })), (text) => {
    const entries = nameListReader([])(text);
    expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
    for (const { name } of entries) expect(name).toBe(tidyName(name));
  });
});

test('a list too long for any group is refused', () => {
  const read = nameListReader([]);
  expect(read('Ann\n'.repeat(500))).toHaveLength(500);
  expect([read('Ann\n'.repeat(501)), read('a'.repeat(30_001))]).toEqual([null, null]);
});
