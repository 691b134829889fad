import { choiceField, dayField, recordOf } from './fields.js';
import { matchListInput, playerFilter, seasonFilter } from './queries.js';

export const standingsInput = recordOf({ seasonId: seasonFilter });

const twoPlayers = { playerA: playerFilter, playerB: playerFilter, seasonId: seasonFilter };

export const headToHeadInput = recordOf(twoPlayers);

export const meetingsInput = recordOf({
  ...twoPlayers,
  as: choiceField(['opponents', 'partners'], 'Two players meet as opponents or as partners.'),
  cursor: matchListInput.fields.cursor,
});

export const dayInput = recordOf({ date: dayField('The date') });
