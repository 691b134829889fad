const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  globalThis.testServer = fork(require.resolve('./server.mjs'));
  const [addresses] = await Promise.race([
    once(globalThis.testServer, 'message'),
    once(globalThis.testServer, 'exit'),
  ]);
  if (!addresses?.EXPO_PUBLIC_API_URL)
    throw new Error('The server for the app’s tests did not start.');
  Object.assign(process.env, addresses);
};
