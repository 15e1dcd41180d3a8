import { createRecord, createRecords } from '../../test/factories';
import { startTestCombiner } from '../../test/testCombiner';

const MASTER =
  'code,description,price,department\n012345678905,Oats,2.50,Grocery\nWINE,Merlot,20.00,Liquor';
const OATS = createRecord('012345678905', 1, { quantity: 4 });
const WINE = createRecord('WINE', 2, { section: 'S10', quantity: 2 });
const UNKNOWN = createRecord('999', 3, { area: 'B', quantity: 7 });

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
  await combiner.postMaster(MASTER);
  await combiner.sendAcceptedUpload('d1', 10, [OATS, WINE, UNKNOWN]);
});

it.each([
  [
    'areas',
    [
      { area: 'A1', sectionCount: 2, quantity: 6, retailAmount: 500_000_000n },
      { area: 'B', unpricedEntryCount: 1 },
    ],
  ],
  [
    'sections?search=a1/',
    [
      { section: 'S1', retailAmount: 100_000_000n },
      { section: 'S10', retailAmount: 400_000_000n },
    ],
  ],
  [
    'departments',
    [
      { department: 'Grocery', quantity: 4 },
      { department: 'Liquor', quantity: 2 },
      { department: null, quantity: 7 },
    ],
  ],
  [
    'entries?area=a1&section=s1',
    [
      {
        description: 'Oats',
        deviceName: 'Phone d1',
        retailAmount: 100_000_000n,
      },
    ],
  ],
  ['matching-entries?search=0012345678905', [{ description: 'Oats' }]],
  ['matching-entries?search=merl', [{ code: 'WINE' }]],
  ['matching-entries?search=999', [{ area: 'B' }]],
  ['matching-entries?search=o&offset=1', [{ code: 'WINE' }]],
  ['gaps', [{ area: 'A1', firstSection: 'S2', lastSection: 'S9' }]],
  ['unknown-codes', [{ code: '999', area: 'B', quantity: 7 }]],
  [
    'largest-amounts',
    [{ retailAmount: 400_000_000n }, { retailAmount: 100_000_000n }],
  ],
])('lists %s', async (listPath, expectedRows) => {
  expect(await combiner.listRows(listPath)).toMatchObject(expectedRows);
});

it("updates the departments when a conflict omits one of an upload's sections", async () => {
  await combiner.listRows('departments');
  await combiner.sendAcceptedUpload('d2', 10, [WINE]);
  expect(await combiner.listRows('departments')).toMatchObject([
    { department: 'Grocery' },
    { department: null },
  ]);
});

it('lists the ten largest quantities', async () => {
  const records = createRecords(30, { area: 'C' }).map((record, index) => ({
    ...record,
    quantity: (index * 7) % 30,
  }));
  await combiner.sendAcceptedUpload('d2', 50, records);
  const rows = await combiner.listRows('largest-quantities');
  expect(rows.map(row => row.quantity)).toEqual([
    29, 28, 27, 26, 25, 24, 23, 22, 21, 20,
  ]);
});

it('returns at most 100 rows from an offset, with the length of the list', async () => {
  await combiner.sendAcceptedUpload(
    'd2',
    500,
    createRecords(250, { area: 'C' }),
  );
  const { rows, rowCount } = await combiner.getJson(
    'lists/entries?area=C&section=S1&offset=100',
  );
  expect([rows[0].code, rows.length, rowCount]).toEqual(['C100', 100, 250]);
});
