import { recordOf } from './fields.js';
import { playerFilter, seasonFilter } from './queries.js';

export const standingsInput = recordOf({ seasonId: seasonFilter });

export const headToHeadInput = recordOf({ playerA: playerFilter, playerB: playerFilter });
