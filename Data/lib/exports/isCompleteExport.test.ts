import { createItem, createTestCatalog } from '../../test/factories';
import { isCompleteExport } from './isCompleteExport';

const ADDED_ITEM = { code: '999', description: 'Jam', unitPrice: 30_000 };

it.each([
  ['csv', 'detailed', [ADDED_ITEM], true],
  ['csv', 'summarized', [], false],
  ['json', 'detailed', [], true],
  ['json', 'detailed', [ADDED_ITEM], false],
  ['asc', 'detailed', [ADDED_ITEM], false],
  ['json', 'detailed', [{ ...ADDED_ITEM, unitPrice: undefined }], true],
  ['json', 'detailed', [{ ...ADDED_ITEM, code: createItem().code }], true],
])(
  'for %s, %s, with the added items %j is %s',
  (format, mode, addedItems, expected) => {
    const catalog = createTestCatalog([createItem()], { addedItems });
    expect(isCompleteExport(format, mode, catalog)).toBe(expected);
  },
);
