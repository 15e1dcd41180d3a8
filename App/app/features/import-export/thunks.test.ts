import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createEntries, createEntry } from '@shelftally/data/test/factories';

import { selectExportStatus } from '@app/features/inventory/selectors';
import { addEntry } from '@app/features/inventory/slice';
import {
  commitAddedItem,
  commitEntryDeletion,
  deleteInventory,
} from '@app/features/inventory/thunks';
import { commitSlices } from '@app/features/notices/commitSlices';
import { getErrorLog } from '@app/logger/errorLog';

import { createTestStore } from '../../../test/createTestStore';
import { getSharedText } from '../../../test/fakes/createFakeServices';
import { reopenStore } from '../../../test/storeHelpers';
import { selectReportSettings } from './selectors';
import {
  exportInventory,
  exportReport,
  exportWorkbook,
  saveReportSettings,
} from './thunks';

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

  it('records no revision for a summary', async () => {
    const { store } = await createTestStore(DATASET);
    await exportCsv(store, { mode: 'summarized' });
    expect(selectExportStatus(store.getState())).toBe('never');
  });

  it('records no revision for a file without the keyed prices', async () => {
    const { store } = await createTestStore(DATASET);
    await store.dispatch(
      commitAddedItem({ code: '100000', description: '', unitPrice: 24_900 }),
    );
    await exportCsv(store, { format: 'json' });
    expect(selectExportStatus(store.getState())).toBe('never');
  });

  it('writes a later exportedAt after the clock is set back', async () => {
    const { services, store } = await createTestStore(DATASET);
    const exportTime = async () => {
      await exportCsv(store, { format: 'json' });
      return Date.parse(JSON.parse(getSharedText(services)).exportedAt);
    };
    const firstTime = await exportTime();
    jest.setSystemTime(firstTime - 3_600_000);
    expect(await exportTime()).toBeGreaterThan(firstTime);
  });

  it('passes its signal to the write', async () => {
    const { services, store } = await createTestStore(DATASET);
    const { signal } = new AbortController();
    await exportCsv(store, { signal });
    expect(services.fileExporter.shareFile.mock.lastCall[1]).toBe(signal);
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

it.each([
  ['workbook', 'current', exportWorkbook, true],
  ['workbook that the trial truncates', 'never', exportWorkbook, false],
  ['report', 'never', exportReport, true],
])(
  'leaves the export status after a %s as %s',
  async (_name, expectedStatus, exportFile, isUnlocked) => {
    const { store } = await createTestStore({ ...DATASET, isUnlocked });
    await store.dispatch(exportFile(englishLocalizer));
    expect(selectExportStatus(store.getState())).toBe(expectedStatus);
  },
);

describe('exportReport', () => {
  it("shares the renderer's PDF, on the paper of the region", async () => {
    const { services, store } = await createTestStore(DATASET);
    await store.dispatch(exportReport(englishLocalizer));
    expect(services.pdfRenderer.renderPdf.mock.lastCall[0].paperSize).toBe(
      'letter',
    );
    expect(getSharedText(services)).toBe('%PDF-1.4');
  });

  it('applies the trial limit', async () => {
    const { services, store } = await createTestStore({
      ...DATASET,
      isUnlocked: false,
    });
    await store.dispatch(exportReport(englishLocalizer));
    expect(services.pdfRenderer.renderPdf.mock.lastCall[0].html).toContain(
      'the first 25 of 30 entries',
    );
  });

  it("logs the renderer's failure", async () => {
    const { services, store } = await createTestStore(DATASET);
    services.pdfRenderer.renderPdf.mockRejectedValue(new Error('Timed out'));
    expect(await store.dispatch(exportReport(englishLocalizer))).toMatchObject({
      status: 'failed',
    });
    expect(await getErrorLog(services).readRecords()).toMatchObject([
      { operation: 'export' },
    ]);
  });
});

describe("the report's details", () => {
  const settings = {
    storeName: 'Corner Shop',
    companyName: 'Night Counts',
    valuationDate: '2026-12-31',
    paperSize: 'a4',
    listBasis: 'cost',
    language: 'en',
  };

  it('survive a restart', async () => {
    const { services, store } = await createTestStore(DATASET);
    store.dispatch(saveReportSettings(settings));
    await store.dispatch(commitSlices('exportOptions'));
    const reopenedStore = await reopenStore(services.keyValueStore.values);
    expect(selectReportSettings(reopenedStore.getState())).toEqual(settings);
  });

  it.each([
    ['Delete', [deleteInventory()]],
    ['deleting each entry', DATASET.entries.map(commitEntryDeletion)],
  ])(
    'lose the store and the date in a new count after %s',
    async (_title, thunks) => {
      const { store } = await createTestStore(DATASET);
      store.dispatch(saveReportSettings(settings));
      for (const thunk of thunks) await store.dispatch(thunk);
      store.dispatch(addEntry(createEntry()));
      expect(selectReportSettings(store.getState())).toEqual({
        ...settings,
        storeName: '',
        valuationDate: '',
      });
    },
  );
});
