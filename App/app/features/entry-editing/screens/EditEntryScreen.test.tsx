import { BackHandler } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import {
  createEntry,
  createItem,
  START_TIME,
} from '@shelftally/data/test/factories';

import { selectAddedItems } from '@app/features/inventory/selectors';
import { FIXED_LAYOUT_FONT_SCALE } from '@app/theme/metrics';

import { listFeedbackLevels } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  pressButton,
  pressRadio,
  scanIntoField,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

const ENTRY = createEntry();

async function openEditScreen(dataset = {}) {
  const { entries = [ENTRY] } = dataset;
  const app = await renderApp({
    entries,
    settings: { maxQty: 100 },
    ...dataset,
  });
  await pressButton(new RegExp(entries[0].code));
  return app;
}

it('saves a new quantity, area and section', async () => {
  const { store } = await openEditScreen();
  await typeText('Quantity', '12*8+3');
  await typeText('Area', 'B2');
  await typeText('Section', 'S9');
  await pressButton('Save');
  expect(listEntries(store)).toMatchObject([
    {
      quantity: 99,
      area: 'B2',
      section: 'S9',
      createdAt: START_TIME,
      updatedAt: Date.now(),
    },
  ]);
});

it.each([
  ['Quantity', '101', 'Quantity must be between 1 and 100'],
  ['Area', ' ', 'Area is required'],
  ['Section', 'S1012345678905', 'A product was scanned into Section'],
])('rejects the %s "%s"', async (label, text, expectedMessage) => {
  const { store } = await openEditScreen();
  await submitText(label, text);
  await pressButton('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listEntries(store)).toEqual([ENTRY]);
});

it('shows a rejected scan in a banner', async () => {
  await openEditScreen();
  await scanIntoField('Quantity', '4011');
  expect(getButton('Dismiss')).toBeVisible();
});

it("shows a rejected scan's toast only after closing", async () => {
  const toastText = 'Scans count only on Inventory';
  await openEditScreen();
  await scanIntoField('Quantity', '4011');
  expect(screen.queryByText(toastText)).not.toBeOnTheScreen();
  await pressButton('Cancel');
  expect(screen.getByRole('alert')).toHaveTextContent(new RegExp(toastText));
});

it("limits the text scale of a rejected scan's banner, which does not scroll", async () => {
  await openEditScreen();
  await scanIntoField('Quantity', '4011');
  expect(screen.getByText('Not counted: 4011')).toHaveProp(
    'maxFontSizeMultiplier',
    FIXED_LAYOUT_FONT_SCALE,
  );
});

it('saves nothing on Enter', async () => {
  const { store } = await openEditScreen();
  await submitText('Quantity', '24');
  await submitText('Section', 'S9');
  expect(listEntries(store)).toEqual([ENTRY]);
});

it.each([
  ['Quantity', '4011'],
  ['Section', 'SKU-4471B'],
])('rejects a scan into %s of %s', async (label, code) => {
  const { services, store } = await openEditScreen({ settings: {} });
  await scanIntoField(label, code);
  await pressButton('Save');
  expect(listFeedbackLevels(services)).toEqual(['error']);
  expect(listEntries(store)).toEqual([ENTRY]);
});

it('moves an entry whose quantity exceeds a later maxQty', async () => {
  const { store } = await openEditScreen({
    entries: [createEntry({ quantity: 80 })],
    settings: { maxQty: 50 },
  });
  await typeText('Section', 'S2');
  await pressButton('Save');
  expect(listEntries(store)).toMatchObject([{ quantity: 80, section: 'S2' }]);
});

it("previews the amount of a decimal quantity in the item's unit", async () => {
  await openEditScreen({
    items: [createItem({ unit: 'lb' })],
    settings: { allowDecimalQuantities: true },
  });
  await typeText('Quantity (lb)', '12.5');
  expect(screen.getByText('Amount 31.25')).toBeOnTheScreen();
});

it("changes a price line's price and department", async () => {
  const { store } = await openEditScreen({
    entries: [createEntry({ code: 'D7@24.90', quantity: 24 })],
    settings: { departments: [{ number: 5, name: 'Candy' }] },
  });
  await typeText('Price', '2.49');
  await typeText('Department', 'ca');
  await pressButton('Candy');
  await pressButton('Save');
  expect(listEntries(store)).toMatchObject([{ code: 'D5@2.49', quantity: 24 }]);
});

it('adds a description, price and department to an unknown item', async () => {
  const { store } = await openEditScreen();
  await pressButton('Add a price');
  await typeText('Description', 'Gum');
  await typeText('Price', '0.99');
  await typeText('Department', 'Candy');
  await pressButton('Save');
  expect(selectAddedItems(store.getState())).toEqual([
    {
      code: ENTRY.code,
      description: 'Gum',
      unitPrice: 9900,
      department: 'Candy',
    },
  ]);
});

describe('a code that is listed twice', () => {
  const items = [
    createItem(),
    createItem({
      code: 'RICE',
      description: 'Rice',
      alternateCodes: [ENTRY.code],
    }),
  ];

  it("becomes the chosen item's own code", async () => {
    const { store } = await openEditScreen({ items });
    await pressRadio('Rice');
    await pressButton('Save');
    expect(listEntries(store)).toMatchObject([{ code: 'RICE' }]);
  });

  it('takes the values of a chosen item that has no other code', async () => {
    const { store } = await openEditScreen({ items });
    await pressRadio('Rolled Oats');
    expect(screen.getByRole('radio', { name: 'Rolled Oats' })).toBeChecked();
    await pressButton('Save');
    expect(selectAddedItems(store.getState())).toEqual([createItem()]);
  });
});

it('warns of a section that does not fit an ASC export', async () => {
  await openEditScreen();
  await typeText('Section', 'FREEZER');
  expect(
    screen.getByText('Section FREEZER will not fit an ASC export'),
  ).toBeOnTheScreen();
});

it("asks before Android's Back discards changes", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openEditScreen();
  await typeText('Quantity', '9');
  await act(() =>
    addBackListener.mock.calls.findLast(([, listener]) => listener()),
  );
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a form with changes', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await openEditScreen());
    await typeText('Quantity', '9');
  });

  it('keeps its text after Cancel and Keep editing', async () => {
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('9');
  });

  it('closes unsaved after Cancel and Discard', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(screen.queryByText('Save')).toBeNull();
    expect(listEntries(store)).toEqual([ENTRY]);
  });

  it('excludes Discard from keyboard focus', async () => {
    await pressButton('Cancel');
    expect(getButton('Discard')).toHaveProp('focusable', false);
  });

  it('closes on Cancel once the changes are reverted', async () => {
    await typeText('Quantity', String(ENTRY.quantity));
    await pressButton('Cancel');
    expect(screen.queryByText('Save')).toBeNull();
  });

  it('closes on Save', async () => {
    await pressButton('Save');
    expect(screen.queryByText('Save')).toBeNull();
  });

  it('closes when the entry is deleted', async () => {
    await pressButton('Delete entry');
    await pressButton('Yes, delete');
    expect(screen.queryByText('Save')).toBeNull();
  });
});

it('deletes the entry only after confirmation', async () => {
  const { store } = await openEditScreen();
  await pressButton('Delete entry');
  expect(listEntries(store)).toEqual([ENTRY]);
  await pressButton('Yes, delete');
  expect(listEntries(store)).toEqual([]);
});

it('excludes the confirming button from keyboard focus', async () => {
  await openEditScreen();
  await pressButton('Delete entry');
  expect(getButton('Yes, delete')).toHaveProp('focusable', false);
});
