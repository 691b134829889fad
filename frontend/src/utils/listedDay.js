import { dayOf, ratedResultOf } from '@doubles/rules';

/** A day as the server would give it, from the match list's `pages`. Null unless they hold all of it. */
export function listedDay(pages, date) {
  const { items, nextCursor } = pages.at(-1);
  if (nextCursor && !(items.at(-1)?.playedOn < date)) return null;

  const matches = pages
    .flatMap((page) => page.items)
    .filter(({ playedOn }) => playedOn === date)
    .reverse();
  const { upset, ...figures } = dayOf(matches.map(ratedResultOf));
  return {
    date,
    ...figures,
    upset: upset && { percent: upset.percent, match: matches[upset.index] },
    matches,
  };
}
