import fc from 'fast-check';

import { splitIntoPages } from '@shelftally/data/pages';
import {
  createEntries,
  createItem,
  createMaster,
} from '@shelftally/data/test/factories';

import {
  commitEntryDeletion,
  commitEntryEdit,
  deleteInventory,
  submitLine,
} from '@app/features/inventory/thunks';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { replaceItemMaster } from '@app/features/item-master/slice';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { commitSlice } from '@app/features/storage/thunks';

import { createTestStore, listEntries } from '../../test/createTestStore';
import { createFakeKeyValueStore } from '../../test/fakes/createFakeKeyValueStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import storageVersion1 from '../../test/fixtures/storage-version-1.json';
import { openAppStore } from './openAppStore';
import { createAppStore } from './store';

function reopenStore(values) {
  jest.useFakeTimers();
  return createAppStore(
    createFakeServices({
      keyValueStore: createFakeKeyValueStore(new Map(values)),
    }),
  );
}

function describeContent(store) {
  return JSON.stringify({
    entries: listEntries(store),
    master: selectItemMaster(store.getState()),
  });
}

function getEntryId(store, index) {
  const entries = listEntries(store);
  return entries[index % entries.length]?.id;
}

const OPERATIONS = {
  scan: (store, value) =>
    store.dispatch(submitLine({ text: `CODE${value}`, origin: 'scan' })),
  edit: (store, value) =>
    store.dispatch(
      commitEntryEdit(getEntryId(store, value), {
        quantity: 2,
        area: 'A2',
        section: 'S2',
      }),
    ),
  deleteEntry: (store, value) =>
    store.dispatch(commitEntryDeletion(getEntryId(store, value))),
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
    return store.dispatch(commitSlice('itemMaster'));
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
          const contentBefore = describeContent(store);
          await OPERATIONS[name](store, value);
          const contentAfter = describeContent(store);
          for (const snapshot of snapshots.splice(0)) {
            expect([contentBefore, contentAfter]).toContain(
              describeContent(await reopenStore(snapshot)),
            );
          }
          expect(
            describeContent(await reopenStore(services.keyValueStore.values)),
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
    const { setMany } = keyValueStore;
    keyValueStore.setMany = values =>
      new Promise(resolve => setTimeout(resolve, 10)).then(() =>
        setMany(values),
      );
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

it("reopens a count that is larger than Android's row limit", async () => {
  const { services } = await createTestStore({
    entries: createEntries(20_000),
  });
  expect(
    listEntries(await reopenStore(services.keyValueStore.values)),
  ).toHaveLength(20_000);
});

it('opens one store for one set of services', async () => {
  const { store, services } = await createTestStore();
  expect(await openAppStore(services)).toBe(store);
});

// Every release must pass this test with the fixture unchanged.
it('opens storage version 1', async () => {
  const store = await reopenStore(Object.entries(storageVersion1));
  expect(selectIsUnlocked(store.getState())).toBe(true);
  expect(store.getState()).toMatchObject({
    inventory: {
      pages: [
        [
          {
            code: '012345678905',
            quantity: 24,
            area: 'A1',
            section: 'S1',
            unknown: false,
            source: 'scan',
            createdAt: 1_800_023_400_000,
          },
          { code: '012345678905', quantity: 5, source: 'previous' },
          { code: '999', quantity: 1, section: 'S2', unknown: true },
        ],
      ],
      counting: { prompt: { kind: 'confirmation', item: { code: '998' } } },
    },
    itemMaster: {
      pages: [
        [
          {
            code: '012345678905',
            description: 'Rolled Oats',
            priceCents: 250,
            department: 'Grocery',
            costCents: 160,
            onHandQuantity: 30,
          },
        ],
      ],
      metadata: {
        fileName: 'items.csv',
        omitsCheckDigits: false,
        hasOnHandQuantities: true,
      },
    },
    references: {
      sections: [
        {
          area: 'A1',
          section: 'S1',
          referenceQuantity: 30,
          referenceAmountCents: null,
        },
      ],
    },
    rejectedScans: {
      pages: [[{ text: '60', reason: 'Quantity must be between 1 and 50' }]],
    },
    settings: {
      values: {
        maxQty: 50,
        validateMaster: true,
        currentSection: 'S2',
        labelPatterns: ['2IIIIIXPPPPC'],
        wifiHost: 'localhost',
      },
    },
  });
});
