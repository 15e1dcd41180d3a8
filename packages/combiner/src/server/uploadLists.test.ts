import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';

import { createRecord, createRecords } from '../../test/factories';
import { startTestCombiner } from '../../test/testCombiner';

const OATS = createRecord('012345678905', 1, { quantity: 4 });
const WINE = createRecord('WINE', 2, { section: 'S2', quantity: 2 });

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
  await combiner.sendAcceptedUpload('d1', 10, [OATS, WINE]);
});

it('lists a section that a later upload dropped once, as last sent', async () => {
  await combiner.sendUpload('d1', 20, [OATS, { ...WINE, quantity: 3 }]);
  await combiner.sendUpload('d1', 30, [OATS]);
  expect(await combiner.listRows('dropped-sections')).toMatchObject([
    { section: 'S2', quantity: 3 },
  ]);
});

it("lists only the differing items of a conflict, matching a code's forms and exact fractions", async () => {
  await combiner.sendAcceptedUpload('d2', 10, [
    ...[0.1, 0.2, 3.7].map(quantity =>
      createRecord('0012345678905', 5, { quantity }),
    ),
    createRecord('WINE', 6),
  ]);
  const [{ id }] = await combiner.listRows('undecided-conflicts');
  expect(await combiner.listRows(`differences?conflictId=${id}`)).toMatchObject(
    [{ code: 'WINE', quantities: [0, 1] }],
  );
});

it('values a fraction of a price line with no master', async () => {
  await combiner.sendUpload('d1', 20, [
    OATS,
    createRecord('D5@2.49', 3, { quantity: 12.5 }),
  ]);
  expect((await combiner.getJson('overview')).totals).toMatchObject({
    quantity: 16.5,
    retailAmount: 311_300_000n,
  });
});

it.each([
  [
    'possibly cut by the trial',
    'd2',
    50,
    createRecords(25, { area: 'C' }),
    'detailed',
  ],
  ['has no sections', 'd2', 50, createRecords(1), 'summarized'],
  ['earlier time arrived after this one', 'd1', 2, [OATS], 'detailed'],
])('warns "%s"', async (expectedText, ...exportArguments) => {
  await combiner.sendAcceptedUpload(...exportArguments);
  const rows = await combiner.listRows('warnings');
  expect(rows.map(row => englishLocalizer.formatText(row.message))).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

it.each([24, 26])('gives no trial warning for %d entries', async entryCount => {
  await combiner.sendAcceptedUpload(
    'd2',
    50,
    createRecords(entryCount, { area: 'C' }),
  );
  expect(await combiner.listRows('warnings')).toEqual([]);
});
