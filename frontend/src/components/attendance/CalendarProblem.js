import { Notice } from '../ui';
import { CalendarDenied } from './CalendarDenied';

const PROBLEMS = {
  hidden: (title) =>
    `The calendar that holds ${title} is hidden, so the lists are not being updated. Show it again in the phone’s calendar app.`,
  missing: (title) =>
    `${title} has ended, or is no longer in this phone’s calendar, so the lists are not being updated. Disconnect attendance, then choose another event.`,
};

/** Why this phone could not read the event in its `link`, if it couldn't. */
export function CalendarProblem({ link, action }) {
  if (link?.problem === 'denied') return <CalendarDenied />;
  return <Notice isProblem text={PROBLEMS[link?.problem]?.(link.series.title)} action={action} />;
}
