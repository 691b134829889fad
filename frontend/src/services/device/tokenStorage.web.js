import { storage } from './storage';

const KEY = 'token';

// Browsers have no keychain. The page's content security policy keeps other scripts out.
export const tokenStorage = {
  read: () => storage.getItem(KEY),
  write: (token) => storage.setItem(KEY, token),
  clear: () => storage.removeItem(KEY),
};
