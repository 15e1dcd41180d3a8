import { screen, within } from '@testing-library/react-native';

import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  sendLines,
  typeText,
} from '../../../../test/screenHelpers';
import { failSliceWrites } from '../../../../test/storeHelpers';
import { openTotals, openView } from '../test/openTotals';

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

  it('labels each tile in the plural form of its figure', async () => {
    await openTotals();
    for (const label of ['Area: 1', 'Sections: 3', 'Entries: 4']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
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

describe('departments view', () => {
  it('shows the value at retail and at cost', async () => {
    await openView('Departments');
    const row = within(screen.getByText('Grocery').parent);
    expect(row.getByLabelText('At retail 15.00')).toBeOnTheScreen();
    expect(row.getByLabelText('At cost 9.60')).toBeOnTheScreen();
  });

  it('shows the exact cost of items that cost fractions of a cent', async () => {
    await openView('Departments', {
      items: [
        createItem({ code: 'BOLT', department: 'Bolts', unitCost: 1454 }),
        createItem({ code: 'WASHER', department: 'Washers', unitCost: 40 }),
      ],
      entries: [
        createEntry({ code: 'BOLT', quantity: 2400 }),
        createEntry({ code: 'WASHER', quantity: 5000 }),
      ],
    });
    expect(screen.getByLabelText('At cost 348.96')).toBeOnTheScreen();
    expect(screen.getByLabelText('At cost 20.00')).toBeOnTheScreen();
  });

  it('values price lines at retail and at cost with no master', async () => {
    await openView('Departments', {
      items: [],
      entries: [createEntry({ code: 'D5@2.49', quantity: 24 })],
      settings: {
        departments: [{ number: 5, name: 'Candy', marginBasisPoints: 2500 }],
      },
    });
    const row = within(screen.getByText('Candy').parent);
    expect(row.getByLabelText('At retail 59.76')).toBeOnTheScreen();
    expect(row.getByLabelText('At cost 44.82')).toBeOnTheScreen();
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

describe('items with no price', () => {
  const entries = ['012345678905', '999', '4011', '0999'].map(code =>
    createEntry({ code }),
  );
  const items = [
    createItem(),
    createItem({ code: '4011', description: 'Bananas' }),
  ];

  it('are not offered for a count with no master and no price', async () => {
    await openTotals({ entries, items: [] });
    expect(screen.queryByText('Items with no price')).not.toBeOnTheScreen();
    expect(screen.getByText('n/a means no price')).toBeOnTheScreen();
  });

  it('says where to find an item again', async () => {
    await openTotals({ entries, items });
    await pressButton(/Items with no price/);
    expect(getButton(/999/)).toHaveTextContent(
      /A1\/S1 Scanned after Rolled Oats Scanned before Bananas/,
    );
  });

  it('adds one typed price to every entry of the item', async () => {
    await openTotals({ entries, items });
    await pressButton(/Items with no price/);
    await pressButton(/999/);
    await typeText('Price', '10');
    await pressButton('Save');
    expect(
      screen.getByText('Every counted item has a price.'),
    ).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByLabelText('Grand total')).toHaveTextContent(/25.00/);
  });
});

it('shows "Not saved" while a write fails', async () => {
  const { services } = await renderApp();
  failSliceWrites(services.keyValueStore, 'inventory');
  await sendLines('012345678905');
  await openTab('Totals');
  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
});
