import { fireEvent, screen } from '@testing-library/react-native';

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
  sendKeys,
  sendLines,
  setSwitch,
  submitText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

const CODE = '012345678905';

async function pressKeys(...labels) {
  for (const label of labels) await pressButton(label);
}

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
      `Rolled Oats${CODE}A1/S1709:30`,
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

  it('saves a quantity typed into it once', async () => {
    const { store } = await renderApp({ settings: { defaultQtyOne: false } });
    await sendLines(CODE);
    await submitText('Quantity', '24');
    expect(listEntries(store)).toMatchObject([{ code: CODE, quantity: 24 }]);
    expect(screen.queryByText('Not counted')).not.toBeOnTheScreen();
  });
});

describe('in-app keypad', () => {
  it('saves a typed code with the source manual', async () => {
    const { store } = await renderApp();
    await pressKeys('Scan', '4', '9', 'Backspace', '2', 'Enter');
    expect(listEntries(store)).toMatchObject([
      { code: '42', source: 'manual' },
    ]);
  });

  it('discards the typed keys when it is hidden', async () => {
    const { store } = await renderApp();
    await pressKeys('Scan', '4', 'Hide keypad');
    await sendLines(CODE);
    expect(listEntries(store)).toMatchObject([{ code: CODE, source: 'scan' }]);
  });

  it('replaces the area with letters and digits', async () => {
    const { store } = await renderApp();
    await fireEvent(screen.getByLabelText('Area'), 'focus');
    await pressKeys('Show keypad', 'ABC', 'B', '123', '2', 'Enter');
    expect(store.getState().settings.values.currentArea).toBe('B2');
  });
});

describe('rejected scans', () => {
  it('lists a rejected scan after later scans and a restart', async () => {
    const { services } = await renderApp({ settings: { minLen: 8 } });
    await sendLines('1234', CODE);
    await restartApp(services);
    expect(screen.getByText('1234')).toBeOnTheScreen();
  });

  it('removes the list when it is dismissed', async () => {
    await renderApp({ settings: { minLen: 8 } });
    await sendLines('1234');
    await pressButton('Dismiss');
    expect(screen.queryByText('Not counted')).not.toBeOnTheScreen();
  });

  it('excludes Dismiss from keyboard focus', async () => {
    await renderApp({ settings: { minLen: 8 } });
    await sendLines('1234');
    expect(getButton('Dismiss')).toHaveProp('focusable', false);
  });

  it('shows the older rejected scans on their own screen', async () => {
    await renderApp({ settings: { minLen: 8 } });
    await sendLines('1111', '2222', '3333');
    await pressButton('All 3');
    expect(screen.getByText('1111')).toBeOnTheScreen();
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
