import { entrySchema, masterItemSchema } from '@shelftally/data/schema';
import { createEntry } from '@shelftally/data/test/factories';

import { isEntry, isMasterItem } from './rowPredicates';

const VALUES = [
  undefined,
  null,
  true,
  3,
  -1.5,
  Infinity,
  2 ** 53,
  'scan',
  'text',
  [],
  ['text'],
  [3],
  {},
  { baseCode: '1', size: 6 },
  { baseCode: '1' },
];

describe.each([
  ['isEntry', isEntry, entrySchema, createEntry()],
  [
    'isMasterItem',
    isMasterItem,
    masterItemSchema,
    { code: '1', description: 'Oats' },
  ],
])('%s', (_name, isValidRow, schema, validRow) => {
  function listDisagreements(rows) {
    return rows.filter(
      row => isValidRow(row) !== schema.safeParse(row).success,
    );
  }

  it('agrees with the schema on whole rows', () => {
    expect(listDisagreements([validRow, ...VALUES])).toEqual([]);
  });

  it.each(Object.keys(schema.shape))('agrees with the schema on %s', field => {
    const rows = VALUES.map(value => ({ ...validRow, [field]: value }));
    expect(listDisagreements(rows)).toEqual([]);
  });
});
