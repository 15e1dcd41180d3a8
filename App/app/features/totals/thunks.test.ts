import { formatLocation } from '@shelftally/data/locations/locationKey';
import { createEntry } from '@shelftally/data/test/factories';

import {
  selectCountingState,
  selectCurrentLocation,
  selectReferences,
} from '@app/features/inventory/selectors';
import { setCountingState } from '@app/features/inventory/slice';
import { getManifestKey } from '@app/redux/persistence/storageFormat';

import { createTestStore } from '../../../test/createTestStore';
import { listEntries, reopenStore } from '../../../test/storeHelpers';
import {
  commitReferenceFigures,
  deleteSection,
  renameLocation,
} from './thunks';

const S1 = { area: 'A1', section: 'S1' };
const S2 = { area: 'A1', section: 'S2' };

async function createCountedStore() {
  const { store, services } = await createTestStore({
    entries: [S1, S2, { area: 'B1', section: 's1' }].map(createEntry),
  });
  await store.dispatch(commitReferenceFigures(S1, { referenceQuantity: 5 }));
  return { store, services };
}

function listLocations(store) {
  return listEntries(store).map(formatLocation);
}

describe('renameLocation', () => {
  it.each([
    ['one section', S1, 'S9', ['A1/S9', 'A1/S2', 'B1/s1']],
    [
      'every section of an area',
      { area: 'A1' },
      'C1',
      ['C1/S1', 'C1/S2', 'B1/s1'],
    ],
    ['only the letter case', S1, 's1', ['A1/s1', 'A1/S2', 'B1/s1']],
    [
      'into the letter case of a merged area',
      { area: 'A1' },
      'b1',
      ['B1/s1', 'B1/S2', 'B1/s1'],
    ],
  ])('renames %s', async (_title, scope, name, expectedLocations) => {
    const { store } = await createCountedStore();
    await store.dispatch(renameLocation(scope, name));
    expect(listLocations(store)).toEqual(expectedLocations);
  });

  it('stores the entries, references and current location under the new name', async () => {
    const { store, services } = await createCountedStore();
    await store.dispatch(renameLocation(S1, 'S9'));

    const reopenedStore = await reopenStore(services.keyValueStore.values);
    const state = reopenedStore.getState();
    expect(listLocations(reopenedStore)[0]).toBe('A1/S9');
    expect(selectReferences(state)).toMatchObject([
      { section: 'S9', referenceQuantity: 5 },
    ]);
    expect(selectCurrentLocation(state).section).toBe('S9');
  });

  it('changes the letter case of a current location that the renamed entries join', async () => {
    const { store } = await createTestStore({ entries: [createEntry(S2)] });
    await store.dispatch(renameLocation(S2, 's1'));
    expect(selectCurrentLocation(store.getState()).section).toBe('s1');
  });

  it('keeps a current location that is not in the scope', async () => {
    const { store } = await createCountedStore();
    await store.dispatch(renameLocation(S2, 'S9'));
    expect(selectCurrentLocation(store.getState())).toEqual(S1);
  });
});

describe('deleteSection', () => {
  it('deletes only the entries of the section', async () => {
    const { store } = await createCountedStore();
    await store.dispatch(deleteSection(S1));
    expect(listLocations(store)).toEqual(['A1/S2', 'B1/s1']);
  });

  it('keeps the reference figures', async () => {
    const { store } = await createCountedStore();
    await store.dispatch(deleteSection(S1));
    expect(selectReferences(store.getState())).toMatchObject([
      { ...S1, referenceQuantity: 5 },
    ]);
  });
});

it.each([
  ['renameLocation', renameLocation(S1, 'S9')],
  ['deleteSection', deleteSection(S1)],
])('%s ends keypad amendments', async (_name, thunk) => {
  const { store } = await createCountedStore();
  const countingState = selectCountingState(store.getState());
  store.dispatch(
    setCountingState({ ...countingState, amendableEntryCount: 1 }),
  );
  await store.dispatch(thunk);
  expect(selectCountingState(store.getState()).amendableEntryCount).toBe(0);
});

it.each([
  ['renameLocation', renameLocation({ area: 'A1' }, 'B1')],
  ['deleteSection', deleteSection(S1)],
])('%s commits the inventory slice once', async (_name, thunk) => {
  const { store, services } = await createCountedStore();
  const setMany = jest.spyOn(services.keyValueStore, 'setMany').mockClear();
  await store.dispatch(thunk);
  expect(
    setMany.mock.calls.filter(
      ([values]) => getManifestKey('inventory') in values,
    ),
  ).toHaveLength(1);
});
