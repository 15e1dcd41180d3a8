import { createEntries } from '@shelftally/data/test/factories';

import { selectIsUnlocked } from '@app/features/licence/selectors';

import { createTestStore } from '../../test/createTestStore';
import { createFakeKeyValueStore } from '../../test/fakes/createFakeKeyValueStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import storageVersion1 from '../../test/fixtures/storage-version-1.json';
import {
  dispatchLine,
  listEntries,
  reopenStore,
} from '../../test/storeHelpers';
import { openAppStore } from './openAppStore';
import { quarantineDamagedValues } from './persistence/quarantineDamagedValues';
import { createAppStore } from './store';

it('leaves a stored page of 200 entries unchanged, and starts a new one', async () => {
  const { services } = await createTestStore({ entries: createEntries(1) });
  const pageText = JSON.stringify(createEntries(200));
  const keyValueStore = createFakeKeyValueStore(
    new Map(services.keyValueStore.values).set('inventory/page/0/0', pageText),
  );
  await dispatchLine(
    await createAppStore(createFakeServices({ keyValueStore })),
    'LATER',
  );
  expect(keyValueStore.values.get('inventory/page/0/0')).toBe(pageText);
  expect(listEntries(await reopenStore(keyValueStore.values))).toHaveLength(
    201,
  );
});

describe('after continuing without the newest page', () => {
  async function reopenWithoutNewestPage() {
    const { store, services } = await createTestStore({
      entries: createEntries(200),
    });
    await dispatchLine(store, 'LOST');
    const keyValueStore = createFakeKeyValueStore(
      new Map(services.keyValueStore.values).set('inventory/page/0/2', '[{'),
    );
    const nextServices = createFakeServices({ keyValueStore });
    await createAppStore(nextServices).catch(error =>
      quarantineDamagedValues(keyValueStore, error.damagedValues),
    );
    return { store: await createAppStore(nextServices), keyValueStore };
  }

  it('keeps later scans through a restart', async () => {
    const { store, keyValueStore } = await reopenWithoutNewestPage();
    await dispatchLine(store, 'LATER');
    expect(
      listEntries(await reopenStore(keyValueStore.values)).slice(199),
    ).toMatchObject([{ code: '100199' }, { code: 'LATER' }]);
  });

  it.each(['*24', '--'])(
    'does not apply %s to the newest remaining entry',
    async command => {
      const { store } = await reopenWithoutNewestPage();
      await dispatchLine(store, command);
      expect(listEntries(store)[199]).toMatchObject({ quantity: 1 });
    },
  );
});

it('reopens after a page of rejected QR payloads', async () => {
  const { store, services } = await createTestStore();
  const payloads = Array(200).fill('語'.repeat(4000));
  await Promise.all(payloads.map(payload => dispatchLine(store, payload)));
  const reopenedStore = await reopenStore(services.keyValueStore.values);
  expect(reopenedStore.getState().rejectedScans.pages[0]).toHaveLength(200);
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
      references: [
        {
          area: 'A1',
          section: 'S1',
          referenceQuantity: 30,
          referenceAmount: null,
        },
      ],
    },
    itemMaster: {
      pages: [
        [
          {
            code: '012345678905',
            description: 'Rolled Oats',
            unitPrice: 25_000,
            department: 'Grocery',
            unitCost: 16_000,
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

    rejectedScans: {
      pages: [
        [
          {
            text: '60',
            subject: { kind: 'quantity' },
            reason: {
              kind: 'invalidQuantity',
              error: { minQty: 1, maxQty: 50 },
            },
          },
        ],
      ],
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
