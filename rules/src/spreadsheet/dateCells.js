import { addDays, isDay } from '../dates.js';
import { plainText } from '../names.js';
import { quoted } from './cells.js';

// A spreadsheet writes months and weekdays in the language of whoever saved it.
const LANGUAGES = ['en-US', 'en-GB', 'de', 'fr', 'es', 'it', 'nl', 'pt', 'sv', 'da'];

function calendarWords(part, count) {
  const words = new Map();
  for (const language of LANGUAGES) {
    for (const width of ['long', 'short']) {
      const { format } = new Intl.DateTimeFormat(language, { [part]: width, timeZone: 'UTC' });
      for (let index = 0; index < count; index += 1) {
        const instant = part === 'month' ? Date.UTC(2024, index) : Date.UTC(2024, 0, index + 1);
        words.set(plainText(format(instant)).match(/\p{L}+/u)[0], index + 1);
      }
    }
  }
  return words;
}

const MONTHS = calendarWords('month', 12).set('mrz', 3);
const WEEKDAYS = calendarWords('weekday', 7);
const FILLER = /^(?:st|nd|rd|th|er|of|the|de|feira|tues|weds|thur|thurs|年|月|日)$/;
const TIME = /(?:t|,? (?:at )?)\d{1,2}(?::\d{2}.*| ?[ap]m)$/;

const SERIAL_ZERO = '1899-12-30';
const SERIAL = /^([2-6]\d{4})(?:[.,]\d+)?$/;

function dayOf(year, month, day) {
  const century = Number(year) < 70 ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const text = [fullYear, ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
  return isDay(text) ? text : null;
}

const either = (day) => ({ dmy: day, mdy: day });

function fromNumbers([first, second, third]) {
  if (first.length === 4) return either(dayOf(first, second, third));
  if (third.length !== 2 && third.length !== 4) return null;
  return { dmy: dayOf(third, second, first), mdy: dayOf(third, first, second), isTyped: true };
}

/**
 * Reads a date as `{ dmy, mdy }`: the day that it is in each order, or null where there is no such
 * day. Gives `{ isPartial }` for one without its day or year, and null for anything else.
 */
export function readDate(cell) {
  const text = plainText(cell).replace(TIME, '');
  const serial = SERIAL.exec(text);
  if (serial) return { ...either(addDays(SERIAL_ZERO, Number(serial[1]))), isSerial: true };
  const packed = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:\.0)?$/.exec(text);
  if (packed) return fromNumbers(packed.slice(1));
  if (!/^[\p{L}\d ,./'\p{Pd}]+(?: ?\(\p{L}+\))?$/u.test(text)) return null;

  const numbers = text.match(/\d+/g) ?? [];
  const words = text.match(/\p{L}+/gu) ?? [];
  // "mar" is also Tuesday, which comes first.
  const monthAt = numbers.length < 3 ? words.findLastIndex((word) => MONTHS.has(word)) : -1;
  const isKnown = (word, index) => index === monthAt || WEEKDAYS.has(word) || FILLER.test(word);
  if (!words.every(isKnown)) return null;

  const partCount = numbers.length + Number(monthAt >= 0);
  if (partCount === 2) return { isPartial: true, namesMonth: monthAt >= 0 };
  if (partCount !== 3) return null;
  if (monthAt < 0) return fromNumbers(numbers);
  const [year, day] = numbers[0].length === 4 ? numbers : numbers.reverse();
  return either(dayOf(year, MONTHS.get(words[monthAt]), day));
}

export const isWholeDate = (date) => Boolean(date?.dmy || date?.mdy);

const ORDER_TEXT = { dmy: 'day first', mdy: 'month first' };

/** The day that `text` was read as, in the file's order: `{ day }` or `{ problem }`. */
export function dayIn({ text, date }, order) {
  if (!date) return { problem: `${quoted(text)} isn’t a date. Write it like 2026-03-02.` };
  if (date.isPartial) return { problem: `The date ${quoted(text)} needs a day, month and year.` };
  if (date[order]) return { day: date[order] };
  const how = isWholeDate(date) ? ` with the ${ORDER_TEXT[order]}, as this file has it` : '';
  return { problem: `There is no such date as ${quoted(text)}${how}.` };
}
