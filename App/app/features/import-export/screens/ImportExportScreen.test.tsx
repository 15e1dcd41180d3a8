import { fireEvent, screen } from '@testing-library/react-native';

import { TRIAL_NOTICE } from '@shelftally/data/licence/trialLimit';
import { createEntries } from '@shelftally/data/test/factories';

import { openTab, pressButton, renderApp } from '../../../../test/renderApp';

async function openImportExport(dataset) {
  const app = await renderApp({ entries: createEntries(2), ...dataset });
  await openTab('Import/Export');
  return app;
}

describe('the tab', () => {
  it('shows the trial banner in trial', async () => {
    await openImportExport();
    expect(screen.getByText(TRIAL_NOTICE)).toBeVisible();
  });

  it('shows no trial banner once unlocked', async () => {
    await openImportExport({ isUnlocked: true });
    expect(screen.queryByText(TRIAL_NOTICE)).toBeNull();
  });

  it.each([
    ['in trial', { settings: { wifiHost: 'localhost' } }, /in the trial/],
    ['without a host', { isUnlocked: true }, /needs the computer's address/],
  ])(
    'disables sending %s, with the reason',
    async (_title, dataset, reason) => {
      await openImportExport(dataset);
      expect(
        screen.getByRole('button', { name: 'Send over Wi-Fi' }),
      ).toBeDisabled();
      expect(screen.getByText(reason)).toBeVisible();
    },
  );
});

describe('the export', () => {
  async function exportFile(...optionNames) {
    await pressButton('Export');
    for (const name of optionNames) {
      await fireEvent.press(screen.getByRole('radio', { name }));
    }
    await pressButton('Export');
  }

  it('names the file of the chosen format and mode', async () => {
    await openImportExport();
    await exportFile('JSON', 'Summarized');
    expect(
      screen.getByText(/^inventory_\d{8}_\d{4}_summarized\.json$/),
    ).toBeVisible();
  });

  it('shows the trial notice when the count was cut', async () => {
    await openImportExport({ entries: createEntries(30) });
    await exportFile();
    expect(screen.getByText('25 entries')).toBeVisible();
    expect(screen.getByText(TRIAL_NOTICE)).toBeVisible();
  });

  it('reports no success when the count was cut', async () => {
    await openImportExport({ entries: createEntries(30) });
    await exportFile();
    expect(screen.queryByText('Exported')).toBeNull();
  });

  it('reports a failed write', async () => {
    const { services } = await openImportExport();
    services.fileExporter.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await exportFile();
    expect(screen.getByText('Could not write file')).toBeVisible();
  });

  it('reports no success for a dismissed share sheet', async () => {
    const { services } = await openImportExport();
    services.fileExporter.shareFile.mockResolvedValue('dismissed');
    await exportFile();
    expect(screen.getByText('Check that the file arrived')).toBeVisible();
  });

  it('names a value that does not fit an ASC file', async () => {
    await openImportExport({ entries: createEntries(1, { area: 'Backroom' }) });
    await exportFile('ASC');
    expect(screen.getByText(/area "Backroom"/)).toBeVisible();
  });

  it('clears the refusal when another format is chosen', async () => {
    await openImportExport({ entries: createEntries(1, { area: 'Backroom' }) });
    await exportFile('ASC');
    await fireEvent.press(screen.getByRole('radio', { name: 'CSV' }));
    expect(screen.queryByText(/area "Backroom"/)).toBeNull();
  });

  it('says that an empty inventory has nothing to export', async () => {
    await openImportExport({ entries: [] });
    await pressButton('Export');
    expect(screen.getByText(/^Nothing to export/)).toBeVisible();
  });
});

describe('the Wi-Fi send', () => {
  async function startUpload(firstResult, dataset) {
    const { services } = await openImportExport({
      isUnlocked: true,
      settings: { wifiHost: 'localhost' },
      ...dataset,
    });
    const { uploadInventory } = services.inventoryUploader;
    uploadInventory.mockResolvedValueOnce(firstResult);
    await pressButton('Send over Wi-Fi');
    return uploadInventory;
  }

  it.each([
    ['Sent 2 entries', { status: 'delivered' }],
    ['Computer not reachable at localhost:8450', { status: 'unreachable' }],
    [
      'The computer answered with error 500',
      { status: 'httpError', statusCode: 500 },
    ],
  ])('shows "%s"', async (message, result) => {
    await startUpload(result);
    expect(screen.getByText(message)).toBeVisible();
  });

  it('names the iOS Local Network permission for an unreachable host', async () => {
    await startUpload({ status: 'unreachable' });
    expect(screen.getByText(/iPhone.*Local Network/)).toBeVisible();
  });

  it('sends an empty inventory as a connection test', async () => {
    await startUpload({ status: 'delivered' }, { entries: [] });
    expect(screen.getByText('The connection works')).toBeVisible();
  });

  it('sends again on Try again', async () => {
    await startUpload({ status: 'unreachable' });
    await pressButton('Try again');
    expect(screen.getByText('Sent 2 entries')).toBeVisible();
  });

  it('aborts the upload on Cancel', async () => {
    const uploadInventory = await startUpload(new Promise(() => {}));
    await pressButton('Cancel');
    expect(uploadInventory.mock.lastCall[0].signal.aborted).toBe(true);
  });
});
