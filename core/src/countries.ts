import { countries } from 'countries-list';

import { compareText, foldText } from './text';

export type Country = { code: string; name: string };

export const isCountryCode = (code: string): boolean => Object.hasOwn(countries, code);

export const countryName = (code: string): string =>
  isCountryCode(code) ? countries[code as keyof typeof countries].name : code;

/** Countries whose English name, own name, initials or code match what was typed, best first. */
export function findCountries(query: string): Country[] {
  const typed = foldText(query);
  const matches = Object.entries(countries).flatMap(([code, { name, native }]) => {
    const key = foldText(name);
    const initials = key.replace(/(\S)\S*\s*/g, '$1');
    const exact = [key, code.toLowerCase(), initials].includes(typed);
    const partial = ` ${key} ${foldText(native)}`.includes(` ${typed}`);
    return exact || partial ? [{ code, name, rank: `${exact ? 0 : 1}${key}` }] : [];
  });
  return matches.sort((a, b) => compareText(a.rank, b.rank)).map(({ rank, ...country }) => country);
}
