import { getSectionKey } from './sectionKey';

function getKey(name) {
  const [area, section] = name.split('/');
  return getSectionKey({ area, section });
}

it.each([
  ['a1/s1', 'A1/S1'],
  ['A/01', 'A/1'],
  ['A/00', 'A/0'],
  ['Café/1', 'CAFE/1'],
  ['Aisle 1/2', 'Aisle1/2'],
  ['Back room/S-2', 'Backroom/S2'],
])('equates %s with %s', (first, second) => {
  expect(getKey(first)).toBe(getKey(second));
});

it.each([
  ['A/10', 'A/1'],
  ['A/1-2', 'A/12'],
  ['A1/2', 'A/12'],
  ['A/S0', 'A/S'],
])('distinguishes %s from %s', (first, second) => {
  expect(getKey(first)).not.toBe(getKey(second));
});
