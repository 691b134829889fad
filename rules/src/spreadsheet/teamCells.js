import { tidyName } from '../names.js';
import { ONE_MATCH_PER_ROW, isBlank } from './cells.js';

const BETWEEN_PARTNERS = /[&/+\n＆]|\sand\s/i;
const NOBODY = /^(?:[\d\s\p{P}]*|bye|tb[acd]|unknown|#[a-z/0]+[!?])$/iu;
const BETWEEN_TEAMS = /^(?:v|vs|versus|and|d|def|defeated|bt|beat|lost to)\.?$/i;

export const isName = (text) => !isBlank(text) && !NOBODY.test(text) && !BETWEEN_TEAMS.test(text);

export const namesIn = (cell) => cell.split(BETWEEN_PARTNERS).map(tidyName).filter(isName);

/** Reads a team's one or two cells as `{ names }`, or as `{ problem }` if they are not a pair. */
export function readTeam(cells) {
  const filled = cells.map(tidyName).filter(isName);
  const split = cells.flatMap((cell) => (isName(cell) ? namesIn(cell) : []));
  // With a column each, one player's own name may have an ampersand in it.
  const names = filled.length === 2 && split.length < 4 ? filled : split;
  if (names.length === 2) return { names };
  if (names.length === 0) return { problem: `A team is missing. ${ONE_MATCH_PER_ROW}` };
  if (names.length > 2) return { problem: `A team has over two players. ${ONE_MATCH_PER_ROW}` };
  const hint = cells.length === 1 ? ' Put & or / between partners.' : '';
  return { problem: `A team has only one player. ${ONE_MATCH_PER_ROW}${hint}` };
}
