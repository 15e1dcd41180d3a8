import fc from 'fast-check';

import { appendRow, takeFirstRows, takeLastRows } from './pages';

const pagesArbitrary = fc.array(fc.array(fc.integer()));

it('appends to the last page while it has room', () => {
  expect(appendRow([[1, 2], [3]], 4, 2)).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

it('starts a page when the last one is full', () => {
  expect(appendRow([[1], [2, 3]], 4, 2)).toEqual([[1], [2, 3], [4]]);
});

it('takes the first rows as a flat list would', () => {
  fc.assert(
    fc.property(pagesArbitrary, fc.nat(30), (pages, limit) => {
      expect(takeFirstRows(pages, limit)).toEqual(pages.flat().slice(0, limit));
    }),
  );
});

it('takes the last rows as a reversed flat list would', () => {
  fc.assert(
    fc.property(pagesArbitrary, fc.nat(30), (pages, limit) => {
      expect(takeLastRows(pages, limit)).toEqual(
        pages.flat().reverse().slice(0, limit),
      );
    }),
  );
});
