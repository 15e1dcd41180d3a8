import { createEntries, createEntry } from '../../test/factories';
import { findLocationRows } from './groupByLocation';

it('finds the rows of one location across pages, oldest first', () => {
  const entries = createEntries(3);
  const pages = [
    [entries[0], createEntry({ section: 'S2' }), entries[1]],
    [entries[2]],
  ];
  expect(findLocationRows(pages, { area: 'A1', section: 'S1' })).toEqual(
    entries,
  );
});
