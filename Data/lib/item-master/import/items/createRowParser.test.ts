import { createLines, importCsv } from '../test/importCsv';

describe('optional columns', () => {
  const HEADER = 'Code,Name,Price,Department,Cost,On hand';
  const MILK = { code: '1', description: 'Milk', unitPrice: 24_900 };

  it('load the department, cost and on-hand quantity', () => {
    expect(importCsv([HEADER, '1,Milk,2.49,Dairy,1.80,-2.125']).items).toEqual([
      {
        ...MILK,
        department: 'Dairy',
        unitCost: 18_000,
        onHandQuantity: -2.125,
      },
    ]);
  });

  it('load the unit', () => {
    expect(importCsv('Code,Name,Price,Unit\n1,Ham,9.90,kg').items[0].unit).toBe(
      'kg',
    );
  });

  it('give departments that differ in letter case one name', () => {
    const { items } = importCsv([
      HEADER,
      '1,Milk,2,Dairy,,',
      '2,Brie,3,DAIRY ,,',
    ]);
    expect(items.map(item => item.department)).toEqual(['Dairy', 'Dairy']);
  });

  it.each([
    ['a no-break space', 'Soft\u00a0drinks'],
    ['a second space', 'Soft  drinks'],
  ])('give departments that differ in %s one name', (_name, department) => {
    const { items } = importCsv([
      HEADER,
      '1,Cola,2,Soft drinks,,',
      `2,Tonic,3,${department},,`,
    ]);
    expect(items[1].department).toBe('Soft drinks');
  });

  it("ask which of two stores' stock is on hand", () => {
    expect(
      importCsv('SKU,Name,Price,In stock [A],In stock [B]\n1,Milk,2,5,7')
        .missingChoice,
    ).toBe('onHand');
  });

  it.each([
    'Low stock',
    'Minimum stock',
    'Opening stock',
    'cost_qty',
    'Stock ID',
    'Stock bin',
    'Valor stock',
    'Days of stock',
    'Inventory minimum',
    'manage_stock',
    'is_in_stock',
    'On hand retail',
    'Cost value',
    'Margin on cost %',
  ])('do not include %j', name => {
    expect(
      importCsv([`Code,Name,Price,${name}`, '1,Milk,2.49,5']).items,
    ).toEqual([MILK]);
  });

  it('ask before taking a "Qty" that is always 1 as on hand', () => {
    expect(
      importCsv([
        'UPC,Name,Price,Qty',
        ...createLines(20, index => `A${index},Gin,9.50,1`),
      ]).missingChoice,
    ).toBe('onHand');
  });

  it.each([
    'Current Quantity Value Mart',
    'In stock [Retail Park]',
    'Qtd.Estoque',
  ])('include %j as the stock', name => {
    expect(
      importCsv([`Code,Name,Price,${name}`, '1,Milk,2.49,5']).items,
    ).toEqual([{ ...MILK, onHandQuantity: 5 }]);
  });

  it('ask between a stock column that can be a flag and a quantity', () => {
    expect(
      importCsv('SKU,Name,Price,In stock,Quantity\n1,Milk,2,1,40')
        .missingChoice,
    ).toBe('onHand');
  });

  it('add no property for an empty cell', () => {
    expect(
      importCsv([HEADER, '1,Milk,2.49,,,', '2,Tea,3,Drinks,1,1']).items[0],
    ).toStrictEqual(MILK);
  });

  it('are left out when overridden with null', () => {
    const columns = { department: null, cost: null, onHand: null };
    expect(
      importCsv([HEADER, '1,Milk,2.49,Dairy,1.80,3'], { columns }).items,
    ).toEqual([MILK]);
  });

  it('report an unreadable value and keep the item', () => {
    expect(
      importCsv([HEADER, '1,Milk,2.49,,"1,80",', '2,Tea,3,,1.00,1']),
    ).toMatchObject({
      loadedCount: 2,
      ignoredValues: [
        { line: 2, reason: expect.stringContaining('cost "1,80"') },
      ],
    });
  });
});
