import * as screens from '../screens/later';

// A phone has the whole app already. The web twin fetches these screens separately.
export const loadLaterScreens = async () => screens;

export const later = (name) => screens[name];
