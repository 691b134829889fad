// A process with a real server and mailbox for the app's tests, which run in other processes.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startClub } from '../../../backend/tests/support/club.js';

const club = await startClub({ RATE_LIMITS: 'off' });
const inbox = createServer((request, response) => {
  response.end(club.mailbox.codeFor(decodeURIComponent(request.url.slice(1))));
});
await once(inbox.listen(0, '127.0.0.1'), 'listening');

process.send({
  EXPO_PUBLIC_API_URL: club.url,
  TEST_INBOX_URL: `http://127.0.0.1:${inbox.address().port}`,
});
await once(process, 'disconnect');
await club.stop();
process.exit();
