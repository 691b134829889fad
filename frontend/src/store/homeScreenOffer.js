import { persistedStore } from './persisted';

export const useHomeScreenOffer = persistedStore('homeScreenOffer', { wasMade: false });
