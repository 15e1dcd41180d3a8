import { screen, within } from '@testing-library/react-native';

import { openAppStore } from '@app/redux/openAppStore';

import {
  changeSetting,
  createHangingUploader,
  exportDetailedCsvLines,
} from './acceptanceHelpers';
import { FAKE_EMAILS } from './fakes/createFakeLicenceClient';
import { createFakeServices } from './fakes/createFakeServices';
import { createPickedFile } from './fakes/createPickedFile';
import { launchApp } from './renderApp';
import {
  advanceTime,
  getButton,
  getListRow,
  getToast,
  openTab,
  pressButton,
  sendLines,
  setSwitch,
  submitText,
  typeText,
} from './screenHelpers';
import { listEntries } from './storeHelpers';

const FIRST_CODE = '012345678905';
const CODE_X = '012345678912';
const CODE_Y = '012345001017';
const MASTER_CSV = `code,description,price\n${CODE_X},Rolled Oats,2.50\n${CODE_Y},Tomatoes,2.19\n`;
const TIMEOUT_MS = 120_000;

function listNewestCounts(store, entryCount) {
  return listEntries(store)
    .slice(-entryCount)
    .map(({ code, quantity }) => [code, quantity]);
}

async function checkFirstScan() {
  await submitText('Area', 'A1');
  await submitText('Section', 'S1');
  await sendLines(FIRST_CODE);
  expect(getListRow(0).getByText(FIRST_CODE)).toBeOnTheScreen();
}

async function checkValidation({ services, store }) {
  services.filePicker.pickFile.mockResolvedValue(createPickedFile(MASTER_CSV));
  await openTab('Import/Export');
  for (const name of ['Import item master', 'Import', 'Done']) {
    await pressButton(name);
    await advanceTime(100);
  }
  await changeSetting(setSwitch, 'Validate against item master', true);
  await sendLines('999', '998');
  expect(getToast().getByText('Codes do not match')).toBeOnTheScreen();
  await sendLines('999', '999');
  expect(listEntries(store).slice(1)).toMatchObject([
    { code: '999', unknown: true },
  ]);
  await changeSetting(setSwitch, 'Validate against item master', false);
}

async function checkMaxQuantity({ store }) {
  await changeSetting(submitText, 'Maximum quantity', '50');
  await sendLines('60');
  expect(
    getToast().getByText('Quantity must be between 1 and 50'),
  ).toBeOnTheScreen();
  expect(listNewestCounts(store, 1)).toEqual([['999', 1]]);
}

async function checkUpcEExpansion({ store }) {
  await changeSetting(setSwitch, 'Expand UPC-E to UPC-A', true);
  await sendLines('04252614');
  expect(listNewestCounts(store, 1)).toEqual([['042100005264', 1]]);
}

async function checkMinLength() {
  await changeSetting(submitText, 'Minimum length', '8');
  await sendLines('1234');
  expect(getToast().getByText('Item length not allowed')).toBeOnTheScreen();
}

async function checkPreviousItem({ store }) {
  await sendLines(CODE_X);
  await setSwitch('Previous item', true);
  await sendLines('3', '5', '2', CODE_Y);
  expect(listNewestCounts(store, 5)).toEqual([
    ['042100005264', 1],
    [CODE_X, 3],
    [CODE_X, 5],
    [CODE_X, 2],
    [CODE_Y, 1],
  ]);
}

/** A1/S1 holds the entries of the earlier checks, so this one counts in A1/S2. */
async function checkTotals() {
  await sendLines('/', CODE_X, '*4');
  await openTab('Totals');
  const row = within(getButton(/A1\/S2/));
  expect(row.getByLabelText('Quantity 4')).toBeOnTheScreen();
  expect(row.getByLabelText('Amount 10.00')).toBeOnTheScreen();
}

async function checkTrialExport({ services, store }) {
  await openTab('Inventory');
  await sendLines(
    Array(30 - listEntries(store).length)
      .fill(CODE_Y)
      .join('\n'),
  );
  expect(await exportDetailedCsvLines(services)).toHaveLength(1 + 25);
  expect(
    screen.getByText('Trial: exports include the first 25 entries'),
  ).toBeOnTheScreen();
  await pressButton('Done');
}

async function checkUnlock({ services }) {
  await openTab('Settings');
  await pressButton(/^Unlock/);
  await typeText('E-mail', FAKE_EMAILS.granted);
  await pressButton('Download token');
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByLabelText('Wi-Fi host')).toBeEnabled();
  expect(await exportDetailedCsvLines(services)).toHaveLength(1 + 30);
  await pressButton('Done');
}

async function checkDelete({ store }) {
  const { itemMaster, settings } = store.getState();
  await pressButton(/^Delete inventory/);
  await typeText('Type DELETE', 'DELETE');
  await pressButton('Delete all entries');
  expect(store.getState()).toMatchObject({
    inventory: { pages: [] },
    itemMaster,
    settings,
  });
}

async function checkShelfMismatch() {
  await pressButton(/^Shelf Check/);
  await sendLines(FIRST_CODE, CODE_X);
  expect(screen.getByRole('status', { name: 'Mismatch' })).toBeOnTheScreen();
  await pressButton('Back');
}

async function checkUnreachableHost() {
  await changeSetting(submitText, 'Wi-Fi host', '127.0.0.1');
  await sendLines(CODE_X);
  await openTab('Import/Export');
  await pressButton('Send over Wi-Fi');
  await advanceTime(10_000);
  expect(
    screen.getByText('Computer not reachable at 127.0.0.1:8450'),
  ).toBeOnTheScreen();
}

it(
  'passes the 12 acceptance checks one after another on one install',
  async () => {
    const services = createFakeServices({
      inventoryUploader: createHangingUploader(),
    });
    await launchApp(services);
    const app = { services, store: await openAppStore(services) };

    await checkFirstScan();
    await checkValidation(app);
    await checkMaxQuantity(app);
    await checkUpcEExpansion(app);
    await checkMinLength();
    await checkPreviousItem(app);
    await checkTotals();
    await checkTrialExport(app);
    await checkUnlock(app);
    await checkDelete(app);
    await checkShelfMismatch();
    await checkUnreachableHost();
    expect(listEntries(app.store)).toMatchObject([{ code: CODE_X }]);
  },
  TIMEOUT_MS,
);
