import {
  explainResult,
  K_FACTOR,
  ratingText,
  sideOf,
  signedText,
  winnerOfTally,
  workingText,
} from '@doubles/rules';
import { foldOf } from '../../scorebook/results.js';
import { readPlayerProfile } from '../../stats.service.js';
import { dayText } from './phrases.js';
import { resultText } from './records.js';

const ratingLine = (subject) => `${subject.Whose} rating is ${ratingText(subject.rating)}.`;

function ratingWorking(result, changes, subject) {
  const teams = [changes.slice(0, 2), changes.slice(2)];
  const [winners, losers] = winnerOfTally(result.tally) === 'A' ? teams : teams.reverse();
  const ratingsOf = (team) => team.map(({ before }) => before);
  const { before, after } = changes.find(({ userId }) => userId === subject.id);
  return [
    `${resultText(result, subject)}. That took ${subject.name} from ${ratingText(before)} to ${ratingText(after)} (${signedText(after - before)}).`,
    workingText(explainResult(ratingsOf(winners), ratingsOf(losers))),
  ];
}

/** Explains the latest match that moved the rating, or the latest that `other` played in too. */
export function ratingChange({ scorebook, results, subject, other }) {
  const result = results.findLast(
    (each) =>
      winnerOfTally(each.tally) !== 'none' &&
      sideOf(each, subject.id) &&
      (!other || sideOf(each, other.id)),
  );
  const match = other ? `match with ${other.name} in it` : 'match';
  if (!result) {
    return {
      lines: [
        ratingLine(subject),
        `No ${match} has changed it yet. Only a match with a winner does.`,
      ],
    };
  }
  const changes = foldOf(scorebook.results).changesAt(scorebook.results.indexOf(result));
  const lines = [
    ratingLine(subject),
    ...ratingWorking(result, changes, subject),
    `That is the latest ${match} to change it. It also moves when an earlier match is added, corrected or deleted.`,
  ];
  return { lines };
}

export const rating = (question) =>
  ratingChange({ ...question, results: question.scorebook.results });

export async function peakRating({ scorebook, subject }) {
  const { history } = await readPlayerProfile(scorebook, subject.id);
  const [peak] = history.toSorted((a, b) => b.rating - a.rating);
  const line = peak
    ? `The highest after any match, over all time, was ${ratingText(peak.rating)} on ${dayText(peak.playedOn)}.`
    : 'No match has changed it yet.';
  return { lines: [ratingLine(subject), line] };
}

export const ratingRule = () => ({
  lines: [
    'Everyone starts on 1500, and a team’s rating is the average of its two players.',
    `After a match with a winner, each winner gains up to ${K_FACTOR} points and each loser gives up the same: ${K_FACTOR / 2} between level teams, and more for an upset. The size of the score makes no difference.`,
  ],
  suggestions: ['Why did my rating change?'],
});
