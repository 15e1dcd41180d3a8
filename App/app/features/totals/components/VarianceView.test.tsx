import { screen, within } from '@testing-library/react-native';

import { createEntry, createItem } from '@shelftally/data/test/factories';

import { SEARCH_DEBOUNCE_MS } from '@app/features/item-master/hooks/useItemSearch';

import { createPickedFile } from '../../../../test/fakes/createPickedFile';
import { restartApp } from '../../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressRadio,
  setSwitch,
  typeText,
} from '../../../../test/screenHelpers';
import { ON_HAND_ITEMS, openView } from '../test/openTotals';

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

  it('keeps the chosen departments after a restart', async () => {
    const { services } = await openView('Variance');
    await pressButton(/Uncounted items/);
    await pressButton('Select all');
    await restartApp(services);
    await openTab('Totals');
    await pressRadio('Variance');
    expect(getButton(/Uncounted items/)).toHaveTextContent(/2 departments/);
  });

  it('shows only the rows that match a search', async () => {
    await openView('Variance', {
      entries: [createEntry(), createEntry({ code: '4011' })],
    });
    await typeText('Search', 'banan');
    await advanceTime(SEARCH_DEBOUNCE_MS);
    expect(getButton(/book/)).toHaveTextContent(/Bananas/);
  });

  it("shows the base item's row for a search that matches its pack", async () => {
    await openView('Variance', {
      items: [
        ...ON_HAND_ITEMS,
        createItem({ code: 'CARTON', pack: { baseCode: '4011', size: 10 } }),
      ],
      entries: [createEntry(), createEntry({ code: 'CARTON', quantity: 3 })],
    });
    await typeText('Search', 'carton');
    await advanceTime(SEARCH_DEBOUNCE_MS);
    expect(getButton(/book/)).toHaveTextContent(/Bananas.*Counted 30, book 50/);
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
