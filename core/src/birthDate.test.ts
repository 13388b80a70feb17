import {
  ADULT_ONLY_MESSAGE,
  birthDateProblem,
  isAdultOn,
  localDate,
  readBirthDate,
} from './birthDate';
import { formatDate } from './dates';

test.each([
  ['2009-01-07', '2027-01-07', true],
  ['2009-01-08', '2027-01-07', false],
  ['2008-12-31', '2027-01-01', true],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
])('born %s, adult on %s: %s', (born, today, adult) => {
  expect(isAdultOn(born, today)).toBe(adult);
  expect(birthDateProblem(born, today)).toBe(adult ? null : ADULT_ONLY_MESSAGE);
});

test('today is the local date, and a birth date is shown with no time zone', () => {
  expect(localDate(new Date(2027, 0, 7, 0, 1))).toBe('2027-01-07');
  expect(localDate(new Date(2027, 0, 7, 23, 59))).toBe('2027-01-07');
  expect(formatDate('2009-01-08')).toBe('8 Jan 2009');
});

test.each([
  ['3', '9', '1985'],
  [' 03/', '09.', ' 1985 '],
  ['3rd', 'SEPT', '1985'],
  ['٣', '۹', '١٩٨٥'],
])('%j %j %j is 3 September 1985', (day, month, year) => {
  expect(readBirthDate({ day, month, year })).toEqual({ date: '1985-09-03' });
});

test.each([
  ['3', '14', '1985', 'The month is'],
  ['3', 'ju', '1985', 'The month is'],
  ['3', '9', '85', 'four digits'],
  ['3', '9', '1085', '1900 or later'],
  ['29', '2', '1985', '1 to 28 in February 1985'],
  ['', '2', '1985', 'Enter the day'],
])('%j %j %j names its problem', (day, month, year, problem) => {
  expect(readBirthDate({ day, month, year }).problem).toContain(problem);
});
