import { create } from 'zustand';

/**
 * "online", "unreachable" (a network, but the last request got no answer) or "noNetwork". Any
 * answer from the server outranks what the device says about itself.
 */
const useConnection = create(() => ({ status: 'online' }));

export const useIsOffline = () => useConnection(({ status }) => status !== 'online');

export const hasNoNetwork = () => useConnection.getState().status === 'noNetwork';

export const noteNetwork = (isConnected) =>
  useConnection.setState({ status: isConnected ? 'online' : 'noNetwork' });

export function noteReach(wasAnswered) {
  if (wasAnswered) useConnection.setState({ status: 'online' });
  else if (!hasNoNetwork()) useConnection.setState({ status: 'unreachable' });
}

export const onReconnect = (listener) =>
  useConnection.subscribe(
    (now, before) => now.status === 'online' && before.status !== 'online' && listener(),
  );
