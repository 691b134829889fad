// On the web this is the second download: everything past Welcome, but for `screens/lazy.js`.
export { Navigator } from './navigation/Navigator';
export { launchStores } from './store/launch';
