import { foldText } from './text';

export const ADULT_ONLY_MESSAGE = 'This app is for adult patients only.';

const ADULT_AGE = 18;
const EARLIEST_YEAR = 1900;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const isoDate = (year: number, month: number, day: number) =>
  [year, month, day].map((part, at) => String(part).padStart(at ? 2 : 4, '0')).join('-');

/** The date on the wall calendar where this code runs. */
export const localDate = (now: Date): string =>
  isoDate(now.getFullYear(), now.getMonth() + 1, now.getDate());

/** Both are `YYYY-MM-DD`. Compared as text, 29 February comes of age on 1 March. */
export function isAdultOn(dateOfBirth: string, today: string): boolean {
  const age = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return age > ADULT_AGE || (age === ADULT_AGE && today.slice(5) >= dateOfBirth.slice(5));
}

export type BirthDateParts = { day: string; month: string; year: string };

function monthNumber(typed: string): number {
  if (/^\d{1,2}$/.test(typed)) return Number(typed);
  const named = MONTH_NAMES.filter((name) => name.toLowerCase().startsWith(typed));
  return named.length === 1 ? MONTH_NAMES.findIndex((name) => name === named[0]) + 1 : 0;
}

/** Reads three typed boxes. The month may be a number or an English name. */
export function readBirthDate(parts: BirthDateParts): { date: string } | { problem: string } {
  const dayText = foldText(parts.day).replace(/(st|nd|rd|th)$/, '');
  const monthText = foldText(parts.month);
  const yearText = foldText(parts.year);
  if (!dayText || !monthText || !yearText) return { problem: 'Enter the day, month and year.' };

  const month = monthNumber(monthText);
  const monthName = MONTH_NAMES[month - 1];
  if (!monthName) return { problem: 'The month is a number from 1 to 12, or its name.' };
  if (!/^\d{4}$/.test(yearText)) return { problem: 'Write the year with four digits, like 1985.' };
  const year = Number(yearText);
  if (year < EARLIEST_YEAR) return { problem: `The year must be ${EARLIEST_YEAR} or later.` };

  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = /^\d{1,2}$/.test(dayText) ? Number(dayText) : 0;
  if (day < 1 || day > daysInMonth) {
    return { problem: `The day is a number from 1 to ${daysInMonth} in ${monthName} ${year}.` };
  }
  return { date: isoDate(year, month, day) };
}

/** Why a patient born on this date can't be saved today, if they can't. */
export function birthDateProblem(dateOfBirth: string, today: string): string | null {
  if (dateOfBirth > today) return 'That date is in the future.';
  return isAdultOn(dateOfBirth, today) ? null : ADULT_ONLY_MESSAGE;
}

export function birthDateParts(dateOfBirth: string): BirthDateParts {
  const [year = '', month = '', day = ''] = dateOfBirth.split('-');
  return { day, month, year };
}
