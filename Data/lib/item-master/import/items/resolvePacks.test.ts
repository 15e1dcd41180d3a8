import { importCsv } from '../test/importCsv';

const HEADER = 'SKU,Barcode,Name,Price,Base item,Pack size';
const CAN = 'CAN,012345678905,Can,1,,';

function importPacks(lines) {
  return importCsv(lines).items.map(item => item.pack);
}

describe('a pack', () => {
  it.each(['CAN', '012345678905', '12345678905'])(
    'finds a later base item by %j',
    baseCode => {
      expect(
        importPacks([HEADER, `SIX,,Six-pack,5,${baseCode},6`, CAN]),
      ).toEqual([{ baseCode: '012345678905', size: 6 }, undefined]);
    },
  );

  it('of packs counts as single items', () => {
    expect(
      importPacks([
        HEADER,
        CAN,
        'SIX,,Six-pack,5,CAN,6',
        'TRAY,,Tray,18,SIX,4',
      ])[2],
    ).toEqual({ baseCode: '012345678905', size: 24 });
  });

  it('has a base item that names itself', () => {
    expect(
      importPacks([HEADER, 'CAN,,Can,1,CAN,1', 'SIX,,Six-pack,5,CAN,6']),
    ).toEqual([undefined, { baseCode: 'CAN', size: 6 }]);
  });

  it.each([
    ['an unknown base item', ['SIX,,Six-pack,5,JAR,6'], 'JAR is not loaded'],
    [
      'a shared base code',
      ['TIN,012345678905,Tin,2,,', 'SIX,,Six-pack,5,012345678905,6'],
      'not unique',
    ],
    ['no size', ['SIX,,Six-pack,5,CAN,'], 'pack size'],
    ['a cycle', ['A,,Box,5,B,2', 'B,,Crate,5,A,2'], 'loop of packs'],
  ])(
    'with %s is a plain item, and is listed',
    (_name, rows, expectedReason) => {
      const { items, ignoredValues } = importCsv([HEADER, CAN, ...rows]);
      expect(items.filter(item => item.pack)).toEqual([]);
      expect(ignoredValues.at(-1).reason).toContain(expectedReason);
    },
  );

  it('asks between two columns of sizes', () => {
    expect(
      importCsv([`${HEADER},Case qty`, `${CAN},`, 'SIX,,Six-pack,5,CAN,6,24'])
        .missingChoice,
    ).toBe('packSize');
  });

  it('needs a base item column', () => {
    expect(
      importCsv('SKU,Name,Price,Pack size\nA1,Can,1,24').choices.columns
        .packSize,
    ).toBeNull();
  });
});

describe("a base item column that can name a variant's parent", () => {
  function importVariants(parentPrice, options) {
    return importCsv(
      [
        'SKU,Name,Price,Base SKU,Case qty',
        `TEE,Shirt,${parentPrice},,`,
        'TEE-M,Shirt M,9.99,TEE,12',
        'TEE-XL,Shirt XL,11.99,TEE,12',
      ],
      options,
    );
  }

  it.each(['9.99', '0.00'])(
    'is questioned when the base item costs %s',
    parentPrice => {
      const { missingChoice, blockingReason, choices } =
        importVariants(parentPrice);
      expect([missingChoice, choices.columns.baseItem]).toEqual([
        'baseItem',
        undefined,
      ]);
      expect(blockingReason).toContain('TEE-M would count as 12 of TEE');
    },
  );

  it.each([
    [null, undefined],
    [3, { baseCode: 'TEE', size: 12 }],
  ])('with the answer %j gives the pack %j', (baseItem, expectedPack) => {
    expect(
      importVariants('9.99', { columns: { baseItem } }).items[1].pack,
    ).toEqual(expectedPack);
  });

  it('is not questioned when the prices are those of packs', () => {
    expect(importVariants('0.99').items[1].pack.size).toBe(12);
  });
});

describe('a Loyverse composite item', () => {
  const LINES = [
    'SKU,Name,SKU of included item,Quantity of included item,Price',
    '1,Can,,,1',
    '2,Straw,,,0.10',
    '3,Set,1,6.000,5',
  ];

  it('with one component is a pack', () => {
    expect(importPacks(LINES)[2]).toEqual({ baseCode: '1', size: 6 });
  });

  it('is a pack at any price', () => {
    expect(importPacks([...LINES, '4,Offer,1,6.000,1'])[3].size).toBe(6);
  });

  it('with several components is a plain item', () => {
    const { items, rejectedCount } = importCsv([...LINES, ',,2,6.000,']);
    expect([items[2].pack, rejectedCount]).toEqual([undefined, 0]);
  });
});

describe("a pack's stock", () => {
  function importStock(canQuantity, cartonQuantity, options, otherLines = []) {
    return importCsv(
      [
        'SKU,Name,Price,On hand,Base item,Pack size',
        `CAN,Can,1.10,${canQuantity},,`,
        `CARTON,Carton,9.50,${cartonQuantity},CAN,10`,
        ...otherLines,
      ],
      options,
    );
  }

  it("is questioned when it may repeat the base item's", () => {
    expect(importStock(12, 1)).toMatchObject({
      items: [],
      missingChoice: 'addsPackStock',
    });
  });

  it('is kept when addsPackStock is true', () => {
    const { items } = importStock(12, 1, { addsPackStock: true });
    expect(items.map(item => item.onHandQuantity)).toEqual([12, 1]);
  });

  it.each([
    [420, 42],
    [427, 42],
    [427, 42.7],
  ])(
    'is omitted for %d cans and %d cartons of 10 when addsPackStock is false',
    (canQuantity, cartonQuantity) => {
      const { items, report } = importStock(canQuantity, cartonQuantity, {
        addsPackStock: false,
      });
      expect(items.map(item => item.onHandQuantity)).toEqual([
        canQuantity,
        undefined,
      ]);
      expect(report.ignored.issues).toMatchObject([{ line: 3 }]);
    },
  );

  it.each([
    [20, 40],
    ['', 42],
  ])(
    'is kept for %j cans and %d cartons of 10',
    (canQuantity, cartonQuantity) => {
      expect(
        importStock(canQuantity, cartonQuantity).items[1].onHandQuantity,
      ).toBe(cartonQuantity);
    },
  );

  it("is questioned even when another pack's stock differs", () => {
    expect(
      importStock(420, 42, {}, ['TRAY,Tray,22.50,7,CAN,24']).missingChoice,
    ).toBe('addsPackStock');
  });
});
