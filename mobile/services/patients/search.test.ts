import { nameKeyOf } from '../local/patientIndex';
import { searchPatients } from './search';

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
});
