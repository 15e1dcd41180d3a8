import { selectReferences } from '@app/features/inventory/selectors';
import { selectSectionReport } from '@app/features/totals/selectors';

import { createFakeKeyValueStore } from '../../test/fakes/createFakeKeyValueStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import storageVersion1 from '../../test/fixtures/storage-version-1.json';
import { reopenStore } from '../../test/storeHelpers';
import { PAGES_PER_CALL } from './persistence/storageFormat';
import { createAppStore } from './store';

// More pages than one storage call holds, so that the migration takes several.
const PAGE_COUNT = PAGES_PER_CALL * 2 + 1;

function createVersion1Values() {
  const values = new Map(Object.entries(storageVersion1));
  const replaceText = (key, oldText, newText) =>
    values.set(key, values.get(key).replace(oldText, newText));
  replaceText(
    'itemMaster/manifest',
    '"pageCount":1',
    `"pageCount":${PAGE_COUNT}`,
  );
  replaceText('references/manifest', 'null', '7250');
  for (let index = 1; index < PAGE_COUNT; index++) {
    values.set(
      `itemMaster/page/0/${index}`,
      `[{"code":"ITEM${index}","description":"","priceCents":${index}}]`,
    );
  }
  return values;
}

function getContent(store) {
  const { commitStatus, ...content } = store.getState();
  return content;
}

/** Migrates on a disk that is full after `callCount` calls, and returns the fake store. */
async function migratePartly(callCount) {
  jest.useFakeTimers();
  const keyValueStore = createFakeKeyValueStore(createVersion1Values());
  let remainingCount = callCount;
  for (const methodName of ['setMany', 'removeMany']) {
    const method = keyValueStore[methodName];
    keyValueStore[methodName] = argument => {
      keyValueStore.faults.write = remainingCount-- <= 0;
      return method(argument);
    };
  }
  return {
    keyValueStore,
    store: await createAppStore(createFakeServices({ keyValueStore })),
  };
}

it('keeps the totals of version 1', async () => {
  const store = await reopenStore(createVersion1Values());
  expect(selectSectionReport(store.getState()).grandTotal).toMatchObject({
    retailAmount: 725_000_000n,
    costAmount: 464_000_000n,
  });
});

it('converts a reference amount from cents', async () => {
  const store = await reopenStore(createVersion1Values());
  expect(selectReferences(store.getState())).toMatchObject([
    { referenceAmount: 725_000 },
  ]);
});

it('stores the migrated rows', async () => {
  const { keyValueStore } = await migratePartly(Infinity);
  expect([...keyValueStore.values.values()].join()).not.toContain('priceCents');
});

it('removes the references key after storing its figures', async () => {
  const { keyValueStore } = await migratePartly(Infinity);
  expect(keyValueStore.values.has('references/manifest')).toBe(false);
});

describe.each([...Array(18).keys()])(
  'when storage fails after %i calls',
  callCount => {
    it('opens with the whole content', async () => {
      const { store } = await migratePartly(callCount);
      expect(getContent(store)).toEqual(
        getContent(await reopenStore(createVersion1Values())),
      );
    });

    it('has the whole content after a restart', async () => {
      const { store, keyValueStore } = await migratePartly(callCount);
      expect(getContent(await reopenStore(keyValueStore.values))).toEqual(
        getContent(store),
      );
    });
  },
);
