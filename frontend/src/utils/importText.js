import { fullDayText, spanText } from './dayText';

/** The days that an import's matches cover. */
export const daysCoveredText = ({ firstDay, lastDay }) =>
  firstDay === lastDay
    ? fullDayText(firstDay)
    : spanText({ startDate: firstDay, endDate: lastDay });

/** "A" for column 0, and "AA" for 26, as a spreadsheet has them. */
export const columnLetter = (index) =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** "Date in A · B, C against D, E · score in F" */
export function columnsText({ date, teamA, teamB, score }) {
  const letters = (list) => list.map(columnLetter).join(', ');
  return [
    date.length > 0 && `Date in ${letters(date)}`,
    `${letters(teamA)} against ${letters(teamB)}`,
    `score in ${letters(score)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
