import { MONTH_NAMES, foldText } from '@clinic/core';

import { nameKeyOf, type PatientRow } from '../local/patientIndex';

/** Whether a typed word is the birth date's year, day, or month by number or name. */
function birthDateMatcher(word: string): (dateOfBirth: string) => boolean {
  if (/^\d{3,4}$/.test(word)) return (date) => date.startsWith(word);
  if (/^\d{1,2}$/.test(word)) {
    const part = `-${word.padStart(2, '0')}`;
    return (date) => date.includes(part);
  }
  const month =
    MONTH_NAMES.findIndex((name) => word.length >= 3 && name.toLowerCase().startsWith(word)) + 1;
  const part = `-${String(month).padStart(2, '0')}-`;
  return (date) => date.includes(part);
}

/** Every typed word must be in the name, in any order. With a number typed, birth dates count too. */
export function searchPatients(rows: PatientRow[], query: string): PatientRow[] {
  const typed = foldText(query);
  if (!typed) return rows;
  const withBirthDates = /\d/.test(typed);
  return typed.split(' ').reduce((found, word) => {
    const bornThen = withBirthDates ? birthDateMatcher(word) : null;
    return found.filter((row) => row.nameKey.includes(word) || bornThen?.(row.dateOfBirth));
  }, rows);
}

/** The same search, for someone typing: each added letter looks only among the last matches. */
export function searchAsTyped(rows: PatientRow[]): (query: string) => PatientRow[] {
  let last = { typed: '', found: rows };
  return (query) => {
    const typed = foldText(query);
    // A digit can widen the search: "1" is a day or a month, and "198" a decade.
    const narrows = typed.startsWith(last.typed) && !/\d/.test(typed);
    last = { typed, found: searchPatients(narrows ? last.found : rows, query) };
    return last.found;
  };
}

/** Another patient with this name and birth date. That is allowed, and worth a warning. */
export function findNamesake(
  rows: PatientRow[],
  patient: Pick<PatientRow, 'id' | 'firstName' | 'lastName' | 'dateOfBirth'>,
) {
  const nameKey = nameKeyOf(patient);
  return rows.find(
    (row) =>
      row.dateOfBirth === patient.dateOfBirth && row.nameKey === nameKey && row.id !== patient.id,
  );
}
