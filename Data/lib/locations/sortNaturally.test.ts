import { sortNaturally } from './sortNaturally';

it.each([
  ['compares numbers by value', ['S2', 'S10']],
  ['ignores letter case', ['a', 'B']],
  ['breaks a tie by the original text', ['S01', 'S1']],
])('%s', (_title, expectedNames) => {
  expect(sortNaturally([...expectedNames].reverse(), name => name)).toEqual(
    expectedNames,
  );
});
