import { fireEvent, screen } from '@testing-library/react-native';

import { createItem } from '@shelftally/data/test/factories';

import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  sendLines,
  setSwitch,
  submitText,
  typeText,
} from '../../../../test/renderApp';
import { SEARCH_DEBOUNCE_MS } from '../hooks/useItemSearch';
import { createPickedFile } from '../test/createPickedFile';

const ITEMS = [
  createItem({ department: 'Cereal' }),
  createItem({ code: '4011', description: 'Bananas', priceCents: 59 }),
  createItem({ code: '94011', description: 'Plantains', priceCents: 79 }),
];

describe('the list', () => {
  async function openItemMaster(items = ITEMS) {
    await renderApp({ items });
    await openTab('Item Master');
  }

  it('says when no master is loaded', async () => {
    await openItemMaster([]);
    expect(screen.getByText('No item master loaded.')).toBeVisible();
  });

  it('shows the items with their count, import date and file name', async () => {
    await openItemMaster();
    for (const text of [
      'Rolled Oats',
      '012345678905',
      '2.50',
      'Cereal',
      '3 items',
      'Imported 15 Jan 2027, 09:30',
      'items.csv',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('searches only after a burst of keys has ended', async () => {
    await openItemMaster();
    for (const text of ['b', 'ba', 'ban']) {
      await typeText('Search', text);
      await advanceTime(SEARCH_DEBOUNCE_MS - 1);
    }
    expect(screen.getByText('3 items')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('1 of 3 items')).toBeOnTheScreen();
  });

  it('shows only the item of the latest scan', async () => {
    await openItemMaster();
    await sendLines('0012345678905', '4011', '');
    expect(screen.getByText('Bananas')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 items')).toBeOnTheScreen();
  });

  it('replaces typed text with a barcode scanned into the search field', async () => {
    await openItemMaster();
    await typeText('Search', 'ban');
    await advanceTime(SEARCH_DEBOUNCE_MS);
    await submitText('Search', 'ban012345678905');
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('012345678905');
    expect(screen.getByText('Rolled Oats')).toBeOnTheScreen();
  });

  it('finds by a typed UPC-E the item that its expanded scan counts', async () => {
    const items = [
      createItem({ code: '042100005264', description: 'Soap' }),
      createItem({ code: '0042100005264', description: 'Discontinued' }),
    ];
    await renderApp({ items, settings: { expandUpcE: true } });
    await openTab('Item Master');
    await typeText('Search', '04252614');
    await advanceTime(SEARCH_DEBOUNCE_MS);
    expect(screen.getByText('Soap')).toBeOnTheScreen();
  });

  it('says when a scan matches no item', async () => {
    await openItemMaster();
    await sendLines('999');
    expect(screen.getByText('No item matches "999".')).toBeOnTheScreen();
  });
});

describe('the import', () => {
  const CSV = 'code,description,price,extra\n1001,Tea,1.50,9.99\n';

  async function openImport(file) {
    const app = await renderApp({ items: ITEMS });
    app.services.filePicker.pickFile.mockResolvedValue(file);
    await openTab('Import/Export');
    await pressButton('Import item master');
    return app;
  }

  async function chooseOption(name) {
    await fireEvent.press(screen.getByRole('radio', { name }));
    await advanceTime(0);
  }

  function listItems(store) {
    return store.getState().itemMaster.pages.flat();
  }

  it('loads a clean file with Import and Done', async () => {
    await openImport(createPickedFile(CSV));
    await pressButton('Import');
    await pressButton('Done');
    await openTab('Item Master');
    expect(screen.getByText('Tea')).toBeOnTheScreen();
  });

  it('opens no modal when the picker is cancelled', async () => {
    await openImport(null);
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('previews the first 5 rows', async () => {
    const rows = [1, 2, 3, 4, 5, 6].map(id => `100${id},Tea ${id},1.50\n`);
    await openImport(createPickedFile(rows.join('')));
    expect(screen.getAllByText(/^Tea [1-5]$/)).toHaveLength(5);
    expect(screen.queryByText('Tea 6')).toBeNull();
  });

  it('keeps the old master on Cancel', async () => {
    const { store } = await openImport(createPickedFile(CSV));
    await pressButton('Cancel');
    expect(listItems(store)).toEqual(ITEMS);
  });

  it('reports the counts and the rejected lines', async () => {
    await openImport(
      createPickedFile(`${CSV}1002,Jam,free,1\n1001,Tea,1.60,1\n`),
    );
    await pressButton('Import');
    for (const label of ['Loaded: 1', 'Rejected: 1', 'Duplicates: 1']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
  });

  it('reads the price from a chosen column', async () => {
    await openImport(createPickedFile(CSV));
    await pressButton(/^Price/);
    await chooseOption('extra');
    expect(screen.getByText('9.99')).toBeVisible();
  });

  it('stores the check-digit choice', async () => {
    const { store } = await openImport(createPickedFile(CSV));
    await setSwitch('Codes have no check digit', true);
    await pressButton('Import');
    expect(store.getState().itemMaster.metadata.omitsCheckDigits).toBe(true);
  });

  it('offers the encodings for a file that is not UTF-8', async () => {
    await openImport(createPickedFile('1001,Café,1.50\n', 'latin1'));
    await chooseOption('Western (Windows-1252)');
    expect(screen.getByText('Café')).toBeVisible();
  });

  it('offers the decimal separators for an ambiguous file', async () => {
    await openImport(createPickedFile('1001;Tea;1,250\n'));
    await chooseOption('Comma (1.234,50)');
    expect(screen.getByText('1.25')).toBeVisible();
  });

  it('offers the columns for a file with no known price column', async () => {
    await openImport(createPickedFile('UPC,Name,Tag\n1001,Tea,1.5\n'));
    await chooseOption('Tag');
    expect(screen.getByText('1.50')).toBeVisible();
  });

  it('disables Import for a file with no loadable row', async () => {
    await openImport(createPickedFile('code,description,price\n1,Jam,free\n'));
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('disables Import until a changed choice is parsed', async () => {
    const file = createPickedFile(CSV);
    await openImport(file);
    file.readBytes.mockReturnValueOnce(new Promise(() => {}));
    await setSwitch('Codes have no check digit', true);
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('discards a parse that a later choice superseded', async () => {
    const file = createPickedFile(CSV);
    const { store } = await openImport(file);
    const bytes = await file.readBytes();
    file.readBytes.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 1000, bytes)),
    );
    await setSwitch('Codes have no check digit', true);
    await setSwitch('Codes have no check digit', false);
    await advanceTime(1000);
    await pressButton('Import');
    expect(store.getState().itemMaster.metadata).toMatchObject({
      fileName: 'store.csv',
      omitsCheckDigits: false,
    });
  });

  it('resets the choices for another file', async () => {
    await openImport(createPickedFile(CSV));
    await pressButton(/^Price/);
    await chooseOption('extra');
    await pressButton('Choose another file');
    expect(screen.getByText('1.50')).toBeVisible();
  });

  it('says that nothing was changed after a failed save', async () => {
    const { services } = await openImport(createPickedFile(CSV));
    services.keyValueStore.faults.write = true;
    await pressButton('Import');
    expect(screen.getByText(/nothing was changed/)).toBeVisible();
  });
});
