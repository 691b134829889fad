import { addDays } from '@doubles/rules';

// Not from Intl, whose first use costs a slow phone a tenth of a second at launch.
const MONTHS =
  'January February March April May June July August September October November December';

// A day is read as UTC, so it is the same in every time zone.
function partsOf(day) {
  const date = new Date(`${day}T00:00:00Z`);
  return {
    weekday: date.toUTCString().slice(0, 3),
    number: date.getUTCDate(),
    month: MONTHS.split(' ')[date.getUTCMonth()],
    year: date.getUTCFullYear(),
  };
}

function thisYear(day) {
  const { weekday, number, month } = partsOf(day);
  return `${weekday} ${number} ${month}`;
}

/** "5 Jul 2027" */
export function fullDayText(day) {
  const { number, month, year } = partsOf(day);
  return `${number} ${month === 'September' ? 'Sept' : month.slice(0, 3)} ${year}`;
}

/** "Today", "Yesterday", "Mon 5 July", or with the year when it is not this one. */
export function dayText(day, today) {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  return day.slice(0, 4) === today.slice(0, 4) ? thisYear(day) : fullDayText(day);
}

export const spanText = ({ startDate, endDate }) =>
  `${fullDayText(startDate)} – ${fullDayText(endDate)}`;

/** An instant in this device's time zone: "5 Jul 2027, 18:04". */
export const momentText = (instant) =>
  new Date(instant).toLocaleString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });

/** "just now", "10 min ago", "3 h ago" or "2 days ago". */
export function agoText(instant, now) {
  const minutes = Math.round((now - new Date(instant)) / 60_000);
  if (minutes < 2) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  return minutes < 48 * 60
    ? `${Math.floor(minutes / 60)} h ago`
    : `${Math.floor(minutes / 1440)} days ago`;
}
