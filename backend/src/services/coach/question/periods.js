import {
  addDays,
  latestSeasonsFirst,
  plainWords,
  seasonCounts,
  seasonToShow,
} from '@doubles/rules';
import { anyOf } from './patterns.js';

// A period is `{ seasonId }`, a year or month as `{ prefix }` of its dates, or `{}` for all time.
// One that can't be told is all time with `isWider`, which the answer owns up to.

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const LEAD_IN = '(?:(?:in|for|during|over|of|from) )?(?:the )?';
const WIDER = { isWider: true };

const inSeason = (season) => (season ? { seasonId: season.id } : WIDER);
const monthBefore = (day) => addDays(`${day.slice(0, 7)}-01`, -1).slice(0, 7);

function lastSeason({ seasons, today }) {
  const current = seasonToShow(seasons, today);
  const earlier = seasons.filter(({ startDate }) => startDate < current?.startDate);
  return inSeason(latestSeasonsFirst(earlier)[0]);
}

function namedMonth({ today }, { month, year }) {
  const number = String(MONTHS.indexOf(month) + 1).padStart(2, '0');
  const thisYear = Number(today.slice(0, 4));
  return { prefix: `${year ?? (number > today.slice(5, 7) ? thisYear - 1 : thisYear)}-${number}` };
}

const PERIODS = [
  [
    `(since|before|after|until) (the |this |last )?(season|year|\\d{4}|${MONTHS.join('|')})`,
    () => WIDER,
  ],
  [`${LEAD_IN}(last|previous) season`, lastSeason],
  [
    `${LEAD_IN}(this|current) season|(in|for|during|over|of) the season|season so far`,
    ({ seasons, today }) => inSeason(seasonToShow(seasons, today)),
  ],
  [`${LEAD_IN}this year`, ({ today }) => ({ prefix: today.slice(0, 4) })],
  ['(in |for |of )?(?<!the )last year', ({ today }) => ({ prefix: `${today.slice(0, 4) - 1}` })],
  [`${LEAD_IN}this month`, ({ today }) => ({ prefix: today.slice(0, 7) })],
  ['(in |for |of )?(?<!the )last month', ({ today }) => ({ prefix: monthBefore(today) })],
  [`(in|for|during) (?<month>${MONTHS.join('|')})( (?<year>\\d{4}))?`, namedMonth],
  ['(in|for|during|of) (?<year>(19|20)\\d\\d)', (_group, { year }) => ({ prefix: year })],
  [`${LEAD_IN}all time|overall|altogether|in total|lifetime|career`, () => ({})],
  [
    `${LEAD_IN}(this|last|past) (\\S+ )?(weeks?|weekend|fortnight|months?|years?|days|seasons|spring|summer|autumn|winter)`,
    () => WIDER,
  ],
].map(([pattern, read]) => [anyOf(pattern), read]);

/** Finds a season by its name, where it stands as one: "in Spring 2025", "the winter season". */
function namedSeason(sentence, seasons) {
  for (const season of seasons.toSorted((a, b) => b.name.length - a.name.length)) {
    const name = plainWords(season.name).join(' ');
    const pattern = `(?<!\\S)(?:(?:in|for|during) (?:the )?${name}(?: season)?|${name} season)(?!\\S)`;
    const [phrase] = (name && sentence.includes(name) && sentence.match(pattern)) || [];
    if (phrase) return { period: inSeason(season), phrase };
  }
  return null;
}

function periodPhrase(sentence, group) {
  for (const [pattern, read] of PERIODS) {
    const found = pattern.exec(sentence);
    if (found) return { period: read(group, found.groups), phrase: found[0] };
  }
  return null;
}

/** The `period` that a sentence names, if any, and the `rest` of the sentence. */
export function takePeriod(sentence, group) {
  const found = namedSeason(sentence, group.seasons) ?? periodPhrase(sentence, group);
  if (!found) return { rest: sentence };
  const rest = ` ${sentence} `.replace(` ${found.phrase} `, ' ').trim();
  return { period: found.period, rest };
}

const monthFormat = new Intl.DateTimeFormat('en-GB', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** A period's `results`, its `season` if it is one, and the sentence that says what it `covers`. */
export function resultsIn({ seasonId, prefix, isWider }, { results, seasons }) {
  const season = seasons.find(({ id }) => id === seasonId);
  if (season) {
    const counted = results.filter((result) => seasonCounts(season, result));
    return {
      results: counted,
      season,
      covers: `These results are for the season “${season.name}”.`,
    };
  }
  if (prefix) {
    const name = prefix.length === 4 ? prefix : monthFormat.format(new Date(prefix));
    const dated = results.filter(({ playedOn }) => playedOn.startsWith(prefix));
    return { results: dated, covers: `These results are for ${name}.` };
  }
  const apology = isWider ? 'I can’t pick out that period. ' : '';
  return { results, covers: `${apology}These results are for all time.` };
}
