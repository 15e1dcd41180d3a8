import { createLines, importCsv } from './test/importCsv';

/** Returns the chosen names of a header whose columns are all filled. */
function getChosenNames(header) {
  const names = header.split(';');
  const rows = createLines(3, index => names.map(() => index + 1).join(';'));
  const { code, description, price, department, cost, onHand } = importCsv([
    header,
    ...rows,
  ]).choices.columns;
  return [code, description, price, department, cost, onHand]
    .map(index => names[index] ?? '')
    .join(';');
}

describe('column names', () => {
  it.each([
    [
      'Shopify',
      'Handle;Title;Body (HTML);Product Category;Option1 Name;Variant SKU;Variant Inventory Qty;Variant Compare At Price;Variant Price;Variant Barcode;SEO Title;Cost per item;Price / International',
      'Variant Barcode;Title;Variant Price;Product Category;Cost per item;Variant Inventory Qty',
    ],
    [
      'Lightspeed X-Series',
      'id;handle;composite_sku;sku;composite_name;name;description;product_category;supply_price;retail_price;account_code;supplier_code;track_inventory;inventory_Main',
      'sku;name;retail_price;product_category;supply_price;inventory_Main',
    ],
    [
      'Lightspeed R-Series',
      'System ID;UPC;Custom SKU;Manufact. SKU;Item;Qty.;MSRP;Price;Default Cost;Category',
      'UPC;Item;Price;Category;Default Cost;Qty.',
    ],
    [
      'Clover',
      'Clover ID;Alternate Name;Name;Price Type;Price Unit;Price;Cost;Product Code;SKU;Quantity;Categories',
      'Product Code;Name;Price;Categories;Cost;Quantity',
    ],
    [
      'Loyverse',
      'Handle;SKU;Name;Category;Cost;Barcode;Track stock;Available for sale [Costa Mesa];Price [Costa Mesa];Low stock [Costa Mesa];In stock [Costa Mesa]',
      'Barcode;Name;Price [Costa Mesa];Category;Cost;In stock [Costa Mesa]',
    ],
    [
      'Odoo',
      'Internal Reference;Name;Cost;Sales Price;Product Category;Quantity On Hand',
      'Internal Reference;Name;Sales Price;Product Category;Cost;Quantity On Hand',
    ],
    [
      'Odoo with technical names',
      'default_code;name;standard_price;list_price;qty_available',
      'default_code;name;list_price;;standard_price;qty_available',
    ],
    [
      'QuickBooks Online',
      'Product/Service Name;Sales Description;SKU;Sales Price / Rate;Purchase Description;Purchase Cost;Quantity On Hand;Inventory Asset Account',
      'SKU;Product/Service Name;Sales Price / Rate;;Purchase Cost;Quantity On Hand',
    ],
    [
      'QuickBooks Desktop',
      'Active Status;Type;Item;Description;Quantity On Hand;Cost;Price',
      'Item;Description;Price;;Cost;Quantity On Hand',
    ],
    [
      'a database dump',
      'CODE;NAME;PRICEBUY;PRICESELL',
      'CODE;NAME;PRICESELL;;PRICEBUY;',
    ],
    [
      'a spreadsheet',
      ' unit  PRICE ;Item #;DESC;Dept.',
      'Item #;DESC; unit  PRICE ;Dept.;;',
    ],
    [
      'a German system',
      'Art.-Nr.;EAN-Nummer;Bezeichnung;Preis EK;VK netto;VK brutto;Warengruppe;Bestand',
      'EAN-Nummer;Bezeichnung;VK brutto;Warengruppe;Preis EK;Bestand',
    ],
    [
      'a French system',
      "Référence;Code-barres;Désignation;Prix d'achat;Prix de vente HT;Prix de vente TTC;Rayon;Stock",
      "Code-barres;Désignation;Prix de vente TTC;Rayon;Prix d'achat;Stock",
    ],
    [
      'a Spanish system',
      'Código;Descripción;Precio Costo;Precio Mayoreo;Precio Venta;Departamento;Existencia',
      'Código;Descripción;Precio Venta;Departamento;Precio Costo;Existencia',
    ],
    [
      'a Portuguese system',
      'Código;Cód. de Barras;Nome do Produto;Preço de Custo;Preço Médio;Preço de Venda;Seção;Estoque Mínimo;Estoque Atual',
      'Cód. de Barras;Nome do Produto;Preço de Venda;Seção;Preço de Custo;Estoque Atual',
    ],
    [
      'a Japanese system',
      '商品名;JANコード;原価;売価',
      'JANコード;商品名;売価;;原価;',
    ],
    [
      'a Japanese system with prices before and after tax',
      '部門名;品番;商品名;商品単価(税抜);商品単価(税込);仕入単価;在庫数',
      '品番;商品名;商品単価(税込);部門名;仕入単価;在庫数',
    ],
    [
      'PrestaShop',
      'Product ID;Name *;Price tax excluded;Price tax included;Wholesale price;Reference #;Quantity',
      'Reference #;Name *;Price tax included;;;Quantity',
    ],
    [
      'a German wholesale system',
      'Artikelnummer;Steuersatz;Artikeltext1;EKPreis;VKPreis',
      'Artikelnummer;Artikeltext1;VKPreis;;EKPreis;',
    ],
  ])(
    'recognizes a header in the style of %s',
    (_system, header, expectedNames) => {
      expect(getChosenNames(header)).toBe(expectedNames);
    },
  );
});

