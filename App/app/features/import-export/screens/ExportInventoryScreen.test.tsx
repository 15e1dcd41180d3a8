import { screen } from '@testing-library/react-native';

import { createEntries } from '@shelftally/data/test/factories';

import { restartApp } from '../../../../test/renderApp';
import {
  openTab,
  pressButton,
  pressRadio,
} from '../../../../test/screenHelpers';
import { openImportExport } from '../test/openImportExport';

const TRIAL_NOTICE = 'Trial: exports include the first 25 entries';

async function exportFile(...optionNames) {
  await pressButton('Export');
  for (const name of optionNames) {
    await pressRadio(name);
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

it('remembers the last choice after a restart', async () => {
  const { services } = await openImportExport();
  await exportFile('ASC', 'Summarized');
  await restartApp(services);
  await openTab('Import/Export');
  await exportFile();
  expect(screen.getByText(/_summarized\.asc$/)).toBeVisible();
});

it('reports success for a count shared in full', async () => {
  await openImportExport();
  await exportFile();
  expect(screen.getByText('Exported')).toBeVisible();
});

it('shows the trial notice when the count was truncated', async () => {
  await openImportExport({ entries: createEntries(30) });
  await exportFile();
  expect(screen.getByText('25 entries')).toBeVisible();
  expect(screen.getByText(TRIAL_NOTICE)).toBeVisible();
});

it('reports no success when the count was truncated', async () => {
  await openImportExport({ entries: createEntries(30) });
  await exportFile();
  expect(screen.queryByText('Exported')).not.toBeOnTheScreen();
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

it('clears the ASC error when another format is chosen', async () => {
  await openImportExport({ entries: createEntries(1, { area: 'Backroom' }) });
  await exportFile('ASC');
  await pressRadio('CSV');
  expect(screen.queryByText(/area "Backroom"/)).not.toBeOnTheScreen();
});

it('says that an empty inventory has nothing to export', async () => {
  await openImportExport({ entries: [] });
  await pressButton('Export');
  expect(screen.getByText(/^Nothing to export/)).toBeVisible();
});
