import { errorSummary } from '../../src/utils/logger.js';

test.each([
  ["Cannot read properties of undefined (reading 'order')", null],
  ['Transaction 12 has been aborted.', null],
  ["Can't reach the mail server", null],
  [
    'E11000 duplicate key error index: email_1 dup key: { email: "ann@example.com" }',
    '… duplicate key error index: … dup key: …',
  ],
  ['Cast to Number failed for value "Ann "Ace" Lee"', 'Cast to Number failed for value …'],
  ['`Ann Lee` is not a valid enum value', '… is not a valid enum value'],
  ["Received type string ('Pat O'Neil')", 'Received type string (…)'],
  ['550 <ann@example.com>: No such mailbox', '550 … No such mailbox'],
  ['ENOENT: no such file /data/media/3f2a.jpg', 'ENOENT: no such file …'],
  ['Code 123456 or 2KAQZE8N was refused', 'Code … or … was refused'],
  [`Bad value "${'Ann '.repeat(500)}"`, 'Bad value …'],
])('the log keeps a fault’s message, without anyone’s data: %#', (message, logged) => {
  expect(errorSummary(new Error(message)).message).toBe(logged ?? message);
});