describe('the price column', () => {
  it.each([
    'UPC,Name,Cost',
    'UPC,Name,Cost price',
    'UPC,Name,Wholesale price',
    'UPC,Name,Weight',
    'UPC,Name,price_cents',
    'Foo,Bar,Cost',
    'UPC,Name,Old price',
    'UPC,Name,Total retail value',
  ])('is not guessed in %s', header => {
    expect(importCsv([header, '1,Milk,249'])).toMatchObject({
      items: [],
      blockingReason: 'Which column holds the selling price?',
    });
  });

  it('is the regular price when a sale price precedes it', () => {
    expect(
      importCsv('SKU,Name,Sale price,Regular price\n1,Cap,16,18').prices,
    ).toEqual({ 1: 1800 });
  });

  it('is not a column of zeros when another has prices', () => {
    expect(
      importCsv('SKU,Name,Price,List price\n1,Cap,0.0,6.0').prices,
    ).toEqual({ 1: 600 });
  });

  it('is a column of zeros when there is no other', () => {
    expect(importCsv('SKU,Name,Price,Cost\n1,Cap,0.0,6.0').prices).toEqual({
      1: 0,
    });
  });

  it.each(['State Bottle Retail', 'CURRENT_DISPLAY_PRICE', 'posPrice'])(
    'is %j, the only name that contains a known one',
    name => {
      expect(
        importCsv([`UPC,Name,Bottle cost,${name}`, '1,Gin,9.00,13.50']).prices,
      ).toEqual({ 1: 1350 });
    },
  );

  it.each([
    'Bottle retail,Member price',
    'Price 1,Price 2',
    'Default price,Price [A]',
  ])('is asked between %s', names => {
    expect(
      importCsv([`UPC,Name,${names}`, '1,Gin,13.50,12.00']).missingChoice,
    ).toBe('price');
  });

  it('is not asked between stores whose prices agree', () => {
    expect(
      importCsv('UPC,Name,Price [A],Price [B]\n1,Gin,,13.50\n2,Rum,9,9').prices,
    ).toEqual({ 1: 1350, 2: 900 });
  });

  it('can be none', () => {
    const lines = [
      'UPC,Name,Cost',
      '1,Milk,1.80',
      'UPC,Name,Cost',
      'Total,,1.80',
    ];
    expect(importCsv(lines, { columns: { price: null } }).items).toStrictEqual([
      { code: '1', description: 'Milk', unitCost: 18_000 },
    ]);
  });

  it('can be overridden with the cost column', () => {
    const { items } = importCsv('UPC,Name,Cost\n1,Milk,2.49', {
      columns: { price: 2 },
    });
    expect(items).toEqual([
      { code: '1', description: 'Milk', unitPrice: 24_900 },
    ]);
  });
});

