import path from 'node:path';
import { signIn } from '../../../scripts/lib/players.js';
import { beginUpload, clipBytes, clipForm, mediaFiles } from '../support/videoUploads.js';
import { temporaryFolders } from './folders.js';
import { serverProcesses, until } from './processes.js';

const newFolder = temporaryFolders();
const { start, run } = serverProcesses();

test('a review and its clip come back from a backup', async () => {
  const [source, target] = [{ DATA_DIR: newFolder() }, { DATA_DIR: newFolder() }];
  const file = path.join(newFolder(), 'backup.tar.gz');
  const bytes = await clipBytes(3);
  const ann = await signIn(await start(source), 'ann@example.com');
  const { id } = await ann.post('/videos', clipForm(bytes));
  expect(await run(source, 'backup', file)).toMatchObject({ code: 0 });
  expect(await run(target, 'restore', file)).toMatchObject({ code: 0 });

  const server = await start(target);
  const review = await (await signIn(server, 'ann@example.com')).get(`/videos/${id}`);
  const played = await fetch(server.url + review.mediaUrl);
  expect(bytes.equals(Buffer.from(await played.arrayBuffer()))).toBe(true);
});

test('an upload that a killed server was receiving is removed at the next start', async () => {
  const env = { DATA_DIR: newFolder() };
  const server = await start(env);
  beginUpload(server, await signIn(server, 'ann@example.com'));
  await until(async () => (await mediaFiles(env.DATA_DIR)).length === 1);
  await server.stop('SIGKILL');
  expect(await mediaFiles(env.DATA_DIR)).toHaveLength(1);

  await start(env);
  await until(async () => (await mediaFiles(env.DATA_DIR)).length === 0);
});
