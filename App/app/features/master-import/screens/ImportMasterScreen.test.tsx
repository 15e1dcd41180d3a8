import { screen } from '@testing-library/react-native';

import { createItem } from '@shelftally/data/test/factories';

import { createPickedFile } from '../../../../test/fakes/createPickedFile';
import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressRadio,
  setSwitch,
} from '../../../../test/screenHelpers';
import { listItems } from '../../../../test/storeHelpers';

const OLD_ITEMS = [createItem()];
const CSV = 'code,description,price,extra\n1001,Tea,1.50,9.99\n';

async function openImport(file) {
  const app = await renderApp({ items: OLD_ITEMS });
  app.services.filePicker.pickFile.mockResolvedValue(file);
  await openTab('Import/Export');
  await pressButton('Import item master');
  return app;
}

async function chooseEncoding(label) {
  await pressButton(/^Encoding/);
  await pressRadio(label);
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
  expect(
    screen.queryByRole('button', { name: 'Import' }),
  ).not.toBeOnTheScreen();
});

it('previews the first 5 rows', async () => {
  const rows = [1, 2, 3, 4, 5, 6].map(id => `100${id},Tea ${id},1.50\n`);
  await openImport(createPickedFile(rows.join('')));
  expect(screen.getAllByText(/^Tea [1-5]$/)).toHaveLength(5);
  expect(screen.queryByText('Tea 6')).not.toBeOnTheScreen();
});

it('keeps the old master on Cancel', async () => {
  const { store } = await openImport(createPickedFile(CSV));
  await pressButton('Cancel');
  expect(listItems(store)).toEqual(OLD_ITEMS);
});

it('reports the loaded, rejected and duplicate counts', async () => {
  await openImport(
    createPickedFile(`${CSV}1002,Jam,free,1\n1001,Tea,1.60,1\n`),
  );
  await pressButton('Import');
  for (const label of ['Loaded: 1', 'Rejected: 1', 'Duplicates: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('lists the line of a rejected row', async () => {
  await openImport(createPickedFile(`${CSV}1002,Jam,free,1\n`));
  await pressButton('Import');
  expect(screen.getByText('Line 3')).toBeOnTheScreen();
});

it('reads the price from a chosen column', async () => {
  await openImport(createPickedFile(CSV));
  await pressButton(/^Price/);
  await pressRadio('extra');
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
  expect(
    screen.getByRole('radio', { name: 'Cyrillic (Windows-1251)' }),
  ).toHaveTextContent(/1001,Cafй,1.50/);
  await pressRadio('Western (Windows-1252)');
  expect(screen.getByText('Café')).toBeVisible();
});

it('offers the decimal separators for an ambiguous file', async () => {
  await openImport(createPickedFile('1001;Tea;1,250\n'));
  await pressRadio('Comma (1.234,50)');
  expect(screen.getByText('1.25')).toBeVisible();
});

it('offers the columns for a file with no known price column', async () => {
  await openImport(createPickedFile('UPC,Name,Tag\n1001,Tea,1.5\n'));
  await pressRadio('Tag');
  expect(screen.getByText('1.50')).toBeVisible();
});

it('disables Import for a file with no loadable row', async () => {
  await openImport(createPickedFile('code,description,price\n1,Jam,free\n'));
  expect(getButton('Import')).toBeDisabled();
});

it('disables Import until a changed choice is parsed', async () => {
  const file = createPickedFile('1001,Café,1.50\n', 'latin1');
  await openImport(file);
  await pressRadio('Western (Windows-1252)');
  file.readBytes.mockReturnValueOnce(new Promise(() => {}));
  await chooseEncoding('Cyrillic (Windows-1251)');
  expect(getButton('Import')).toBeDisabled();
});

it('discards a parse that a later choice superseded', async () => {
  const file = createPickedFile('1001,Café,1.50\n', 'latin1');
  const { store } = await openImport(file);
  await pressRadio('Western (Mac Roman)');
  const bytes = await file.readBytes();
  file.readBytes.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 10_000, bytes)),
  );
  await chooseEncoding('Cyrillic (Windows-1251)');
  await chooseEncoding('Western (Windows-1252)');
  await advanceTime(10_000);
  await pressButton('Import');
  expect(listItems(store)).toMatchObject([{ description: 'Café' }]);
});

it('shows n/a for a file loaded with "No price"', async () => {
  await openImport(createPickedFile('UPC,Name,Stock\n1001,Tea,7\n'));
  await pressRadio('No price');
  expect(screen.getByText('n/a')).toBeVisible();
});

it('converts whole prices with "These are cents"', async () => {
  await openImport(createPickedFile('1001,Tea,150\n'));
  await setSwitch('These are cents', true);
  expect(screen.getByText('1.50')).toBeVisible();
});

it('names the columns that it remembered', async () => {
  await openImport(createPickedFile('UPC,Name,Tag\n1001,Tea,1.5\n'));
  await pressRadio('Tag');
  await pressButton('Import');
  await pressButton('Done');
  await pressButton('Import item master');
  expect(screen.getByText('Price: Tag')).toBeVisible();
  expect(getButton('Import')).toBeEnabled();
});

it('resets the choices for another file', async () => {
  await openImport(createPickedFile(CSV));
  await pressButton(/^Price/);
  await pressRadio('extra');
  await pressButton('Choose another file');
  expect(screen.getByText('1.50')).toBeVisible();
});

it('says that nothing was changed after a failed save', async () => {
  const { services } = await openImport(createPickedFile(CSV));
  services.keyValueStore.faults.write = true;
  await pressButton('Import');
  expect(screen.getByText(/nothing was changed/)).toBeVisible();
});
