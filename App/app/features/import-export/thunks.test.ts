import { createEntries, createEntry } from '@shelftally/data/test/factories';

import { selectExportStatus } from '@app/features/inventory/selectors';
import { addEntry } from '@app/features/inventory/slice';

import { createTestStore } from '../../../test/createTestStore';
import { exportInventory } from './thunks';

const DATASET = {
  entries: createEntries(30),
  isUnlocked: true,
  settings: { wifiHost: 'localhost' },
};

describe('exportInventory', () => {
  function exportCsv(store, options = {}) {
    return store.dispatch(
      exportInventory({ format: 'csv', mode: 'detailed', ...options }),
    );
  }

  it('records the revision of a count shared in full', async () => {
    const { store } = await createTestStore(DATASET);
    await exportCsv(store);
    expect(selectExportStatus(store.getState())).toBe('current');
  });

  it('records no revision when the trial truncates the count', async () => {
    const { store } = await createTestStore({ ...DATASET, isUnlocked: false });
    await exportCsv(store);
    expect(selectExportStatus(store.getState())).toBe('never');
  });

  it('records no revision when the share sheet is dismissed', async () => {
    const { services, store } = await createTestStore(DATASET);
    services.fileExporter.shareFile.mockResolvedValue('dismissed');
    await exportCsv(store);
    expect(selectExportStatus(store.getState())).toBe('never');
  });

  it('records the revision from the start of the export', async () => {
    const { store } = await createTestStore(DATASET);
    const result = exportCsv(store);
    store.dispatch(addEntry(createEntry()));
    await result;
    expect(selectExportStatus(store.getState())).toBe('outdated');
  });

  it('exports unsaved entries while storage writes fail', async () => {
    const { services, store } = await createTestStore(DATASET);
    services.keyValueStore.faults.write = true;
    store.dispatch(addEntry(createEntry()));
    expect(await exportCsv(store)).toMatchObject({
      status: 'shared',
      entryCount: 31,
    });
  });

  it('writes no file after the signal aborts', async () => {
    const { services, store } = await createTestStore(DATASET);
    await exportCsv(store, { signal: AbortSignal.abort() });
    expect(services.fileExporter.shareFile).not.toHaveBeenCalled();
  });
});
