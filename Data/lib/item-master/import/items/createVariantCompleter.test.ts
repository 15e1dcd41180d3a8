import { importCsv } from '../test/importCsv';

const HEADER = 'Handle,Title,Category,SKU,Price';

function importLastItem(lines) {
  return importCsv(lines).items.at(-1);
}

describe('a variant row', () => {
  it("takes its product's description and department", () => {
    expect(
      importLastItem([HEADER, 'cap,Cap,Hats,A1,8', 'cap,,,A2,8', 'cap,,,A3,9']),
    ).toEqual({
      code: 'A3',
      description: 'Cap',
      department: 'Hats',
      unitPrice: 90_000,
    });
  });

  it('takes the description of a rejected product row', () => {
    expect(
      importLastItem([HEADER, 'cap,Cap,Hats,,8', 'cap,,,A2,9']).description,
    ).toBe('Cap');
  });

  it('is skipped when it holds only an image', () => {
    expect(
      importCsv([
        `${HEADER},Image`,
        'cap,Cap,Hats,A1,8,1.png',
        'cap,,,,,2.png',
      ]),
    ).toMatchObject({ rejectedCount: 0, skippedRows: [{ line: 3 }] });
  });

  it('keeps its own description', () => {
    expect(
      importLastItem([HEADER, 'cap,Cap,Hats,A1,8', 'cap,Red cap,,A2,9'])
        .description,
    ).toBe('Red cap');
  });

  it("does not take its product's price", () => {
    expect(
      importCsv([HEADER, 'cap,Cap,Hats,A1,8', 'cap,,,A2,']).prices,
    ).toEqual({ A1: 800 });
  });
});

describe('a row with no description', () => {
  it.each([
    ['another handle', [HEADER, 'cap,Cap,Hats,A1,8', 'bag,,,A2,9']],
    ['an empty handle', [HEADER, ',Cap,Hats,A1,8', ',,,A2,9']],
    [
      'no handle column',
      ['Status,Title,SKU,Price', 'Active,Cap,A1,8', 'Active,,A2,9'],
    ],
  ])('is not a variant with %s', (_title, lines) => {
    expect(importLastItem(lines).description).toBe('');
  });
});

describe('option values', () => {
  const listDescriptions = lines =>
    importCsv(lines).items.map(item => item.description);

  it.each(['Option1 Value,Option2 Value', 'Option 1 value,Option 2 value'])(
    'in %s follow the description',
    names => {
      expect(
        listDescriptions([
          `Handle,Title,${names},SKU,Price`,
          'jeans,Jeans,32,32,A1,40',
          'jeans,,34,,A2,40',
          'bag,Bag,Default Title,,A3,5',
        ]),
      ).toEqual(['Jeans (32, 32)', 'Jeans (34)', 'Bag']);
    },
  );

  it("are Square's variation name, unless it is Regular", () => {
    expect(
      listDescriptions([
        'Item Name,Variation Name,Option Value 1,SKU,Price',
        'Pie,Slice,Slice,A1,4',
        'Bun,Regular,,A2,2',
      ]),
    ).toEqual(['Pie (Slice)', 'Bun']);
  });
});

describe('a WooCommerce variation', () => {
  it.each(['cap', 'id:7'])('takes the department of its parent %j', parent => {
    const { items } = importCsv([
      'ID,SKU,Name,Regular price,Categories,Parent',
      `8,cap-red,Cap - Red,9,,${parent}`,
      '7,cap,Cap,,Hats,',
    ]);
    expect(items).toMatchObject([{ code: 'cap-red', department: 'Hats' }]);
  });
});
