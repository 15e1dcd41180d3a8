import { createEntry } from '../../test/factories';
import { formatLocation } from '../locations/locationKey';
import {
  removeEntriesInScope,
  removeEntry,
  updateEntriesInScope,
  updateEntry,
} from './editEntries';

const pages = [
  [createEntry(), createEntry({ section: 'S2' })],
  [createEntry({ area: 'A2' })],
  [createEntry({ area: 'a1', section: 's1' })],
];

function listLocations(entryPages) {
  return entryPages.flat().map(formatLocation);
}

it.each([
  ['the given entry', pages[0][0]],
  ['the entry of an outdated copy', { ...pages[0][0], quantity: 5 }],
])('updates only %s', (_title, editedEntry) => {
  expect(
    updateEntry(pages, editedEntry, { quantity: 9 })
      .flat()
      .map(entry => entry.quantity),
  ).toEqual([9, 1, 1, 1]);
});

it('updates an entry on the last page', () => {
  const [entry] = pages[2];
  expect(updateEntry(pages, entry, { quantity: 9 })[2]).toEqual([
    { ...entry, quantity: 9 },
  ]);
});

it('removes an entry without repacking the pages', () => {
  expect(removeEntry(pages, pages[0][0])).toEqual([
    [pages[0][1]],
    pages[1],
    pages[2],
  ]);
});

it('renames a section within its area only', () => {
  const renamedPages = updateEntriesInScope(
    pages,
    { area: 'A1', section: 'S1' },
    { section: 'S9' },
  );
  expect(listLocations(renamedPages)).toEqual([
    'A1/S9',
    'A1/S2',
    'A2/S1',
    'a1/S9',
  ]);
});

it('renames every section of an area', () => {
  expect(
    listLocations(updateEntriesInScope(pages, { area: 'A1' }, { area: 'B' })),
  ).toEqual(['B/S1', 'B/S2', 'A2/S1', 'B/s1']);
});

it('removes the entries of one section', () => {
  expect(
    listLocations(removeEntriesInScope(pages, { area: 'A1', section: 'S1' })),
  ).toEqual(['A1/S2', 'A2/S1']);
});

it('keeps a page outside the scope by reference', () => {
  expect(removeEntriesInScope(pages, { area: 'A1' })[1]).toBe(pages[1]);
});
