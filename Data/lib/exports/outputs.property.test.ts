import fc from 'fast-check';
import Papa from 'papaparse';

import { createEntry } from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { createLocalizer } from '../i18n/localizer';
import { en } from '../i18n/translations/en';
import { draftCodeList } from '../pos/draftCodeList';
import { calculateVarianceRows } from '../reconciliation/variance';
import { listDepartmentTotals } from '../totals/departmentTotals';
import { listSectionTotals } from '../totals/sectionTotals';
import { getKnownCost, getPricedAmount, sumTotals } from '../totals/totals';
import { roundAmount, roundQuantity } from '../valuation/money';
import { formatExport } from './formatExport';
import {
  createTestSource,
  exportReportPages,
  exportSheets,
} from './test/readOutputs';

const ITEMS = [
  { code: '049000000443', alternateCodes: ['COLA'], department: 'Drinks' },
  {
    code: 'CRATE',
    department: 'Drinks',
    onHandQuantity: 0,
    pack: { baseCode: '049000000443', size: 24 },
  },
  { code: '2123450000', department: 'Deli', unit: 'kg' },
  { code: 'GUM', department: 'Candy' },
  { code: 'BAG' },
];
const CODES = [
  ...['049000000443', '04904403', 'COLA', 'CRATE', 'GUM', 'gum', 'BAG'],
  ...['2123450000', '2123450250', '2123450399'],
  ...['D5@2.49', 'D9@0.99', 'ADDED', '0777', '777'],
];

const price = fc.option(fc.integer({ min: 1, max: 2_000_000 }), {
  nil: undefined,
});

const datasets = fc
  .record({
    currencyDecimals: fc.constantFrom(0, 2, 3),
    figures: fc.tuple(
      ...ITEMS.map(() =>
        fc.record({
          unitPrice: price,
          unitCost: price,
          onHandQuantity: fc.nat(99),
        }),
      ),
    ),
    entries: fc.array(
      fc.record({
        code: fc.constantFrom(...CODES),
        quantity: fc.oneof(
          fc.nat(500),
          fc.nat(50_000).map(thousandths => thousandths / 1000),
        ),
        area: fc.constantFrom('A1', 'a1', 'A2'),
        section: fc.constantFrom('S1', 'S2'),
      }),
      { minLength: 1, maxLength: 40, size: 'max' },
    ),
  })
  .map(({ currencyDecimals, figures, entries }) => {
    const source = createTestSource({
      entries: entries.map(createEntry),
      items: ITEMS.map((item, index) => ({
        description: item.code,
        ...figures[index],
        ...item,
      })),
      pricing: {
        currencyDecimals,
        labelPatterns: ['2IIIIIPPPP'],
        departments: [{ number: 5, name: 'Candy', marginBasisPoints: 3333 }],
        addedItems: [{ code: 'ADDED', description: 'Jam', unitPrice: 31_900 }],
      },
    });
    const sections = listSectionTotals(source.pages, source.catalog);
    return {
      source,
      localizer: createLocalizer({
        language: 'en',
        translations: en,
        locale: 'en-US',
        currencyDecimals,
      }),
      sections,
      areas: ['A1', 'A2']
        .map(area =>
          sumTotals(sections.filter(row => row.area.toUpperCase() === area)),
        )
        .filter(row => row.entryCount > 0),
      departments: listDepartmentTotals(source.pages, source.catalog),
      totals: sumTotals(sections),
    };
  });

function checkProperty(checkDataset) {
  fc.assert(fc.property(datasets, checkDataset), { numRuns: 30 });
}

/** Sums decimal figures exactly, in ten-millionths. An empty cell and n/a are 0. */
function sumFigures(figures) {
  return figures.reduce((sum, figure = '') => {
    const [integer, fraction = ''] = String(figure)
      .replace(/,|n\/a/g, '')
      .split('.');
    return sum + BigInt(integer + fraction.padEnd(7, '0'));
  }, 0n);
}

function sumColumns(rows, ...keys) {
  return keys.map(key => sumFigures(rows.map(row => row[key])));
}

function listFigures({ quantity, retailAmount, costAmount }) {
  return [sumFigures([quantity]), retailAmount, costAmount];
}

it.each(['detailed', 'summarized'])(
  'sums the %s CSV and JSON to Totals',
  mode => {
    checkProperty(({ source, totals }) => {
      const exportText = format =>
        runToCompletion(
          formatExport({
            ...source,
            format,
            mode,
            deviceId: 'd1',
            exportedAt: 0,
          }),
        ).join('');
      const { data } = Papa.parse(exportText('csv'), { header: true });
      const { entries } = JSON.parse(exportText('json'));
      const [quantity, retailAmount] = listFigures(totals);
      expect([
        ...sumColumns(data, 'quantity', 'amount'),
        ...sumColumns(entries, 'quantity'),
      ]).toEqual([quantity, retailAmount, quantity]);
    });
  },
);

