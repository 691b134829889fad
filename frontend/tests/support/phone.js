/** The stand-in phone. It is global, so its storage outlives a restart of the app. */
export const phone = (globalThis.testPhone ??= {});

export function resetPhone() {
  Object.assign(phone, {
    storage: new Map(),
    keychain: new Map(),
    storageLimit: Infinity,
    isConnected: true,
    networkListeners: [],
    appStateListeners: [],
    linkListeners: [],
    launchLink: null,
    requests: [],
    /** A test may set `(config, send) => reply` here, to lose or delay a request or its reply. */
    intercept: null,
  });
}

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  phone.networkListeners.forEach((listener) => listener({ isConnected }));
}

export const setAppState = (state) =>
  [...phone.appStateListeners].forEach((listener) => listener(state));

/** Adds `listener` to one of the phone's lists, as React Native's event sources do. */
export function subscribe(list, listener) {
  phone[list].push(listener);
  return { remove: () => (phone[list] = phone[list].filter((each) => each !== listener)) };
}
