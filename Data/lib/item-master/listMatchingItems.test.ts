import fc from 'fast-check';

import { createItem, createTestCatalog } from '../../test/factories';
import {
  findMasterItem,
  findUniqueCode,
  isListedTwice,
} from './findMasterItem';
import { listMatchingItems } from './listMatchingItems';

describe('a barcode listed both with and without its check digit', () => {
  function findWithPrices(fullCodePrice, shortCodePrice) {
    const catalog = createTestCatalog(
      [
        createItem({ code: '0012345678905', unitPrice: fullCodePrice }),
        createItem({ code: '0001234567890', unitPrice: shortCodePrice }),
      ],
      { omitsCheckDigits: true },
    );
    return findMasterItem(catalog, '012345678905');
  }

  it('matches the row without it when the prices are equal', () => {
    expect(findWithPrices(250, 250).code).toBe('0001234567890');
  });

  it('matches the priced row when the other has a price of 0', () => {
    expect(findWithPrices(250, 0).code).toBe('0012345678905');
  });

  it('matches nothing when the prices differ', () => {
    expect(findWithPrices(250, 299)).toBeUndefined();
  });
});

describe('alternate codes', () => {
  const CASE = createItem({
    alternateCodes: ['4006381333931', 'CASE-1', 'SHARED'],
  });
  const CABLE = createItem({
    code: 'CABLE-1',
    alternateCodes: ['SHARED', 'PLUG'],
  });
  const PLUG = createItem({ code: 'PLUG' });
  const catalog = createTestCatalog([CASE, CABLE, PLUG]);

  it.each(['012345678905', '4006381333931', '04006381333931', 'case-1'])(
    'finds the item by %s',
    code => {
      expect(findMasterItem(catalog, code)).toBe(CASE);
    },
  );

  it.each(['SHARED', 'shared', 'PLUG'])(
    'reports the shared code %s as listed twice',
    code => {
      expect(findMasterItem(catalog, code)).toBeUndefined();
      expect(isListedTwice(catalog, code)).toBe(true);
    },
  );

  it.each(['CASE-1', '999'])('does not report %s as listed twice', code => {
    expect(isListedTwice(catalog, code)).toBe(false);
  });

  it('picks neither of two items at one price when the master omits check digits', () => {
    const items = ['A', 'B'].map(code =>
      createItem({ code, alternateCodes: ['01234567890'] }),
    );
    expect(
      isListedTwice(
        createTestCatalog(items, { omitsCheckDigits: true }),
        '012345678905',
      ),
    ).toBe(true);
  });

  it('finds an item that lists two forms of one barcode', () => {
    const item = createItem({ alternateCodes: ['12345678905'] });
    expect(findMasterItem(createTestCatalog([item]), '0012345678905')).toBe(
      item,
    );
  });

  it('has no unique code for an item whose only code is shared', () => {
    expect(findUniqueCode(catalog, CABLE)).toBe('CABLE-1');
    expect(findUniqueCode(catalog, PLUG)).toBeUndefined();
  });
});

describe('a blank row', () => {
  const BLANK = createItem({ description: '', unitPrice: 0 });
  const PRICED = createItem({ code: '0012345678905' });

  it.each(['012345678905', '12345678905'])(
    'yields to the priced row for %s',
    code => {
      expect(findMasterItem(createTestCatalog([BLANK, PRICED]), code)).toBe(
        PRICED,
      );
    },
  );

  it('matches exactly when every row is blank', () => {
    const catalog = createTestCatalog([BLANK, { ...BLANK, code: PRICED.code }]);
    expect(findMasterItem(catalog, BLANK.code)).toBe(BLANK);
  });
});

it('finds an item exactly when listMatchingItems has only that one', () => {
  const code = fc.constantFrom(
    '012345678905',
    '0012345678905',
    '01234567890',
    '1234567890',
    '012345678906',
    '042100005264',
    '04210000526',
    '04252614',
    '1000',
    '100',
    '1007',
    '1e3',
    '0',
    'sku',
    'SKU',
  );
  const item = fc.record({
    code,
    description: fc.constantFrom('', 'Oats'),
    unitPrice: fc.constantFrom(0, 100, 200),
  });
  const items = fc.uniqueArray(item, {
    selector: row => row.code,
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      items,
      code,
      fc.boolean(),
      (masterItems, scannedCode, omitsCheckDigits) => {
        const catalog = createTestCatalog(masterItems, { omitsCheckDigits });
        const matches = listMatchingItems(catalog, scannedCode);
        expect(findMasterItem(catalog, scannedCode)).toBe(
          matches.length === 1 ? matches[0] : undefined,
        );
      },
    ),
    { numRuns: 1000 },
  );
});
