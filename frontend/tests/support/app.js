import { Agent } from 'node:http';
import { phone, subscribe } from './phone';

let stopApp = () => {};
afterEach(() => stopApp());

/** Leaves the phone as it would be after `person` had signed in on it. */
export function signInOnPhone({ token, user }) {
  phone.keychain.set('token', token);
  phone.storage.set('account', JSON.stringify({ version: 1, user }));
}

function connectToPhone(isAlive) {
  const { AppState, Linking } = require('react-native');
  AppState.addEventListener = (_event, listener) => subscribe('appStateListeners', listener);
  Linking.addEventListener = (_event, listener) => subscribe('linkListeners', listener);
  Linking.getInitialURL = async () => phone.launchLink;

  const axios = require('axios');
  const send = axios.getAdapter('http');
  axios.defaults.proxy = false;
  // Each start loads a new axios, whose listeners would pile up on the default agent's sockets.
  axios.defaults.httpAgent = new Agent();
  axios.defaults.adapter = async (config) => {
    // A closed app's calls never settle, as none of its code would run again.
    const unlessClosed = () => isAlive() || new Promise(() => {});
    await unlessClosed();
    if (!phone.isConnected) throw new Error('Network Error');
    phone.requests.push(`${config.method} ${config.url}`);
    return (phone.intercept ? phone.intercept(config, () => send(config)) : send(config)).finally(
      unlessClosed,
    );
  };
}

/** Closes the app if it is running, and gives it fresh modules, so that only the phone remembers. */
export function coldStart(cleanUp = () => {}) {
  stopApp();
  jest.resetModules();
  let isAlive = true;
  connectToPhone(() => isAlive);

  // Not a jest spy, which the testing library would take for fake timers.
  const timers = [];
  const realSetTimeout = globalThis.setTimeout;
  globalThis.setTimeout = (...args) => {
    timers.push(realSetTimeout(...args));
    return timers.at(-1);
  };

  stopApp = () => {
    isAlive = false;
    cleanUp();
    globalThis.setTimeout = realSetTimeout;
    timers.forEach(clearTimeout);
    Object.assign(phone, { networkListeners: [], appStateListeners: [], linkListeners: [] });
    stopApp = () => {};
  };
}

/** Starts the whole app, and gives the testing library's tools with shorthand for a player's actions. */
export function launchApp() {
  coldStart(() => library.screen.unmount());
  const library = require('@testing-library/react-native/pure');
  const App = require('../../App').default;
  library.configure({ asyncUtilTimeout: 20_000 });
  library.render(<App />);

  const { screen, fireEvent, waitFor, act } = library;
  const last = (elements) => elements.at(-1);
  return {
    screen,
    waitFor,
    fireEvent,
    act,
    see: async (text) => last(await screen.findAllByText(text)),
    tap: async (label) => fireEvent.press(last(await screen.findAllByLabelText(label))),
    type: async (label, text) =>
      fireEvent.changeText(last(await screen.findAllByLabelText(label)), text),
  };
}
