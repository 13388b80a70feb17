import dayjs from 'dayjs';

// The month is always a word, so that no date can be read two ways.

/** A calendar date as it is, or the local date of a moment. */
export const formatDate = (when: string | Date): string => dayjs(when).format('D MMM YYYY');

export const formatDateTime = (when: string | Date): string =>
  dayjs(when).format('D MMM YYYY, HH:mm');

export const monthsAfter = (start: Date, months: number): string =>
  dayjs(start).add(months, 'month').toISOString();
