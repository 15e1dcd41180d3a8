import { act, screen } from '@testing-library/react-native';

import { IDLE_EXPORT_MS } from '@shelftally/data/counting/newCountQuestion';
import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import { renderApp, restartApp } from '../../../../test/renderApp';
import {
  getButton,
  getListRow,
  getToast,
  pressButton,
  scanIntoField,
  sendKeys,
  sendLines,
  setSwitch,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';
import { recordExportedRevision } from '../thunks';

const CODE = '012345678905';

function getRowCode(index) {
  return getListRow(index).getByText(/^SKU/).props.children;
}

describe('entry list', () => {
  it('lists the entries newest first', async () => {
    await renderApp({ entries: [createEntry({ code: 'SKU2' })] });
    await sendLines('SKU3', 'SKU1');
    expect([0, 1, 2].map(getRowCode)).toEqual(['SKU1', 'SKU3', 'SKU2']);
  });

  it('shows the empty state before the first scan', async () => {
    await renderApp();
    expect(
      screen.getByText(
        'No items counted yet. Set an area and section, then scan.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the description, code, location, quantity and time of an entry', async () => {
    await renderApp({
      items: [createItem()],
      entries: [createEntry({ quantity: 7 })],
    });
    expect(getButton(/Rolled Oats/)).toHaveTextContent(
      `Rolled Oats${CODE}A1/S179:30`,
      { exact: false },
    );
  });

  it('marks a code that is not in the master', async () => {
    await renderApp({ items: [createItem()] });
    await sendLines('999');
    expect(getButton(/Unknown item/)).toHaveTextContent(/999/);
  });
});

describe('count display', () => {
  it('shows the newest entry', async () => {
    await renderApp({ items: [createItem()] });
    await sendLines('999', CODE);
    expect(
      screen.getByLabelText('Newest entry: 1 of Rolled Oats'),
    ).toBeOnTheScreen();
  });

  it("shows the item's unit beside a decimal quantity", async () => {
    await renderApp({
      items: [createItem({ unit: 'lb' })],
      settings: { allowDecimalQuantities: true },
    });
    await sendLines(`${CODE}\n*12,5`);
    expect(
      screen.getByLabelText('Newest entry: 12.5 lb of Rolled Oats'),
    ).toBeOnTheScreen();
  });

  it('shows the department until counting by price is stopped', async () => {
    await renderApp({
      settings: { departments: [{ number: 5, name: 'Candy' }] },
    });
    await sendLines('//5', '2.49*24');
    expect(screen.getByText('By price: Candy (5)')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Newest entry: 24 of Candy at 2.49'),
    ).toBeOnTheScreen();
    await pressButton('Stop');
    expect(screen.queryByText(/^By price/)).not.toBeOnTheScreen();
  });

  it('leads from "Is this a new count?" through Delete to a count of that scan', async () => {
    const { store } = await renderApp({ entries: createEntries(2) });
    await act(() => store.dispatch(recordExportedRevision(2)));
    jest.setSystemTime(Date.now() + IDLE_EXPORT_MS);
    await sendLines(CODE);
    await pressButton('Yes');
    await typeText('Type DELETE', 'DELETE');
    await pressButton('Delete all entries');
    expect(listEntries(store)).toMatchObject([{ code: CODE }]);
  });

  it('totals the current section only', async () => {
    await renderApp({
      items: [createItem()],
      entries: [createEntry({ section: 'S2' })],
    });
    await sendLines(CODE, CODE);
    expect(
      screen.getByLabelText('Running total: 2 units, amount 5.00'),
    ).toBeOnTheScreen();
  });

  it('says in the confirmation prompt that no master is loaded', async () => {
    await renderApp({ settings: { validateMaster: true } });
    await sendLines(CODE);
    expect(screen.getByText('No item master is loaded')).toBeOnTheScreen();
  });

  it('closes a prompt with its Cancel button', async () => {
    await renderApp({ settings: { defaultQtyOne: false } });
    await sendLines(CODE);
    await pressButton('Cancel');
    expect(screen.queryByText('Enter the quantity')).not.toBeOnTheScreen();
  });

  it.each([
    ['Quantity (+)', 'Newest entry: 4,011 of Unknown item'],
    ['Item (*)', 'Newest entry: 1 of Bananas'],
  ])(
    'answers "Quantity or item?" with the %s button',
    async (name, expectedLabel) => {
      await renderApp({
        items: [createItem({ code: '4011', description: 'Bananas' })],
      });
      await sendLines(CODE);
      await setSwitch('Previous item', true);
      await sendLines('4011');
      await pressButton(name);
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('keeps a prompt open across a restart', async () => {
    const { services } = await renderApp({
      settings: { defaultQtyOne: false },
    });
    await sendLines(CODE);
    await restartApp(services);
    expect(screen.getByText('Enter the quantity')).toBeOnTheScreen();
  });
});

describe('area and section', () => {
  it('counts into the typed section', async () => {
    const { store } = await renderApp();
    await submitText('Section', ' S7 ');
    await sendLines(CODE);
    expect(listEntries(store)).toMatchObject([{ area: 'A1', section: 'S7' }]);
  });

  it('keeps the value of a field that a product is scanned into', async () => {
    await renderApp();
    await submitText('Area', `A1${CODE}`);
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('A1');
  });
});

describe('quantity field', () => {
  it('shows the keyed digits while a quantity is expected', async () => {
    await renderApp({ settings: { defaultQtyOne: false } });
    await sendLines(CODE);
    await sendKeys('24');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('24');
  });

  it('rejects a short code scanned into it, with the cause', async () => {
    await renderApp();
    await sendLines(CODE);
    await scanIntoField('Quantity', '4011');
    expect(
      getToast().getByText(
        'Quantity must be between 1 and 9999. That was a barcode.',
      ),
    ).toBeOnTheScreen();
  });

  it('saves a quantity typed into it once', async () => {
    const { store } = await renderApp({ settings: { defaultQtyOne: false } });
    await sendLines(CODE);
    await submitText('Quantity', '24');
    expect(listEntries(store)).toMatchObject([{ code: CODE, quantity: 24 }]);
    expect(screen.queryByText('Not counted')).not.toBeOnTheScreen();
  });
});

describe('rejected scans', () => {
  it('lists a rejected scan after later scans and a restart', async () => {
    const { services } = await renderApp({ settings: { minLen: 8 } });
    await sendLines('1234', CODE);
    await restartApp(services);
    expect(screen.getByText('1234')).toBeOnTheScreen();
  });

  it('dismisses one row by a button that no Enter can press', async () => {
    await renderApp({ settings: { minLen: 8 } });
    await sendLines('1111', '2222');
    expect(getButton('Dismiss 2222')).toHaveProp('focusable', false);
    await pressButton('Dismiss 2222');
    expect(screen.getByText('1111')).toBeOnTheScreen();
  });

  it('brings every row back when Dismiss all is undone', async () => {
    await renderApp({ settings: { minLen: 8 } });
    await sendLines('1111', '2222', '3333');
    await pressButton('All 3');
    await pressButton('Dismiss all');
    expect(screen.queryByText('1111')).not.toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('1111')).toBeOnTheScreen();
  });

  it('does not name a rejected quantity after the item with that code', async () => {
    await renderApp({
      items: [createItem(), createItem({ code: '00016', description: 'Ice' })],
    });
    await sendLines(CODE, '16');
    expect(screen.getByText('16, keyed after Rolled Oats')).toBeOnTheScreen();
  });

  it('rejects keys that a pause separates from a scan', async () => {
    const { store } = await renderApp();
    await sendKeys('24');
    await sendLines(CODE);
    expect(listEntries(store)).toEqual([]);
  });
});

describe('notices', () => {
  it('restores a removed entry from its banner', async () => {
    const { store } = await renderApp();
    await sendLines(CODE);
    const entries = listEntries(store);
    await sendLines('--');
    await pressButton('Restore');
    expect(listEntries(store)).toEqual(entries);
  });

  it('announces the trial limit at entry 26', async () => {
    await renderApp({ entries: createEntries(25) });
    await sendLines(CODE);
    expect(
      getToast().getByText('Trial: exports include the first 25 entries'),
    ).toBeOnTheScreen();
  });
});
