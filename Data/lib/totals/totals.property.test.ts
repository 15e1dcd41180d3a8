import fc from 'fast-check';

import {
  createEntry,
  createEntryPages,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { formatExport } from '../exports/formatExport';
import { listDepartmentTotals } from './departmentTotals';
import { listSectionTotals } from './sectionTotals';
import { sumTotals } from './totals';

// Up to ten billion rupiah a unit, so that the sums exceed Number.MAX_SAFE_INTEGER.
const price = fc.bigInt(0n, 10n ** 14n);

const lineLists = fc.array(
  fc.record({
    price,
    cost: price,
    department: fc.constantFrom('Dairy', 'Bakery'),
    entries: fc.array(
      fc.record({
        thousandths: fc.bigInt(0n, 9_999_999_000n),
        section: fc.constantFrom('S1', 'S2'),
      }),
      { minLength: 1 },
    ),
  }),
  { minLength: 1 },
);

function roundToStep(value, step) {
  return ((value + step / 2n) / step) * step;
}

function calculateReference(lines, currencyDecimals) {
  const priceStep = 10n ** BigInt(4 - currencyDecimals);
  const reference = { retailAmount: 0n, costAmount: 0n };
  for (const { price, cost, entries } of lines) {
    for (const { thousandths } of entries) {
      reference.retailAmount += roundToStep(
        roundToStep(price, priceStep) * thousandths,
        priceStep * 1000n,
      );
      reference.costAmount += cost * thousandths;
    }
  }
  return reference;
}

const datasets = fc
  .tuple(lineLists, fc.constantFrom(0, 2, 3))
  .map(([lines, currencyDecimals]) => ({
    catalog: createTestCatalog(
      lines.map(({ price, cost, department }, index) =>
        createItem({
          code: `ITEM${index}`,
          unitPrice: Number(price),
          unitCost: Number(cost),
          department,
        }),
      ),
      { currencyDecimals },
    ),
    pages: createEntryPages(
      lines.flatMap(({ entries }, index) =>
        entries.map(({ thousandths, section }) =>
          createEntry({
            code: `ITEM${index}`,
            quantity: Number(thousandths) / 1000,
            section,
          }),
        ),
      ),
    ),
    reference: calculateReference(lines, currencyDecimals),
  }));

it.each([
  ['section', listSectionTotals],
  ['department', listDepartmentTotals],
])('sums the %s totals to the BigInt reference', (_name, listTotals) => {
  fc.assert(
    fc.property(datasets, ({ pages, catalog, reference }) => {
      expect(sumTotals(listTotals(pages, catalog))).toMatchObject(reference);
    }),
  );
});

it.each(['detailed', 'summarized'])(
  'sums the amounts of the %s CSV to the BigInt reference',
  mode => {
    fc.assert(
      fc.property(datasets, ({ pages, catalog, reference }) => {
        const text = runToCompletion(
          formatExport({ format: 'csv', mode, pages, catalog }),
        ).join('');
        const [header, ...rows] = text
          .trim()
          .split('\r\n')
          .map(line => line.split(','));
        const amounts = rows.map(cells => {
          const [integerDigits, fractionDigits] =
            cells[header.indexOf('amount')].split('.');
          return BigInt(integerDigits + fractionDigits.padEnd(7, '0'));
        });
        expect(amounts.reduce((sum, amount) => sum + amount)).toBe(
          reference.retailAmount,
        );
      }),
    );
  },
);
