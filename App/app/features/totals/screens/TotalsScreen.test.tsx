import { BackHandler } from 'react-native';
import { act, screen, within } from '@testing-library/react-native';

import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import { createPickedFile } from '../../../../test/fakes/createPickedFile';
import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  pressRadio,
  setSwitch,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

const ENTRIES = [
  createEntry({ quantity: 4 }),
  createEntry({ section: 'S2', quantity: 2 }),
  createEntry({ section: 'S2', code: '999' }),
  createEntry({ section: 'S3', code: '998' }),
];
const ON_HAND_ITEMS = [
  createItem({ department: 'Grocery', unitCost: 16_000, onHandQuantity: 10 }),
  createItem({
    code: '4011',
    description: 'Bananas',
    department: 'Produce',
    onHandQuantity: 50,
  }),
];

async function openTotals(dataset = {}) {
  const app = await renderApp({
    items: [createItem()],
    entries: ENTRIES,
    ...dataset,
  });
  await openTab('Totals');
  return app;
}

async function openSection(name = /A1\/S1/) {
  const app = await openTotals();
  await pressButton(name);
  return app;
}

async function openView(name, dataset = {}) {
  await openTotals({ items: ON_HAND_ITEMS, ...dataset });
  await pressRadio(name);
}

describe('sections view', () => {
  it('shows the empty state before the first entry', async () => {
    await openTotals({ entries: [] });
    expect(getButton('Start counting')).toBeOnTheScreen();
  });

  it.each([
    ['priced', /A1\/S1/, ['4', '10.00', '1 entry']],
    ['mixed', /A1\/S2/, ['3', '5.00', '2 entries, 1 n/a']],
    ['unpriced', /A1\/S3/, ['1', 'n/a', '1 entry']],
  ])('shows the totals of %s entries', async (_kind, name, texts) => {
    await openTotals();
    for (const text of texts) {
      expect(within(getButton(name)).getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the grand total', async () => {
    await openTotals();
    const bar = within(screen.getByLabelText('Grand total'));
    expect(bar.getByText('8')).toBeOnTheScreen();
    expect(bar.getByText('15.00')).toBeOnTheScreen();
  });

  it('has no view selector for a master of codes and prices', async () => {
    await openTotals();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });
});

describe('section screen', () => {
  it('lists the entries newest first', async () => {
    await openSection(/A1\/S2/);
    const rows = screen.getAllByRole('button', { name: /A1\/S2/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/999/);
  });

  it('deletes the section only after confirmation', async () => {
    const { store } = await openSection(/A1\/S2/);
    await pressButton('Delete section');
    expect(listEntries(store)).toHaveLength(4);
    await pressButton('Yes, delete');
    expect(listEntries(store)).toHaveLength(2);
  });
});

describe('reference figures', () => {
  it('shows the difference on Totals, for the section and overall', async () => {
    await openSection();
    await submitText('Outside amount', '12,50');
    await pressButton('Back');
    expect(screen.getAllByText('-2.50 (-20%)')).toHaveLength(2);
  });

  it('saves a figure that is still being typed on Back', async () => {
    await openSection();
    await typeText('Outside quantity', '5');
    await pressButton('Back');
    expect(screen.getByText('4 against 5 in 1 section')).toBeOnTheScreen();
  });

  it('keeps rejected text in its field, with the reason', async () => {
    await openSection();
    await submitText('Outside amount', '1,234');
    expect(screen.getByLabelText('Outside amount')).toHaveDisplayValue('1,234');
    expect(screen.getByText(/can be read two ways/)).toBeOnTheScreen();
  });

  it('removes the comparison when its figure is cleared', async () => {
    await openSection();
    await submitText('Outside quantity', '5');
    await submitText('Outside quantity', '');
    expect(screen.queryByText('Quantity difference')).not.toBeOnTheScreen();
  });
});

describe('departments view', () => {
  it('shows the value at retail and at cost', async () => {
    await openView('Departments');
    const row = within(screen.getByText('Grocery').parent);
    expect(row.getByLabelText('At retail 15.00')).toBeOnTheScreen();
    expect(row.getByLabelText('At cost 9.60')).toBeOnTheScreen();
  });

  it('shows the quantity instead of the cost when the master has no costs', async () => {
    await openView('Departments', {
      items: [createItem({ department: 'Grocery' })],
    });
    const row = within(screen.getByText('Grocery').parent);
    expect(row.getByLabelText('Quantity 6')).toBeOnTheScreen();
    expect(row.getByLabelText('At retail 15.00')).toBeOnTheScreen();
  });
});

describe('variance view', () => {
  it('lists only counted items by default', async () => {
    await openView('Variance');
    expect(getButton(/book/)).toHaveTextContent(
      /Counted 6, book 10-10.00-4 units/,
    );
  });

  it('nets the shortages against the overages', async () => {
    await openView('Variance', {
      entries: [
        createEntry({ quantity: 4 }),
        createEntry({ code: '4011', quantity: 52 }),
      ],
    });
    const bar = within(screen.getByLabelText('Net difference'));
    expect(bar.getByText('-10.00')).toBeOnTheScreen();
    expect(bar.getByText(/15.00 short, 5.00 over/)).toBeOnTheScreen();
  });

  it('returns to the sections after a new master is imported', async () => {
    const pickFile = async () => createPickedFile('4011,Bananas,0.59');
    await openView('Variance', { services: { filePicker: { pickFile } } });
    await openTab('Import/Export');
    await pressButton('Import item master');
    await pressButton('Import');
    await pressButton('Done');
    await openTab('Totals');
    expect(getButton(/A1\/S1/)).toBeOnTheScreen();
  });

  it('shows the number of omitted entries', async () => {
    await openView('Variance');
    expect(
      screen.getByText('Left out: 2 entries not in the item master.'),
    ).toBeOnTheScreen();
  });

  it('adds the uncounted items of the departments that match a search', async () => {
    await openView('Variance');
    await pressButton(/Uncounted items/);
    await typeText('Find department', 'prod');
    await pressButton('Select matches');
    await pressButton('Done');
    expect(getButton(/Uncounted items/)).toHaveTextContent(/1 department/);
    expect(getButton(/Bananas/)).toHaveTextContent(/Not counted, book 50/);
  });

  it('closes the department picker on the hardware Back button', async () => {
    await openView('Variance');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton(/Uncounted items/);
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(() => expect(handleBackPress()).toBe(true));
    expect(screen.getByRole('radio', { name: 'Variance' })).toBeChecked();
  });

  it('adds uncounted items by a switch when the master has no departments', async () => {
    await openView('Variance', {
      items: ON_HAND_ITEMS.map(item => ({ ...item, department: undefined })),
    });
    await setSwitch('Include uncounted items', true);
    expect(getButton(/Bananas/)).toBeOnTheScreen();
  });

  it('opens the sections where an item was counted', async () => {
    await openView('Variance');
    await pressButton(/Rolled Oats/);
    expect(within(getButton(/A1\/S1/)).getByText('4')).toBeOnTheScreen();
    expect(within(getButton(/A1\/S2/)).getByText('2')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it.each(['Departments', 'Variance'])(
    'shows the trial notice for a cut %s file',
    async viewName => {
      await openView(viewName, {
        entries: createEntries(26, { code: '4011' }),
      });
      await pressButton('Export CSV');
      expect(
        screen.getByText('Trial: exports include the first 25 entries'),
      ).toBeOnTheScreen();
    },
  );

  it('shows a write failure', async () => {
    const shareFile = jest.fn().mockRejectedValue(new Error('ENOSPC'));
    await openView('Variance', { services: { fileExporter: { shareFile } } });
    await pressButton('Export CSV');
    expect(screen.getByText('Could not write file')).toBeOnTheScreen();
  });
});
