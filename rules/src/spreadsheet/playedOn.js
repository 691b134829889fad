import { ImportRefusal, quoted } from './cells.js';
import { dayIn } from './dateCells.js';

// An earlier date is a slip, such as a year alone in a cell that is formatted as a date.
const EARLIEST_YEAR = '1910';

const isOpen = (date) => date?.dmy && date.mdy && date.dmy !== date.mdy;

function orderOf(entries, chosen) {
  const dates = entries.map(({ when }) => when?.date).filter(Boolean);
  const proves = (order, other) => dates.some((date) => date[order] && !date[other]);
  const [dayFirst, monthFirst] = [proves('dmy', 'mdy'), proves('mdy', 'dmy')];
  if (chosen || dayFirst !== monthFirst) return chosen ?? (dayFirst ? 'dmy' : 'mdy');

  const open = entries.find(({ when, problem }) => !problem && isOpen(when?.date));
  const mixed = dayFirst && entries.find(({ when }) => when?.date?.isTyped);
  if (!open && !mixed) return 'dmy';
  const { text, date } = (open ?? mixed).when;
  const message = mixed
    ? 'Some dates have the day first, and some the month. Choose the order to read.'
    : `${quoted(text)} could have the day or the month first. Choose which.`;
  throw new ImportRefusal('DATES_AMBIGUOUS', message, {
    needs: 'dateOrder',
    example: { text, dmy: date.dmy, mdy: date.mdy },
  });
}

/**
 * A spreadsheet set to the other order turns 03/05 into a date the wrong way round, and leaves
 * 13/05 as text. What it turned then never passes the 12th, and what it left always does.
 */
function mayBeSwapped(entries) {
  const dates = [...new Set(entries.map(({ when }) => when?.date))].filter(Boolean);
  const typed = dates.filter(({ isTyped }) => isTyped);
  const cells = dates.filter(({ isTyped, dmy }) => !isTyped && dmy);
  return (
    typed.length > 0 &&
    cells.length > 0 &&
    typed.every(({ dmy, mdy }) => !dmy || !mdy) &&
    cells.every(({ dmy }) => Number(dmy.slice(8)) <= 12)
  );
}

function dayOf(entry, order, { playedOn, latestDay }) {
  if (!entry.when && (entry.hasDateColumn || !playedOn)) {
    return { problem: 'This match has no date, and there is none above it.' };
  }
  const { day, problem } = entry.when ? dayIn(entry.when, order) : { day: playedOn };
  if (day > latestDay) return { problem: `The date ${day} is still to come.` };
  if (day < EARLIEST_YEAR && !entry.isExported)
    return { problem: `The date ${day} is too long ago.` };
  return { day, problem };
}

/** Gives each entry its `playedOn`, or a problem. Day and month have one order in the whole file. */
export function settleDays(entries, options) {
  const undated = entries.find(({ when, hasDateColumn, problem }) => {
    return !problem && !when && !hasDateColumn;
  });
  if (undated && !options.playedOn) {
    const where = undated.sheet ? `The sheet ${quoted(undated.sheet)}` : 'This table';
    throw new ImportRefusal(
      'DATES_AMBIGUOUS',
      `${where} has no date column. Choose the day on which its matches were played.`,
      { needs: 'playedOn' },
    );
  }

  const order = orderOf(entries, options.dateOrder);
  for (const entry of entries.filter(({ problem }) => !problem)) {
    const { day, problem } = dayOf(entry, order, options);
    Object.assign(entry, { playedOn: day, problem });
  }
  return {
    dateOrder: entries.some(({ when }) => when?.date?.isTyped) ? order : null,
    playedOn: undated ? options.playedOn : null,
    warnings: mayBeSwapped(entries)
      ? [
          'Dates up to the 12th are stored differently from later ones, so the spreadsheet may have swapped their day and month. Check a few before you import.',
        ]
      : [],
  };
}
