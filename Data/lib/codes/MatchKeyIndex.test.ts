import fc from 'fast-check';

import { MatchKeyIndex } from './MatchKeyIndex';

it('returns the row indexes added under a key, in order, whatever size was expected', () => {
  // Keys that differ by a multiple of 2^32 have the same hash.
  const key = fc.oneof(
    fc.nat(5),
    fc.nat(5).map(factor => factor * 2 ** 32),
    fc.constantFrom('1', 'A'),
  );
  fc.assert(
    fc.property(
      fc.array(key, { size: 'medium' }),
      key,
      fc.nat(12),
      (keys, searchedKey, expectedKeyCount) => {
        const index = new MatchKeyIndex(expectedKeyCount);
        keys.forEach((rowKey, rowIndex) => index.addRowIndex(rowKey, rowIndex));
        expect(index.listRowIndexes([searchedKey])).toEqual(
          [...keys.keys()].filter(rowIndex => keys[rowIndex] === searchedKey),
        );
      },
    ),
  );
});
