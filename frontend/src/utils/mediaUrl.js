import { SERVER_ORIGIN } from '../config/server';

export const mediaUrlOf = (path) => SERVER_ORIGIN + path;
