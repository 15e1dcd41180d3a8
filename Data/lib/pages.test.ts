import fc from 'fast-check';

import {
  appendRow,
  getEarlierPages,
  listChangedIndexes,
  replacePage,
  takeFirstRows,
  takeLastRows,
} from './pages';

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

it('keeps the other pages by reference when it appends', () => {
  const pages = [[1, 2], [3]];
  expect(appendRow(pages, 4, 2)[0]).toBe(pages[0]);
});

it('freezes the page list, so that Immer does not walk its rows', () => {
  const pages = appendRow([[1]], 2, 2);
  expect(Object.isFrozen(pages)).toBe(true);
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

it('keeps the earlier pages by reference while only the last page changes', () => {
  const pages = [[1, 2], [3]];
  expect(getEarlierPages(appendRow(pages, 4, 2))).toBe(getEarlierPages(pages));
});

it('lists exactly the replaced and appended pages after any replacements', () => {
  fc.assert(
    fc.property(pagesArbitrary, fc.array(fc.nat(2)), (pages, offsets) => {
      const replacedIndexes = new Set();
      const nextPages = offsets.reduce((currentPages, offset) => {
        const pageIndex = Math.max(0, currentPages.length - offset);
        replacedIndexes.add(pageIndex);
        return replacePage(currentPages, pageIndex, [offset]);
      }, pages);
      expect(new Set(listChangedIndexes(pages, nextPages))).toEqual(
        replacedIndexes,
      );
      expect(getEarlierPages(nextPages)).toEqual(nextPages.slice(0, -1));
    }),
  );
});
