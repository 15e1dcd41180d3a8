import { importCsv } from '../test/importCsv';

describe('a repeated code with stock', () => {
  const LOTS = [
    'Code,Name,Price,On hand',
    '1,Gauze,2,0.1',
    '1,Gauze,2,0.2',
    '1,Gauze,2,40',
  ];

  it('asks whether to add the stock', () => {
    expect(importCsv(LOTS)).toMatchObject({
      items: [],
      missingChoice: 'addsRepeatedStock',
      blockingReason: expect.stringContaining(
        'Code 1 is listed more than once, with 0.1 and 0.2 on hand',
      ),
    });
  });

  it.each([
    [true, 40.3],
    [false, 40],
  ])(
    'and addsRepeatedStock %s has %d on hand',
    (addsRepeatedStock, expectedQuantity) => {
      expect(importCsv(LOTS, { addsRepeatedStock }).items).toMatchObject([
        { onHandQuantity: expectedQuantity },
      ]);
    },
  );

  it('asks nothing when both answers give the same stock', () => {
    expect(
      importCsv([LOTS[0], '1,Gauze,2,0', '1,Gauze,2,40']).items,
    ).toMatchObject([{ onHandQuantity: 40 }]);
  });
});

describe('a repeated barcode', () => {
  const HEADER = 'Barcode,SKU,Name,Price';

  it('with different SKUs is shared by their items', () => {
    const { items } = importCsv([
      HEADER,
      '96385074,S,Cap,8',
      '96385074,M,Cap,9',
      '96385074,L,Cap,10',
    ]);
    expect(items).toMatchObject(
      ['S', 'M', 'L'].map(code => ({ code, alternateCodes: ['96385074'] })),
    );
  });

  it('keeps the other barcodes of every row', () => {
    expect(
      importCsv([HEADER, '96385074|012345678905,S,Cap,8', '96385074,S,Cap,8'])
        .items,
    ).toMatchObject([{ alternateCodes: ['012345678905', 'S'] }]);
  });

  it('keeps its priced row when a blank row at zero follows', () => {
    expect(importCsv('96385074,Cap,8\n96385074,,0.00')).toMatchObject({
      items: [{ description: 'Cap', unitPrice: 80_000 }],
      duplicateCount: 1,
      ignoredValues: [],
    });
  });

  it("that is another item's SKU keeps both items", () => {
    expect(
      importCsv([HEADER, ',1001,Pen,2', '1001,1002,Ink,5']).prices,
    ).toEqual({ 1001: 200, 1002: 500 });
  });

  it.each(['S', ''])(
    'with the later SKU %j keeps its last row and the SKU',
    sku => {
      expect(
        importCsv([HEADER, '96385074,S,Cap,8', `96385074,${sku},Cap,9`]).items,
      ).toMatchObject([
        { code: '96385074', alternateCodes: ['S'], unitPrice: 90_000 },
      ]);
    },
  );
});

describe('a repeated SKU', () => {
  const LINES = ['Barcode,SKU,Name,Price,Stock', '96385074,T1,Tea,2,40'];
  const SECOND_BARCODE_LINE = '012345678905,T1,Tea,2,40';

  it('in a row that differs only in its barcode asks about the stock', () => {
    expect(importCsv([...LINES, SECOND_BARCODE_LINE]).blockingReason).toContain(
      'Code T1 is listed more than once, with 40 and 40',
    );
  });

  it('in such a row is one item with both barcodes', () => {
    expect(
      importCsv([...LINES, SECOND_BARCODE_LINE], { addsRepeatedStock: false })
        .items,
    ).toMatchObject([
      {
        code: '96385074',
        alternateCodes: ['012345678905', 'T1'],
        onHandQuantity: 40,
      },
    ]);
  });

  it.each(['Mint tea,2,40', 'Tea,3,40', 'Tea,2,7'])(
    'with the other values %j is a second item',
    values => {
      expect(
        importCsv([...LINES, `012345678905,T1,${values}`]).loadedCount,
      ).toBe(2);
    },
  );
});
