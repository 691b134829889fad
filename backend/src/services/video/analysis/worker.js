// The forked process. Decoding blocks its thread for many seconds, so it runs on a second one
// and this one stays free to notice that the server has gone.
import { Worker } from 'node:worker_threads';

const [path, stroke] = process.argv.slice(2);

// process.exit would wait for the busy thread.
const die = () => process.kill(process.pid, 'SIGKILL');
process.on('disconnect', die);
if (!process.connected) die();

new Worker(new URL('pipeline.js', import.meta.url), { workerData: { path, stroke } })
  .on('message', (message) => process.send(message, (error) => error && die()))
  // The channel would otherwise keep this process alive with nothing left to do.
  .on('exit', () => process.channel.unref());
