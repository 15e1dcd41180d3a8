import { screen } from '@testing-library/react-native';

import { openImportExport } from '@app/features/import-export/test/openImportExport';

import { pressButton } from '../../../../test/screenHelpers';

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
  [
    'The computer has received the count.',
    { status: 'delivered', receipt: { visitId: 'visit-1', entryCount: 2 } },
  ],
  [/^The computer did not confirm/, { status: 'delivered', receipt: null }],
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

it('sends to another visit once the user says that it is the same store', async () => {
  const uploadInventory = await startUpload({
    status: 'otherVisit',
    visitId: 'visit-2',
  });
  expect(
    screen.getByText("Not sent. Is this the same store's count?"),
  ).toBeVisible();
  await pressButton('Same store: send them');
  expect(uploadInventory.mock.lastCall[0].expectedVisitId).toBe('visit-2');
});

it('aborts the upload on Cancel', async () => {
  const uploadInventory = await startUpload(new Promise(() => {}));
  await pressButton('Cancel');
  expect(uploadInventory.mock.lastCall[0].signal.aborted).toBe(true);
});
