// Ratings are held as whole tenths of a point, so they never drift and their sum never changes.

export const K_FACTOR = 32;
export const STARTING_TENTHS = 15_000;

export const toTenths = (rating) => Math.round(rating * 10);
export const fromTenths = (tenths) => tenths / 10;

/** A team's expected score, given each team's mean rating in tenths. */
const winChance = (teamTenths, rivalTenths) => 1 / (1 + 10 ** ((rivalTenths - teamTenths) / 4000));

/** The tenths that each winner gains and each loser gives up. */
export const tenthsAtStake = (winnerTenths, loserTenths) =>
  Math.round(K_FACTOR * (1 - winChance(winnerTenths, loserTenths)) * 10);

const meanTenths = ([first, second]) => (toTenths(first) + toTenths(second)) / 2;

/** The mean of a pair of ratings, exact to two decimals. */
export const pairAverage = (ratings) => fromTenths(meanTenths(ratings));

/** The working behind a result, from the two winners' and two losers' ratings before it. */
export function explainResult(winnerRatings, loserRatings) {
  const [winners, losers] = [winnerRatings, loserRatings].map(meanTenths);
  const chance = winChance(winners, losers);
  return {
    winnerAverage: fromTenths(winners),
    loserAverage: fromTenths(losers),
    chance,
    percent: Math.round(chance * 1000) / 10,
    points: fromTenths(tenthsAtStake(winners, losers)),
  };
}

/** "1516" or "1530.5": a decimal only where there is one. */
export const ratingText = (rating) => String(fromTenths(toTenths(rating)));

/** "+14.1", "−3" or "0", with a true minus sign. */
export function signedText(amount) {
  const size = ratingText(Math.abs(amount));
  return size === '0' ? size : `${amount > 0 ? '+' : '−'}${size}`;
}

/** The working of `explainResult` in words. */
export const workingText = ({ winnerAverage, loserAverage, percent }, winners = 'The winners') =>
  `${winners} averaged ${ratingText(winnerAverage)} against ${ratingText(loserAverage)}, so their chance was ${percent}%. A win earns ${K_FACTOR} × the other ${ratingText(100 - percent)}%, and the losers give up the same.`;
