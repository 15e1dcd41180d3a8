import { createLines, importCsv } from '../test/importCsv';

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
    'UPC,Name,Trade price',
    'UPC,Name,Dealer price',
    'UPC,Name,Landed price',
    'UPC,Name,Invoice price',
    'UPC,Name,Retail units',
    'UPC,Name,Price %',
    'UPC,Name,Price qty',
    'SKU,Name,Retail UPC',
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
