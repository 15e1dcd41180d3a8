import { createEntries, createEntry, createItem } from '../../test/factories';
import {
  createTestSource,
  exportReportHtml,
  exportReportPages,
  getRejectionText,
} from '../exports/test/readOutputs';

function exportPages(dataset, options) {
  return exportReportPages(createTestSource(dataset), options);
}

/** One entry of each of `itemCount` items. */
function createDataset(itemCount, getItemFields = () => ({})) {
  const entries = createEntries(itemCount);
  const items = entries.map(({ code }, index) =>
    createItem({ code, ...getItemFields(index) }),
  );
  return { entries, items };
}

describe('the first page', () => {
  it('names the store, the company and the valuation date', () => {
    const settings = {
      storeName: 'Corner Shop',
      companyName: 'Night Counts',
      valuationDate: '2026-12-31',
    };
    expect(exportPages({ settings })[0].texts.slice(0, 8)).toEqual([
      'Inventory report',
      'Page 1 of 1',
      ...['Store', 'Corner Shop'],
      ...['Counting company', 'Night Counts'],
      ...['Valuation date', 'Dec 31, 2026'],
    ]);
  });

  it('takes the day of the newest entry as the default valuation date', () => {
    const entries = [
      createEntry(),
      createEntry({ createdAt: Date.UTC(2027, 0, 17, 12) }),
    ];
    expect(exportPages({ entries })[0].texts).toContain('Jan 17, 2027');
  });

  it('counts the items, entries and units with no value', () => {
    const entries = [
      createEntry(),
      ...createEntries(2, { code: '999', quantity: 6 }),
    ];
    expect(exportPages({ entries })[0].tables[0].slice(1)).toEqual([
      ['No price, so not in the total at retail', '1', '2', '12'],
      ['No cost, so not in the total at cost', '2', '3', '13'],
    ]);
  });

  it('keeps the signatures when the departments continue', () => {
    const [{ texts }] = exportPages(
      createDataset(150, index => ({ department: `D${index}` })),
    );
    expect(texts.slice(-7, -4)).toEqual([
      'The totals continue on the next page.',
      'Counted by (name)',
      'Signature',
    ]);
  });
});

it('lists every department under its whole name', () => {
  const dataset = createDataset(150, index => ({
    department: `${index} Tiefkühlkost, Molkereiprodukte und Feinkostspezialitäten`,
  }));
  const names = exportPages(dataset)
    .flatMap(page => page.tables.flat())
    .map(([name]) => name);
  expect(names.filter(name => name.includes('Tiefkühl'))).toEqual(
    dataset.items.map(item => item.department),
  );
});

it('says on every page that the trial truncated the count', () => {
  const pages = exportPages({
    ...createDataset(25),
    omittedEntryCount: 5,
    settings: { listBasis: 'retail' },
  });
  expect(pages.map(page => page.texts[2])).toEqual(
    Array(2).fill(
      'Trial: this is not the whole count. It covers only the first 25 of 30 entries.',
    ),
  );
});

it("escapes the user's text", () => {
  const text = '<img src=x>';
  const source = createTestSource({
    entries: [createEntry({ code: text, area: text })],
    items: [
      createItem({
        code: text,
        description: text,
        department: text,
        unit: text,
      }),
    ],
    settings: { storeName: text, companyName: text, listBasis: 'retail' },
  });
  expect(exportReportHtml(source)).not.toContain('<img');
});

describe('the full list', () => {
  const listDataset = {
    ...createDataset(200),
    settings: { listBasis: 'retail' },
  };

  function listPageLines(page) {
    return page.tables[0].filter(([number]) => /^\d/.test(number));
  }

  it('shows a unit cost with all its decimals', () => {
    const [, { tables }] = exportPages({
      entries: [createEntry({ quantity: 2400 })],
      items: [createItem({ unitCost: 1454, unit: 'kg' })],
      settings: { listBasis: 'cost' },
    });
    expect(tables[0].slice(0, 2)).toEqual([
      [
        'No.',
        'Code',
        'Description',
        'Unit',
        'Quantity',
        'Unit cost',
        'Value at cost',
      ],
      ['1', '012345678905', 'Rolled Oats', 'kg', '2,400', '0.1454', '348.96'],
    ]);
  });

  it('ends with the rounding difference, the total and a closing line', () => {
    const [, { texts }] = exportPages({
      ...createDataset(3, () => ({ unitCost: 1040 })),
      settings: { listBasis: 'cost' },
    });
    expect(texts.slice(-7)).toEqual([
      ...['Total of all pages', '0.30'],
      ...['Rounding difference', '0.01'],
      ...['Total at cost', '0.31'],
      'The list ends with line 3.',
    ]);
  });

  it('numbers the pages and the lines consecutively', () => {
    const pages = exportPages(listDataset);
    expect(pages.map(page => page.texts[1])).toEqual(
      [1, 2, 3, 4, 5].map(number => `Page ${number} of 5`),
    );
    expect(
      pages
        .slice(1)
        .flatMap(listPageLines)
        .map(([number]) => Number(number)),
    ).toEqual(listDataset.entries.map((_, index) => index + 1));
  });

  it("totals each page's lines", () => {
    const pages = exportPages(listDataset).slice(1);
    expect(
      pages.map(({ texts }) => texts[texts.indexOf('Total of this page') + 1]),
    ).toEqual(pages.map(page => (listPageLines(page).length * 2.5).toFixed(2)));
  });

  it.each([
    ['A4', 'a4', 'Rolled Oats', 55],
    ['Letter', 'letter', 'Rolled Oats', 51],
    ['A4, when they wrap', 'a4', '北海道産小麦使用'.repeat(6), 30],
  ])(
    'fills a page of %s with lines',
    (_title, paperSize, description, expectedCount) => {
      const dataset = {
        ...listDataset,
        ...createDataset(60, () => ({ description })),
      };
      expect(
        listPageLines(exportPages(dataset, { paperSize })[1]),
      ).toHaveLength(expectedCount);
    },
  );

  it('moves the last line to the page of the closing rows', () => {
    const pages = exportPages({ ...listDataset, ...createDataset(55) });
    expect(pages.slice(1).map(page => listPageLines(page).length)).toEqual([
      54, 1,
    ]);
  });

  it('is rejected past maxLineCount, in favour of the workbook', () => {
    expect(
      getRejectionText(() => exportPages(listDataset, { maxLineCount: 199 })),
    ).toBe(
      'The full list would have 200 lines, and the report holds 199. The Excel workbook holds them all.',
    );
  });

  it('does not limit a report that has none', () => {
    expect(exportPages(createDataset(200), { maxLineCount: 199 })).toHaveLength(
      1,
    );
  });
});
