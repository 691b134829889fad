import * as lazyScreens from '../screens/lazy';

const screens = { ...lazyScreens };

// A phone has the whole app already. The web twin fetches these screens separately.
export const loadLazyScreens = async () => screens;

export const lazyScreen = (name) => screens[name];
