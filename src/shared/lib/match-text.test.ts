import { filterByText } from './match-text';

const NAMES = ['Lucía Ortega', 'Kenji Sato', '佐藤 花子'];

test.each([
  ['LUCIA', ['Lucía Ortega']],
  [' @kenji ', ['Kenji Sato']],
  ['ortega lu', ['Lucía Ortega']],
  ['花', ['佐藤 花子']],
  ['.*', []],
  ['  ', NAMES],
])('filters by %j', (query, expected) => {
  expect(filterByText(NAMES, query, (name) => name)).toEqual(expected);
});
