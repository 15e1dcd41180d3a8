import { getSectionKey } from './sectionKey';

const getKey = name => getSectionKey({ area: name, section: name });

it.each([
  ['01', '1'],
  ['00', '0'],
  ['S007', 's7'],
  ['Aisle 1', 'Aisle1'],
  ['A-01', 'a 1'],
  ['1-02', '1.2'],
  ['Café', 'CAFE'],
  ['Ａ１', 'A1'],
])('is equal for %s and %s', (first, second) => {
  expect(getKey(first)).toBe(getKey(second));
});

it.each([
  ['10', '1'],
  ['101', '11'],
  ['1-1', '11'],
  ['1A', '1B'],
])('differs for %s and %s', (first, second) => {
  expect(getKey(first)).not.toBe(getKey(second));
});
