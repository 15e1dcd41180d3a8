import fc from 'fast-check';

import { splitIntoPages } from '@shelftally/data/pages';
import {
  createEntries,
  createEntry,
  createItem,
  createMaster,
} from '@shelftally/data/test/factories';

import {
  commitEntryDeletion,
  commitEntryEdit,
  deleteInventory,
} from '@app/features/inventory/thunks';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { replaceItemMaster } from '@app/features/item-master/slice';
import { commitSlices } from '@app/features/notices/commitSlices';

import { createTestStore } from '../../test/createTestStore';
import { listFeedbackLevels } from '../../test/fakes/createFakeServices';
import {
  dispatchLine,
  failSliceWrites,
  listEntries,
  reopenStore,
} from '../../test/storeHelpers';
import { WRITE_RETRY_DELAY_MS } from './persistence/createSliceWriter';

function serializeContent(store) {
  return JSON.stringify({
    entries: listEntries(store),
    master: selectItemMaster(store.getState()),
  });
}

function getEntry(store, index) {
  const entries = listEntries(store);
  return entries[index % entries.length] ?? createEntry();
}

const OPERATIONS = {
  scan: (store, value) => dispatchLine(store, `CODE${value}`),
  edit: (store, value) =>
    store.dispatch(
      commitEntryEdit(getEntry(store, value), {
        quantity: 2,
        area: 'A2',
        section: 'S2',
      }),
    ),
  deleteEntry: (store, value) =>
    store.dispatch(commitEntryDeletion(getEntry(store, value))),
  deleteInventory: store => store.dispatch(deleteInventory()),
  importMaster: (store, value) => {
    // One item a page makes a small master span several storage calls.
    const items = Array.from({ length: 1 + (value % 50) }, (_, index) =>
      createItem({ code: `${value}-${index}` }),
    );
    store.dispatch(
      replaceItemMaster({
        ...createMaster(items),
        pages: splitIntoPages(items, 1),
      }),
    );
    return store.dispatch(commitSlices('itemMaster'));
  },
};

/** Collects what storage holds after each call that changes it. */
function recordSnapshots(keyValueStore) {
  const snapshots = [];
  for (const methodName of ['setMany', 'removeMany']) {
    const method = keyValueStore[methodName];
    keyValueStore[methodName] = async argument => {
      await method(argument);
      snapshots.push(new Map(keyValueStore.values));
    };
  }
  return snapshots;
}

function delayWrites(keyValueStore, delayMs) {
  const { setMany } = keyValueStore;
  keyValueStore.setMany = async values => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await setMany(values);
  };
}

describe('when the app stops', () => {
  it('reopens, after any storage call, with all or none of the running operation', async () => {
    const operation = fc.tuple(
      fc.constantFrom('scan', 'scan', ...Object.keys(OPERATIONS)),
      fc.nat(999),
    );
    const property = fc.asyncProperty(
      fc.array(operation, { minLength: 5, maxLength: 10 }),
      async operations => {
        const { store, services } = await createTestStore({
          entries: createEntries(199),
        });
        const snapshots = recordSnapshots(services.keyValueStore);
        for (const [name, value] of operations) {
          const contentBefore = serializeContent(store);
          await OPERATIONS[name](store, value);
          const contentAfter = serializeContent(store);
          for (const snapshot of snapshots.splice(0)) {
            expect([contentBefore, contentAfter]).toContain(
              serializeContent(await reopenStore(snapshot)),
            );
          }
          expect(
            serializeContent(await reopenStore(services.keyValueStore.values)),
          ).toBe(contentAfter);
        }
      },
    );
    await fc.assert(property, { numRuns: 15 });
  });

  it('reopens with every scan that got its success feedback during slow writes', async () => {
    const { store, services } = await createTestStore({
      entries: createEntries(190),
    });
    const { keyValueStore } = services;
    delayWrites(keyValueStore, 10);
    const snapshots = [];
    services.scanFeedback.playFeedback.mockImplementation(() =>
      snapshots.push(new Map(keyValueStore.values)),
    );

    for (const [index, delayMs] of fc.sample(fc.nat(15), 30).entries()) {
      OPERATIONS.scan(store, index);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    await jest.advanceTimersByTimeAsync(100);

    expect(snapshots).toHaveLength(30);
    for (const [index, snapshot] of snapshots.entries()) {
      expect(listEntries(await reopenStore(snapshot))[190 + index]?.code).toBe(
        `CODE${index}`,
      );
    }
  });
});

describe('when operations overlap with slow and failing writes', () => {
  const stepLists = fc.array(
    fc.record({
      name: fc.constantFrom('scan', 'scan', ...Object.keys(OPERATIONS)),
      value: fc.nat(999),
      delayMs: fc.nat(25),
      isDiskFull: fc.constantFrom(false, false, true),
    }),
    { minLength: 8, maxLength: 12 },
  );

  /** Returns the store's state after each step, and storage after each call. */
  async function runSteps(steps) {
    const { store, services } = await createTestStore({
      entries: createEntries(199),
    });
    const { keyValueStore } = services;
    delayWrites(keyValueStore, 10);
    const snapshots = recordSnapshots(keyValueStore);
    const states = [store.getState()];
    for (const { name, value, delayMs, isDiskFull } of steps) {
      keyValueStore.faults.write = isDiskFull;
      OPERATIONS[name](store, value);
      states.push(store.getState());
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    keyValueStore.faults.write = false;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS * 2);
    return { store, keyValueStore, states, snapshots };
  }

  it('stores only states that each slice has had', async () => {
    const property = fc.asyncProperty(stepLists, async steps => {
      const { states, snapshots } = await runSteps(steps);
      for (const snapshot of snapshots) {
        const storedState = (await reopenStore(snapshot)).getState();
        for (const sliceName of ['inventory', 'itemMaster']) {
          expect(
            states.map(state => JSON.stringify(state[sliceName].pages)),
          ).toContain(JSON.stringify(storedState[sliceName].pages));
        }
      }
    });
    await fc.assert(property, { numRuns: 15 });
  });

  it('stores the latest state once writes succeed', async () => {
    const property = fc.asyncProperty(stepLists, async steps => {
      const { store, keyValueStore } = await runSteps(steps);
      expect(serializeContent(await reopenStore(keyValueStore.values))).toBe(
        serializeContent(store),
      );
    });
    await fc.assert(property, { numRuns: 15 });
  });
});

it.each(['inventory', 'settings'])(
  'gives a change of section no location sound while %s is not stored',
  async sliceName => {
    const { store, services } = await createTestStore();
    await dispatchLine(store, 'CODE');
    failSliceWrites(services.keyValueStore, sliceName);
    await dispatchLine(store, '/');
    expect(listFeedbackLevels(services)).toEqual(['success', 'error']);
  },
);
