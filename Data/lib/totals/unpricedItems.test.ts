import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { listUnpricedItems } from './unpricedItems';

const OATS = createItem({ code: 'OATS' });
const RICE = createItem({ code: 'RICE' });
const SALT = createItem({
  code: 'SALT',
  alternateCodes: ['NACL'],
  unitPrice: undefined,
});

/** Each line is a code, optionally followed by a space and its section. */
function listRows(lines, addedItems = []) {
  const entries = lines.map(line => {
    const [code, section = 'S1'] = line.split(' ');
    return createEntry({ code, section });
  });
  return listUnpricedItems(
    [entries],
    createTestCatalog([OATS, RICE, SALT], { addedItems }),
  );
}

it('names the nearest known items before and after', () => {
  const neighbours = { previousItem: OATS, nextItem: RICE };
  expect(
    listRows(['RICE', 'OATS', '998', 'D5@2.49', '999', 'RICE', 'OATS']),
  ).toMatchObject([neighbours, neighbours]);
});

it('takes no neighbour from another section', () => {
  expect(listRows(['OATS S1', '999 S2', 'RICE S3'])).toMatchObject([
    { previousItem: null, nextItem: null },
  ]);
});

it.each([
  ['the forms of an unknown code', '999', '0999'],
  ['the codes of a master item with no price', 'SALT', 'NACL'],
])('sums %s in one row', (_title, firstCode, secondCode) => {
  const rows = listRows([firstCode, `${secondCode} S2`]);
  expect(rows).toMatchObject([
    { firstEntry: { code: firstCode }, quantity: 2 },
  ]);
  expect(rows[0].locationKeys.size).toBe(2);
});

it('lists an added item until it has a price', () => {
  const addedItems = [
    { code: '998', description: 'Gum' },
    { code: '999', description: 'Mints', unitPrice: 0 },
  ];
  expect(listRows(['998', '999'], addedItems)).toMatchObject([
    { firstEntry: { code: '998' } },
  ]);
});
