import { reloadAppAsync } from 'expo';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back with true or false as the app is shown or hidden. Returns a function that stops it. */
export function onVisibility(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export const onForeground = (listener) => onVisibility((isVisible) => isVisible && listener());

/** Calls back now, and at each change, with whether the device has any network. */
export function onNetwork(listener) {
  const report = ({ isConnected }) => listener(isConnected !== false);
  addNetworkStateListener(report);
  getNetworkStateAsync().then(report);
}

export const restartApp = () => reloadAppAsync();
