import { findCountries } from './countries';

test.each([
  [' uk ', 'GB'],
  ['us', 'US'],
  ['espana', 'ES'],
  ['DEUTSCH', 'DE'],
  ['zealand', 'NZ'],
])('%j finds %s first', (typed, code) => {
  expect(findCountries(typed)[0].code).toBe(code);
});