it.each(['detailed', 'summarized'])(
  'sums the %s ASC of whole quantities to Totals',
  mode => {
    checkProperty(({ source: { pages: allPages, catalog } }) => {
      const pages = allPages.map(page =>
        page.filter(({ quantity }) => Number.isInteger(quantity)),
      );
      const lines = runToCompletion(
        formatExport({ pages, catalog, format: 'asc', mode }),
      )
        .join('')
        .split('\r\n');
      expect(lines.reduce((sum, line) => sum + Number(line.slice(32)), 0)).toBe(
        sumTotals(listSectionTotals(pages, catalog)).quantity,
      );
    });
  },
);

it("gives the workbook's sheets the figures of Totals", () => {
  checkProperty(({ source, totals, sections, areas, departments }) => {
    const sheets = exportSheets(source);
    const sumRows = rows =>
      sumColumns(rows, 'Quantity', 'Value at retail', 'Value at cost');
    const summary = Object.fromEntries(sheets.Summary.map(Object.values));
    const totalsRows = [
      summary,
      ...sheets.Departments,
      ...sheets.Areas,
      ...sheets.Sections,
    ];
    const expectedRows = [totals, ...departments, ...areas, ...sections];

    expect(totalsRows.map(row => sumRows([row]))).toEqual(
      expectedRows.map(listFigures),
    );
    expect(totalsRows).toMatchObject(
      expectedRows.map(row => ({
        Entries: row.entryCount,
        'Entries with no price': row.unpricedEntryCount,
        'Entries with no cost': row.uncostedEntryCount,
      })),
    );
    expect(sumRows(sheets.Items)).toEqual(listFigures(totals));
    expect(sumRows(sheets.Entries)).toEqual(listFigures(totals));
  });
});

it("gives the report's first page the figures of Totals", () => {
  checkProperty(({ source, localizer, totals, areas, departments }) => {
    const [{ texts, tables }] = exportReportPages(source, {}, localizer);
    const [noValueRows, ...totalsTables] = [
      'Counted with no value',
      'Department',
      'Area',
    ].map(header => tables.find(([headers]) => headers[0] === header).slice(1));
    const formatFigures = row => [
      localizer.formatNumber(row.quantity),
      localizer.formatAmount(getPricedAmount(row)),
      localizer.formatAmount(getKnownCost(row)),
    ];

    expect(
      ['Quantity', 'Total at retail', 'Total at cost'].map(
        label => texts[texts.indexOf(label) + 1],
      ),
    ).toEqual(formatFigures(totals));
    expect(noValueRows.map(cells => Number(cells[2]))).toEqual([
      totals.unpricedEntryCount,
      totals.uncostedEntryCount,
    ]);
    expect(
      totalsTables
        .flat()
        .filter(([name]) => name !== 'Rounding difference')
        .map(cells => cells.slice(1)),
    ).toEqual([...departments, totals, ...areas, totals].map(formatFigures));
    for (const rows of totalsTables) {
      expect(sumColumns(rows.slice(0, -1), 1, 2, 3)).toEqual(
        sumColumns(rows.slice(-1), 1, 2, 3),
      );
    }
  });
});

it.each([
  ['retail', 'retailAmount'],
  ['cost', 'costAmount'],
])("sums the report's list at %s to Totals", (listBasis, field) => {
  checkProperty(({ source, localizer, totals }) => {
    const settings = { ...source.settings, listBasis };
    const [
      ,
      {
        tables: [rows],
      },
    ] = exportReportPages({ ...source, settings }, {}, localizer);
    const addends = rows.filter(
      ([number, , label]) =>
        /^\d/.test(number) || label === 'Rounding difference',
    );
    const expectedAmount = roundAmount(
      totals[field],
      source.catalog.currencyDecimals,
    );
    expect([
      ...sumColumns(addends, 4, 6),
      ...sumColumns(rows.slice(-1), 6),
    ]).toEqual([sumFigures([totals.quantity]), expectedAmount, expectedAmount]);
  });
});

it('gives the POS the counted quantities of Variance', () => {
  checkProperty(({ source }) => {
    const { file } = runToCompletion(
      draftCodeList(source, { separator: ',', decimalSeparator: '.' }),
    );
    const rows = runToCompletion(
      calculateVarianceRows(source.pages, source.catalog, []),
    );
    expect(file.chunks.join('').split('\r\n').slice(0, -1).sort()).toEqual(
      rows
        .map(row => `${row.item.code},${roundQuantity(row.countedQuantity)}`)
        .sort(),
    );
  });
});