describe('the code column', () => {
  const HEADER = 'SKU,Barcode,Name,Price';

  it('is the SKU when the barcode column is empty', () => {
    expect(importCsv([HEADER, 'A1,,Milk,1']).choices.columns.code).toBe(0);
  });

  it.each(['', '0', 'N/A', 'SEM GTIN'])(
    'falls back to the SKU where the barcode is %j',
    barcode => {
      const { prices } = importCsv([
        HEADER,
        'A1,96385074,Milk,1',
        `A2,${barcode},Bread,2`,
      ]);
      expect(prices).toEqual({ 96385074: 100, A2: 200 });
    },
  );

  it('does not fall back to the barcode of a case', () => {
    const { prices } = importCsv([
      'SKU,Barcode,Case barcode,Name,Price',
      'A1,96385074,,Milk,1',
      'A2,,10012345678902,Cola,2',
    ]);
    expect(prices).toEqual({ 96385074: 100, A2: 200 });
  });

  it('keeps its fallback when it is chosen again', () => {
    const { prices } = importCsv(
      [HEADER, 'A1,96385074,Milk,1', 'A2,,Bread,2'],
      { columns: { code: 1 } },
    );
    expect(prices).toEqual({ 96385074: 100, A2: 200 });
  });

  it('is the barcode when only late rows have one', () => {
    const rows = createLines(5000, index => `A${index},,Loose goods,1`);
    expect(
      importCsv([HEADER, ...rows, 'B,96385074,Milk,2']).prices[96385074],
    ).toBe(200);
  });

  it('is not a first column of repeated values', () => {
    const { blockingReason } = importCsv(
      'Status,Name,Price\nActive,Milk,1\nActive,Tea,2',
    );
    expect(blockingReason).toBe(
      'Which column holds the barcode or item number?',
    );
  });
});

describe('columns without known names', () => {
  it('are the first three', () => {
    expect(importCsv('Kod,Nazwa,Cena\n1,Mleko,2.49')).toMatchObject({
      items: [{ code: '1', description: 'Mleko', unitPrice: 24_900 }],
      rejectedCount: 0,
    });
  });

  it('are listed with their first values, complete rows first', () => {
    expect(
      importCsv('1,,2.49\n2,Tea,3').fileColumns.map(column => column.sample),
    ).toEqual(['2 · 1', 'Tea', '3 · 2.49']);
  });

  it('give no price under a header of more than three names', () => {
    expect(
      importCsv('Kod;Nazwa;Stan;Cena\n17;Mleko;60;3,80').missingChoice,
    ).toBe('price');
  });

  it('keep the default order in a wide file without a header', () => {
    expect(importCsv('17;Milk;3,80;60;A').prices).toEqual({ 17: 380 });
  });

  it.each([
    ['barcodes', '96385074', '4006381333931'],
    ['article numbers', '204517', '204518'],
    ['padded numbers', '0017', '0018'],
    ['text', 'Dairy', 'Drinks'],
  ])('give no price when the third holds %s', (_name, first, second) => {
    expect(
      importCsv(`1;Milk;${first};3,80\n2;Tea;${second};2,10`).missingChoice,
    ).toBe('price');
  });

  it('give the code from a column of valid barcodes', () => {
    expect(
      importCsv('Lp;Nazwa;Kod;Price\n7;Mleko;96385074;3,80').prices,
    ).toEqual({ 96385074: 380 });
  });

  it('give no code from a database ID', () => {
    expect(importCsv('ID;Nazwa;Kod;Price\n17;Mleko;A;3').missingChoice).toBe(
      'code',
    );
  });

  it('give no code from row numbers', () => {
    expect(
      importCsv('Lp;Nazwa;Kod;Price\n1;Mleko;A;3\n2;Ser;B;4\n3;Sok;C;5')
        .missingChoice,
    ).toBe('code');
  });
});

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

  it("ask which of two stores' stock is on hand", () => {
    expect(
      importCsv('SKU,Name,Price,In stock [A],In stock [B]\n1,Milk,2,5,7')
        .missingChoice,
    ).toBe('onHand');
  });

  it.each(['Low stock', 'Minimum stock', 'Opening stock'])(
    'do not take %j as on hand',
    name => {
      expect(
        importCsv([`Code,Name,Price,${name}`, '1,Milk,2.49,5']).items,
      ).toEqual([MILK]);
    },
  );

  it('ask before taking a "Qty" that is always 1 as on hand', () => {
    expect(
      importCsv([
        'UPC,Name,Price,Qty',
        ...createLines(20, index => `A${index},Gin,9.50,1`),
      ]).missingChoice,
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
      importCsv([HEADER, '1,Milk,2.49,,"1,80",', '2,Tea,3,,1,1']),
    ).toMatchObject({
      loadedCount: 2,
      ignoredValues: [
        { line: 2, reason: expect.stringContaining('cost "1,80"') },
      ],
    });
  });
});
