import { nameKeyOf } from '../local/patientIndex';
import { searchAsTyped, searchPatients } from './search';

const rows = [
  ['José', 'Núñez', '1986-03-14'],
  ['Søren', 'Weiß', '1971-11-02'],
  ['May', 'O’Brien-Łuczak', '1986-05-30'],
  ['مُحَمَّد', 'علي', '1990-01-01'],
].map(([firstName, lastName, dateOfBirth]) => ({
  firstName,
  dateOfBirth,
  nameKey: nameKeyOf({ firstName, lastName }),
}));

test.each([
  ['  NUNEZ   jose ', ['José']],
  ['Jose\u0301, Nu', ['José']],
  ['soren weiss', ['Søren']],
  ["luczak o'brien", ['May']],
  ['obrien', ['May']],
  ['علی محمد', ['مُحَمَّد']],
  ['1986', ['José', 'May']],
  ['14/3/1986', ['José']],
  ['1971-11-02', ['Søren']],
  ['2 nov 1971', ['Søren']],
  ['nov', []],
  ['.*', []],
])('%j finds %j', (query, names) => {
  expect(searchPatients(rows, query).map(({ firstName }) => firstName)).toEqual(names);

  const search = searchAsTyped(rows);
  const prefixes = [...query].map((_, at) => query.slice(0, at + 1));
  for (const typed of [...prefixes, ...prefixes.toReversed()]) {
    expect(search(typed)).toEqual(searchPatients(rows, typed));
  }
});
