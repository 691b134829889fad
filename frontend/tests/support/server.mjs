// A process with a real server and mailbox for the app's tests, which run in other processes.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startTestServer } from '../../../backend/tests/support/testServer.js';

const server = await startTestServer({ RATE_LIMITS: 'off' });
const inbox = createServer((request, response) => {
  response.end(server.mailbox.codeFor(decodeURIComponent(request.url.slice(1))));
});
await once(inbox.listen(0, '127.0.0.1'), 'listening');

process.send({
  EXPO_PUBLIC_API_URL: server.url,
  TEST_INBOX_URL: `http://127.0.0.1:${inbox.address().port}`,
});
await once(process, 'disconnect');
await server.stop();
process.exit();
