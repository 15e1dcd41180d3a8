import fc from 'fast-check';

import { MatchKeyIndex } from './MatchKeyIndex';

it('returns the rows added under a key, in order, when filled to its capacity', () => {
  // Keys that differ by a multiple of 2^32 have the same hash.
  const key = fc.oneof(
    fc.nat(5),
    fc.nat(5).map(factor => factor * 2 ** 32),
    fc.constantFrom('1', 'A'),
  );
  fc.assert(
    fc.property(fc.array(key), key, (keys, searchedKey) => {
      const rows = keys.map((rowKey, id) => ({ id, key: rowKey }));
      const index = new MatchKeyIndex(new Set(keys).size);
      rows.forEach(row => index.addRow(row.key, row));
      expect(index.listRows([searchedKey])).toEqual(
        rows.filter(row => row.key === searchedKey),
      );
    }),
  );
});
