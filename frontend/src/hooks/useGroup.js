import { createContext, useContext } from 'react';

export const ActiveGroup = createContext(null);
export const ActiveRoster = createContext(null);

/** The active group, with `isAdmin`. Never null in a screen that `withGroup` wraps. */
export const useGroup = () => useContext(ActiveGroup);

/** `{ players, get(id), teamName(ids) }` for the active group; see `utils/roster.js`. */
export const useRoster = () => useContext(ActiveRoster);
