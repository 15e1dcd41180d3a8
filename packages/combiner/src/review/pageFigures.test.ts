import { createItem, createTestCatalog } from '@shelftally/data/test/factories';
import { calculateTotals } from '@shelftally/data/totals/totals';

import { createRecord } from '../../test/factories';
import { getPageFigures } from './pageFigures';
import { ProductTable } from './ProductTable';

it.each([2500, undefined])(
  'totals a page as the device does, with added items and the margin %s',
  marginBasisPoints => {
    const items = [
      createItem({ unitCost: 1454, department: 'Candy' }),
      createItem({ code: '777', department: 'Candy' }),
      createItem({
        code: '21234500000',
        unitPrice: undefined,
        unitCost: 20_000,
      }),
    ];
    const options = {
      labelPatterns: ['2IIIIIXPPPPC'],
      departments: [{ number: 5, name: 'Candy', marginBasisPoints }],
    };
    const addedItems = [
      { code: '21234500000', description: '', unitPrice: 50_000 },
      { code: '999', description: '', unitPrice: 15_000, department: 'Candy' },
    ];
    const catalog = createTestCatalog(items, { ...options, addedItems });
    const productTable = new ProductTable(createTestCatalog(items, options));
    const page = [
      '012345678905',
      '21234500000',
      '212345010006',
      '999',
      '998',
      '777',
      'D5@2.49',
    ].map(code => createRecord(code, 1, { quantity: 1.125 }));

    const { totals } = getPageFigures({ productTable, catalog }, page);
    expect(totals).toEqual({
      ...calculateTotals(page, catalog),
      unpricedEntryCount: 1,
    });
  },
);
