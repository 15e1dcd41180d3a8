import { Platform } from 'react-native';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEntry, createItem } from '@shelftally/data/test/factories';

import {
  createFakeServices,
  listFeedbackLevels,
} from '../../test/fakes/createFakeServices';
import { launchApp, renderApp } from '../../test/renderApp';
import {
  advanceTime,
  blurScanField,
  findHiddenScanInput,
  fireFieldEvent,
  openTab,
  pressButton,
  scanIntoField,
  scanOnScreen,
  sendKeys,
} from '../../test/screenHelpers';
import { listEntries } from '../../test/storeHelpers';

const mockNavigationRef = createNavigationContainerRef();

jest.mock('@react-navigation/native', () => {
  const { NavigationContainer, ...otherExports } = jest.requireActual(
    '@react-navigation/native',
  );
  return {
    ...otherExports,
    NavigationContainer: props => (
      <NavigationContainer {...props} ref={mockNavigationRef} />
    ),
  };
});

const BARCODE = '012345678905';
const ENTRY = createEntry();
const LOCATION = { area: ENTRY.area, section: ENTRY.section };

/** A route that has parameters needs a row here. */
const ROUTE_PARAMS = {
  EditDepartment: { editedNumber: null },
  EditEntry: { entry: ENTRY },
  Item: { itemCode: ENTRY.code },
  Reference: LOCATION,
  RenameLocation: LOCATION,
  Section: LOCATION,
};

async function openRoute(name, params = ROUTE_PARAMS[name]) {
  await act(() => mockNavigationRef.resetRoot({ routes: [{ name, params }] }));
  await advanceTime(0);
}

function listRejectedTexts(store) {
  return store
    .getState()
    .rejectedScans.pages.flat()
    .map(scan => scan.text);
}

/** Scans `code` on the current screen, and resolves to what became of it. */
async function getScanOutcome({ services, store }, code) {
  services.scanFeedback.playFeedback.mockClear();
  await scanOnScreen(code);
  if (listRejectedTexts(store).includes(code)) {
    return listFeedbackLevels(services).includes('error')
      ? 'rejected'
      : 'silent';
  }
  const isShown =
    screen.queryAllByText(code).length > 0 || screen.queryByDisplayValue(code);
  return isShown ? 'used' : 'lost';
}

it('uses a scan, or rejects and lists it, on every route', async () => {
  const app = await renderApp({ entries: [ENTRY], items: [createItem()] });
  const { routeNames, routes } = mockNavigationRef.getRootState();
  const destinations = [
    ...routes[0].state.routeNames.map(name => ['Tabs', { screen: name }]),
    ...routeNames.filter(name => name !== 'Tabs').map(name => [name]),
  ];

  const outcomes = {};
  for (const [index, destination] of destinations.entries()) {
    await openRoute(...destination);
    const { name } = mockNavigationRef.getCurrentRoute();
    outcomes[name] = await getScanOutcome(app, `SKU-${index}`);
  }

  expect(outcomes).toEqual({
    ...Object.fromEntries(
      destinations.map(([name, params]) => [
        params?.screen ?? name,
        'rejected',
      ]),
    ),
    Inventory: 'used',
    ItemMaster: 'used',
    ScannerTest: 'used',
    ShelfCheck: 'used',
  });
});

it('takes the focus back after the hidden input loses it', async () => {
  const { store } = await renderApp();
  await openTab('Settings');
  await fireEvent(await findHiddenScanInput(), 'blur');
  await scanOnScreen(BARCODE);
  expect(listRejectedTexts(store)).toEqual([BARCODE]);
});

it('lists a scan that a change of tab interrupts', async () => {
  const { store } = await renderApp();
  await openTab('Totals');
  await sendKeys('01234567', await findHiddenScanInput());
  await openTab('Inventory');
  expect(listRejectedTexts(store)).toEqual(['01234567']);
});

it('lists a scan while Inventory asks to resume scanning', async () => {
  const { store } = await renderApp();
  await blurScanField();
  await scanOnScreen(BARCODE);
  expect(listRejectedTexts(store)).toEqual([BARCODE]);
});

it('leaves the focus alone as it moves between two fields', async () => {
  await renderApp();
  await openTab('Settings');
  await fireFieldEvent(screen.getByLabelText('Minimum quantity'), 'focus');
  await fireFieldEvent(screen.getByLabelText('Minimum quantity'), 'blur');
  await fireFieldEvent(screen.getByLabelText('Maximum quantity'), 'focus');
  expect(await findHiddenScanInput()).toBeNull();
});

it('keeps a setting whose field receives a scan and then loses focus', async () => {
  const { store } = await renderApp({ settings: { maxQty: 50 } });
  await openTab('Settings');
  await scanIntoField('Maximum quantity', '4011');
  await fireFieldEvent(screen.getByLabelText('Maximum quantity'), 'blur');
  expect(store.getState().settings.values.maxQty).toBe(50);
  expect(listRejectedTexts(store)).toEqual(['4011']);
});

it('saves an entry unchanged after scans into its fields', async () => {
  const { store } = await renderApp({ entries: [ENTRY] });
  await act(() =>
    mockNavigationRef.navigate('EditEntry', ROUTE_PARAMS.EditEntry),
  );
  await scanIntoField('Quantity', '4011');
  await scanIntoField('Section', 'SKU-4471B');
  await pressButton('Save');
  expect(listEntries(store)).toMatchObject([
    { ...LOCATION, quantity: ENTRY.quantity },
  ]);
});

it('shows a rejected scan inside a modal only where the modal covers the toast', async () => {
  await renderApp();
  await openRoute('ExportInventory');
  await scanOnScreen(BARCODE);
  expect(screen.queryByRole('button', { name: 'Dismiss' }) !== null).toBe(
    Platform.OS === 'ios',
  );
});

it('plays the error tone for a scan when the store did not open', async () => {
  const services = createFakeServices();
  services.keyValueStore.faults.read = true;
  await launchApp(services);
  await scanOnScreen(BARCODE);
  expect(listFeedbackLevels(services)).toEqual(['error']);
});
