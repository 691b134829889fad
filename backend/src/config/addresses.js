import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const VIRTUAL_ADAPTER = /^(docker|br-|veth|virbr|vmnet|vbox|utun|tun|bridge)/i;

const listensEverywhere = (host) => [undefined, '0.0.0.0', '::'].includes(host);
const httpUrl = (host, port) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

function lanAddress() {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_ADAPTER.test(name))
    .flatMap(([, addresses]) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .find(({ address }) => !address.startsWith('169.254.'))?.address;
}

/** Where a browser on this machine finds the server. */
export const localUrl = ({ host, port }) =>
  httpUrl(listensEverywhere(host) ? 'localhost' : host, port);

/** Where a phone on the same network finds the server. */
export const lanUrl = ({ host, port }) =>
  httpUrl(listensEverywhere(host) ? (lanAddress() ?? 'localhost') : host, port);
