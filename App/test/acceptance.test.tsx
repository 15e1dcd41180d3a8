import { screen, within } from '@testing-library/react-native';

import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import {
  changeSetting,
  createHangingUploader,
  exportDetailedCsvLines,
} from './acceptanceHelpers';
import { FAKE_EMAILS } from './fakes/createFakeLicenceClient';
import { createFakeServices } from './fakes/createFakeServices';
import { launchApp, renderApp, restartApp } from './renderApp';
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

const CODE_X = '012345678905';
const CODE_Y = '012345678912';

it('1. saves a scan on a fresh install, at the top of the list', async () => {
  await launchApp(createFakeServices());
  await submitText('Area', 'A1');
  await submitText('Section', 'S1');
  await sendLines(CODE_Y, CODE_X);

  const topRow = getListRow(0);
  expect(topRow.getByText(CODE_X)).toBeOnTheScreen();
  expect(topRow.getByText('1')).toBeOnTheScreen();
});

describe('2. an unknown code with validation on', () => {
  async function renderWithValidation() {
    const { store } = await renderApp({ items: [createItem()] });
    await changeSetting(setSwitch, 'Validate against item master', true);
    return store;
  }

  it('is not saved when the confirmation code differs', async () => {
    const store = await renderWithValidation();
    await sendLines('999', '998');
    expect(getToast().getByText('Codes do not match')).toBeOnTheScreen();
    expect(listEntries(store)).toEqual([]);
  });

  it('is saved and flagged when it is scanned twice', async () => {
    const store = await renderWithValidation();
    await sendLines('999', '999');
    expect(listEntries(store)).toMatchObject([{ code: '999', unknown: true }]);
  });
});

it('3. rejects a quantity greater than maxQty', async () => {
  const { store } = await renderApp({ settings: { defaultQtyOne: false } });
  await changeSetting(submitText, 'Maximum quantity', '50');
  await sendLines(CODE_X, '60');
  expect(
    getToast().getByText('Quantity must be between 1 and 50'),
  ).toBeOnTheScreen();
  expect(listEntries(store)).toEqual([]);
});

it('4. stores a UPC-E expanded', async () => {
  const { store } = await renderApp();
  await changeSetting(setSwitch, 'Expand UPC-E to UPC-A', true);
  await sendLines('04252614');
  expect(listEntries(store)).toMatchObject([{ code: '042100005264' }]);
});

it('5. rejects a code shorter than minLen', async () => {
  await renderApp();
  await changeSetting(submitText, 'Minimum length', '8');
  await sendLines('1234');
  expect(getToast().getByText('Item length not allowed')).toBeOnTheScreen();
});

it('6. adds repeated entries for the previous item until another code is scanned', async () => {
  const { store } = await renderApp({ settings: { defaultQtyOne: false } });
  await sendLines(CODE_X);
  await setSwitch('Previous item', true);
  await sendLines('3', '5', '2', CODE_Y, '7');
  expect(
    listEntries(store).map(({ code, quantity }) => [code, quantity]),
  ).toEqual([
    [CODE_X, 3],
    [CODE_X, 5],
    [CODE_X, 2],
    [CODE_Y, 7],
  ]);
});

it('7. shows the quantity and amount of a section in Totals', async () => {
  await renderApp({
    items: [createItem({ unitPrice: 25_000 })],
    entries: [createEntry({ quantity: 4 })],
  });
  await openTab('Totals');
  const row = within(getButton(/A1\/S1/));
  expect(row.getByLabelText('Quantity 4')).toBeOnTheScreen();
  expect(row.getByLabelText('Amount 10.00')).toBeOnTheScreen();
});

it('8. truncates a trial export to the 25 oldest entries', async () => {
  const { services } = await renderApp({ entries: createEntries(30) });
  const lines = await exportDetailedCsvLines(services);
  expect(lines).toHaveLength(1 + 25);
  expect(lines.at(-1)).toContain(',100024,');
  expect(
    screen.getByText('Trial: exports include the first 25 entries'),
  ).toBeOnTheScreen();
});

describe('9. downloading a token', () => {
  async function renderAndUnlock() {
    const { services } = await renderApp({ entries: createEntries(30) });
    await openTab('Settings');
    await pressButton(/^Unlock/);
    await typeText('E-mail', FAKE_EMAILS.granted);
    await pressButton('Download token');
    return services;
  }

  it('makes the state Unlocked', async () => {
    await renderAndUnlock();
    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });

  it('enables the Wi-Fi fields', async () => {
    await renderAndUnlock();
    await pressButton('Back');
    expect(screen.getByLabelText('Wi-Fi host')).toBeEnabled();
    expect(screen.getByLabelText('Wi-Fi port')).toBeEnabled();
  });

  it('removes the export limit', async () => {
    const services = await renderAndUnlock();
    await pressButton('Back');
    expect(await exportDetailedCsvLines(services)).toHaveLength(1 + 30);
  });
});

describe('10. Delete', () => {
  async function openDeleteScreen() {
    const app = await renderApp({
      entries: createEntries(30),
      items: [createItem()],
      settings: { maxQty: 50, currency: { code: 'EUR', isChosen: true } },
    });
    await openTab('Settings');
    await pressButton(/^Delete inventory/);
    return app;
  }

  it('clears the entries and keeps the master and settings', async () => {
    const { services, store } = await openDeleteScreen();
    const { itemMaster, settings } = store.getState();
    await typeText('Type DELETE', 'DELETE');
    await pressButton('Delete all entries');

    const restartedApp = await restartApp(services);
    expect(restartedApp.store.getState()).toMatchObject({
      inventory: { pages: [] },
      itemMaster,
      settings,
    });
  });

  it('clears nothing until DELETE is typed', async () => {
    const { store } = await openDeleteScreen();
    await typeText('Type DELETE', 'DELET');
    await pressButton('Delete all entries');
    expect(listEntries(store)).toHaveLength(30);
  });

  it('warns that the count has not been exported', async () => {
    await openDeleteScreen();
    expect(
      screen.getByText('This count has not been exported or sent in full'),
    ).toBeOnTheScreen();
  });
});

it('11. shows a red Mismatch for two different codes in Shelf Check', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Shelf Check/);
  await sendLines(CODE_X, CODE_Y);
  expect(screen.getByRole('status', { name: 'Mismatch' })).toHaveStyle({
    backgroundColor: '#C9281C',
  });
});

it('12. reports a host that does not respond within 10 s, and keeps the entries', async () => {
  const { store } = await renderApp({
    entries: createEntries(30),
    isUnlocked: true,
    settings: { wifiHost: '127.0.0.1', wifiPort: 8451 },
    services: { inventoryUploader: createHangingUploader() },
  });
  await openTab('Import/Export');
  await pressButton('Send over Wi-Fi');

  await advanceTime(9999);
  expect(screen.queryByText(/not reachable/)).not.toBeOnTheScreen();
  await advanceTime(1);
  expect(
    screen.getByText('Computer not reachable at 127.0.0.1:8451'),
  ).toBeOnTheScreen();
  expect(listEntries(store)).toHaveLength(30);
});
