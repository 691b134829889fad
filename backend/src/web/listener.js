import { once } from 'node:events';
import { createServer } from 'node:http';
import { OperatorError } from '../config/operatorError.js';
import { readSettings } from '../config/settings.js';

const DRAIN_MS = 5000;

function listenFault({ code }, { port, host }) {
  if (code === 'EADDRINUSE') {
    return `Port ${port} is already in use. Stop what is using it, or set PORT to another number.`;
  }
  if (code === 'EACCES') return `This user may not listen on port ${port}. Set PORT to another.`;
  return `The server cannot listen on ${host} (${code}). Set HOST to an address of this machine.`;
}

export async function listen(server, { port, host }) {
  await once(server.listen(port, host), 'listening').catch((error) => {
    throw new OperatorError(listenFault(error, { port, host }));
  });
  return server;
}

/** Lets requests in progress finish, but does not wait long for a stalled phone. */
export async function drain(server) {
  const closed = once(server.close(), 'close');
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(cutOff);
}

/** Tries the port before the slow steps, and learns which one PORT=0 stands for. */
export async function settingsWithFreePort(env) {
  const probe = await listen(createServer(), readSettings(env));
  const { port } = probe.address();
  await drain(probe);
  return readSettings({ ...env, PORT: String(port) });
}
