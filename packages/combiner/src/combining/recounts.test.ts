import { createRecord } from '../../test/factories';
import { startCountedVisit, WINE } from '../../test/testVisit';

const RECOUNTED_WINE = createRecord('WINE', 45, { quantity: 3 });

let visit;
beforeEach(async () => {
  visit = await startCountedVisit([WINE]);
  await visit.markSection('S1', 'recount');
});

it('lets the leader keep only a recount that the same device added to the section', async () => {
  await visit.sendUpload('d1', 50, [WINE, RECOUNTED_WINE]);
  const [{ id, sides }] = await visit.listRows('undecided-conflicts');
  await visit.putChange('decisions', {
    conflictId: id,
    keptSideIds: [sides[1].id],
  });
  await visit.markSection('S1', 'verified');
  await visit.sendUpload('d1', 60, [WINE, RECOUNTED_WINE]);
  expect(await visit.getSection('S1')).toMatchObject({
    quantity: 3,
    status: 'verified',
  });
});

it.each([
  ['edits the entry', { ...WINE, quantity: 3 }],
  ['deletes the section first', RECOUNTED_WINE],
])('raises no conflict when the device %s', async (_description, record) => {
  const other = createRecord('TEA', 3, { section: 'S2' });
  await visit.sendUpload('d1', 42, [WINE, other]);
  await visit.sendUpload('d1', 50, [other, record]);
  expect(await visit.getSection('S1')).toMatchObject({
    quantity: 3,
    status: 'counted',
  });
});

it('raises no conflict after the mark is removed', async () => {
  await visit.markSection('S1', null);
  await visit.sendUpload('d1', 50, [WINE, RECOUNTED_WINE]);
  expect(await visit.getQuantity()).toBe(5);
});
