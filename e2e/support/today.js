import { addDays, localDay } from '@doubles/rules';

/** The browser's own day, or one `offset` days from it. */
export const today = (offset = 0) => addDays(localDay(new Date()), offset);
