import * as laterScreens from '../screens/later';

const screens = { ...laterScreens };

// A phone has the whole app already. The web twin fetches these screens separately.
export const loadLaterScreens = async () => screens;

export const later = (name) => screens[name];
