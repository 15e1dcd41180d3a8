import { formatPages } from './formatPages';

it('yields the fraction of pages formatted', () => {
  expect([...formatPages([[1], [2]], String)]).toEqual([0.5, 1]);
});
