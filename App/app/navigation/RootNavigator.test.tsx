import { Platform } from 'react-native';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatPairingCode } from '@shelftally/data/pairing/pairingCode';
import { createEntry, createItem } from '@shelftally/data/test/factories';
import {
  addPseudoLanguage,
  findUntranslatedTexts,
  translateToPseudo,
} from '@shelftally/data/test/pseudoLanguage';

import { createLocaleProvider } from '@app/features/region/test/createLocaleProvider';

import {
  createFakeServices,
  listFeedbackLevels,
} from '../../test/fakes/createFakeServices';
import { launchApp, renderApp } from '../../test/renderApp';
import {
  blurScanField,
  findHiddenScanInput,
  fireFieldEvent,
  openTab,
  pressButton,
  pressElement,
  scanIntoField,
  scanOnScreen,
  sendKeys,
} from '../../test/screenHelpers';
import { listEntries } from '../../test/storeHelpers';
import { ENTRY, LOCATION, openRoute, walkRoutes } from './test/walkRoutes';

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

function listRejectedTexts(store) {
  return store
    .getState()
    .rejectedScans.pages.flat()
    .map(scan => scan.text);
}

/** Scans `code` on the current screen, and resolves to the outcome. */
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
  const outcomes = await walkRoutes(mockNavigationRef, index =>
    getScanOutcome(app, `SKU-${index}`),
  );

  expect(outcomes).toEqual({
    ...Object.fromEntries(
      Object.keys(outcomes).map(name => [name, 'rejected']),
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
  await act(() => mockNavigationRef.navigate('EditEntry', { entry: ENTRY }));
  await scanIntoField('Quantity', '4011');
  await scanIntoField('Section', 'SKU-4471B');
  await pressButton('Save');
  expect(listEntries(store)).toMatchObject([
    { ...LOCATION, quantity: ENTRY.quantity },
  ]);
});

it('shows a rejected scan inside a modal only where the modal covers the toast', async () => {
  await renderApp();
  await openRoute(mockNavigationRef, 'ExportInventory');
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

const TEXT_PROP_NAMES = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'placeholder',
];

function listScreenTexts() {
  return screen.container
    .queryAll(() => true)
    .flatMap(({ children, props }) => [
      ...children,
      ...TEXT_PROP_NAMES.map(name => props[name]),
    ])
    .filter(value => typeof value === 'string');
}

/** Also lists the texts of each view that a choice selects, and of the step that follows it. */
async function listTextsOfEveryChoice() {
  const texts = listScreenTexts();
  if (
    ['Currency', 'Language'].includes(mockNavigationRef.getCurrentRoute().name)
  ) {
    return texts;
  }
  const nextButton = { name: translateToPseudo('Next') };
  // A choice can add or remove others, so they are queried again each time.
  for (let index = 0; index < screen.queryAllByRole('radio').length; index++) {
    await pressElement(screen.getAllByRole('radio')[index]);
    texts.push(...listScreenTexts());
    if (!screen.queryByRole('button', nextButton)) continue;
    await pressButton(nextButton.name);
    texts.push(...listScreenTexts());
    await pressButton(translateToPseudo('Cancel'));
  }
  return texts;
}

it.each([
  ['an empty trial', {}],
  [
    'a count',
    {
      isUnlocked: true,
      entries: [
        ENTRY,
        createEntry({ code: '4011', unknown: true }),
        createEntry({ code: 'D5@2.49' }),
      ],
      items: [
        createItem({
          description: 'Βρώμη',
          department: 'Τρόφιμα',
          unitCost: 10_000,
          onHandQuantity: 5,
        }),
      ],
      settings: {
        departments: [{ number: 1, name: 'Τρόφιμα', marginBasisPoints: 2500 }],
      },
    },
  ],
])(
  'shows no English in a pseudo-language, on every route of %s',
  async (_name, dataset) => {
    addPseudoLanguage();
    await renderApp({
      ...dataset,
      services: { localeProvider: createLocaleProvider('el-GR') },
    });
    // The device ID, a file name, currency codes, label patterns, and the word that confirms Delete.
    const allowedPattern =
      /device-1|items.csv|^[A-Z]{3}$|EUR|\d[IPWXC]{7,}|DELETE/g;
    const textsByRoute = await walkRoutes(
      mockNavigationRef,
      listTextsOfEveryChoice,
    );
    const texts = Object.values(textsByRoute).flat();
    expect(texts).toContain(
      translateToPseudo('Type {{word}}').replace('{{word}}', 'DELETE'),
    );
    expect(findUntranslatedTexts(texts, allowedPattern)).toEqual([]);
  },
);

it('opens PairDevice for a pairing code on every route, and keeps no copy of it', async () => {
  const code = formatPairingCode({
    host: '127.0.0.1',
    port: 8450,
    pin: '004217',
  });
  const { store } = await renderApp({
    entries: [ENTRY],
    items: [createItem()],
  });
  const routeNames = await walkRoutes(mockNavigationRef, async () => {
    await scanOnScreen(code);
    return mockNavigationRef.getCurrentRoute().name;
  });
  expect(new Set(Object.values(routeNames))).toEqual(new Set(['PairDevice']));
  expect(JSON.stringify(store.getState())).not.toContain(code);
});
