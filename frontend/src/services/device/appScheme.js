import { createURL } from 'expo-linking';

/** What a link that opens this app starts with. */
export const appLinkPrefix = () => createURL('/');
