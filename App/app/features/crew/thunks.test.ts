import { createEntries } from '@shelftally/data/test/factories';

import {
  selectExportStatus,
  selectVisitId,
} from '@app/features/inventory/selectors';
import { deleteInventory } from '@app/features/inventory/thunks';

import { createTestStore } from '../../../test/createTestStore';
import { DEVICE_ID } from '../../../test/fakes/createFakeServices';
import { listEntries } from '../../../test/storeHelpers';
import { sendInventory } from './thunks';

const DATASET = {
  entries: createEntries(30),
  isUnlocked: true,
  settings: { wifiHost: 'localhost' },
};

const DELIVERY = {
  status: 'delivered',
  receipt: { visitId: 'visit-1', entryCount: 30 },
};

describe('sendInventory', () => {
  function sendCount(store) {
    const { signal } = new AbortController();
    return store.dispatch(sendInventory({ signal, onProgress: () => {} }));
  }

  function getUploadRequest(services) {
    return services.inventoryUploader.uploadInventory.mock.lastCall?.[0];
  }

  it('uploads the detailed JSON export', async () => {
    const { services, store } = await createTestStore(DATASET);
    await sendCount(store);
    expect(JSON.parse(getUploadRequest(services).json)).toMatchObject({
      deviceId: DEVICE_ID,
      mode: 'detailed',
      entries: DATASET.entries.map(({ code }) => ({ code })),
    });
  });

  it.each([
    [null, 8450],
    [9000, 9000],
  ])('maps wifiPort %s to port %s', async (wifiPort, port) => {
    const { services, store } = await createTestStore({
      ...DATASET,
      settings: { wifiHost: 'localhost', wifiPort },
    });
    await sendCount(store);
    expect(getUploadRequest(services)).toMatchObject({
      host: 'localhost',
      port,
    });
  });

  it('uploads while the device reports no connection', async () => {
    const { services, store } = await createTestStore(DATASET);
    services.networkAccess.isOffline.mockResolvedValue(true);
    expect((await sendCount(store)).status).toBe('delivered');
  });

  it('uploads nothing in trial', async () => {
    const { services, store } = await createTestStore({
      ...DATASET,
      isUnlocked: false,
    });
    await sendCount(store);
    expect(getUploadRequest(services)).toBeUndefined();
  });

  it('uploads nothing without the local-network permission', async () => {
    const { services, store } = await createTestStore(DATASET);
    services.networkAccess.requestLocalNetworkPermission.mockResolvedValue(
      false,
    );
    expect(await sendCount(store)).toEqual({ status: 'permissionDenied' });
    expect(getUploadRequest(services)).toBeUndefined();
  });

  it.each([
    [DELIVERY, 'current'],
    [{ status: 'delivered', receipt: null }, 'never'],
    [
      { status: 'delivered', receipt: { visitId: 'visit-1', entryCount: 29 } },
      'never',
    ],
    [{ status: 'httpError' }, 'never'],
    [{ status: 'unreachable' }, 'never'],
    [{ status: 'cancelled' }, 'never'],
  ])(
    'maps the upload result %j to export status %s',
    async (result, expectedStatus) => {
      const { services, store } = await createTestStore(DATASET);
      services.inventoryUploader.uploadInventory.mockResolvedValue(result);
      await sendCount(store);
      expect(selectExportStatus(store.getState())).toBe(expectedStatus);
    },
  );

  it.each([
    ['a receipt', async () => DELIVERY],
    [
      'a lost response',
      ({ onVisit }) =>
        onVisit('visit-1').then(() => ({ status: 'unreachable' })),
    ],
  ])(
    'expects the same visit after %s',
    async (_description, uploadInventory) => {
      const { services, store } = await createTestStore(DATASET);
      services.inventoryUploader.uploadInventory.mockImplementation(
        uploadInventory,
      );
      await sendCount(store);
      await sendCount(store);
      expect(getUploadRequest(services).expectedVisitId).toBe('visit-1');
    },
  );

  it('records no visit for a connection test', async () => {
    const { services, store } = await createTestStore({
      ...DATASET,
      entries: [],
    });
    services.inventoryUploader.uploadInventory.mockResolvedValue(DELIVERY);
    await sendCount(store);
    expect(selectVisitId(store.getState())).toBeNull();
  });

  it.each([false, true])(
    'sends a later exportedAt after the clock is set back, with isDeleted %s',
    async isDeleted => {
      const { services, store } = await createTestStore(DATASET);
      const getExportedAt = () =>
        Date.parse(JSON.parse(getUploadRequest(services).json).exportedAt);
      await sendCount(store);
      const firstExportedAt = getExportedAt();
      if (isDeleted) await store.dispatch(deleteInventory());
      jest.setSystemTime(firstExportedAt - 3_600_000);
      await sendCount(store);
      expect(getExportedAt()).toBeGreaterThan(firstExportedAt);
    },
  );

  it('keeps the entries after a delivery', async () => {
    const { store } = await createTestStore(DATASET);
    await sendCount(store);
    expect(listEntries(store)).toEqual(DATASET.entries);
  });
});
