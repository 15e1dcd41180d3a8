import { createRecord } from '../../test/factories';
import { OATS, startCountedVisit, UNKNOWN, WINE } from '../../test/testVisit';

let visit;
beforeEach(async () => {
  visit = await startCountedVisit();
});

async function getStatus(section) {
  return (await visit.getSection(section)).status;
}

it('gives each planned or counted section its status, and counts those that are done', async () => {
  await visit.addPlanRange('S00', 'S05');
  await visit.sendAcceptedUpload(
    'd2',
    50,
    ['S3', 'S4', 'S5', 'S9'].map((section, index) =>
      createRecord('TEA', index, { section }),
    ),
  );
  await visit.markSection('S1', 'verified');
  await visit.markSection('S2', 'empty');
  await visit.markSection('S4', 'recount');
  expect(await visit.getJson('views/board')).toMatchObject({
    plannedCount: 6,
    doneCount: 3,
    areas: [
      {
        sections: [
          { section: 'S00', status: 'notStarted' },
          { section: 'S01', status: 'verified', description: 'Snacks' },
          { section: 'S02', status: 'empty' },
          { section: 'S03', status: 'conflict' },
          { section: 'S04', status: 'recount' },
          { section: 'S05', status: 'counted', isUnplanned: false },
          { section: 'S9', status: 'counted', isUnplanned: true },
        ],
      },
    ],
  });
});

describe('a verified section', () => {
  beforeEach(() => visit.markSection('S1', 'verified'));

  it('keeps its mark when another section changes', async () => {
    await visit.sendUpload('d1', 50, [OATS, WINE, { ...UNKNOWN, quantity: 8 }]);
    expect(await getStatus('S1')).toBe('verified');
  });

  it('loses its mark when the device changes it', async () => {
    await visit.sendUpload('d1', 50, [OATS, { ...WINE, quantity: 3 }, UNKNOWN]);
    expect(await getStatus('S1')).toBe('counted');
  });

  it('loses its mark when the leader corrects it', async () => {
    await visit.adjustEntry('WINE', '3');
    expect(await getStatus('S1')).toBe('counted');
  });
});

it('counts a section that was marked as empty once it has entries', async () => {
  await visit.markSection('S2', 'empty');
  await visit.sendAcceptedUpload('d2', 50, [
    createRecord('TEA', 45, { section: 'S2' }),
  ]);
  expect(await getStatus('S2')).toBe('counted');
});

it('rejects a mark for entries that have changed since the page showed them', async () => {
  const section = await visit.getSection('S1');
  await visit.adjustEntry('WINE', '3');
  const response = await visit.putChange('section-marks', {
    area: 'A1',
    section: 'S1',
    digest: section.digest,
    status: 'verified',
  });
  expect(response.status).toBe(400);
});

it('keeps the rest of a checked gap checked when a section of it is counted', async () => {
  const record = createRecord('TEA', 45, { section: 'S9' });
  await visit.sendAcceptedUpload('d2', 50, [record]);
  await visit.putChange('checked-gaps', {
    area: 'A1',
    firstSection: 'S4',
    lastSection: 'S8',
    isChecked: true,
  });
  await visit.sendUpload('d2', 60, [
    record,
    createRecord('TEA', 55, { section: 'S4' }),
  ]);
  expect(await visit.listRows('gaps')).toMatchObject([
    { firstSection: 'S2', isChecked: false },
    { firstSection: 'S5', isChecked: true },
  ]);
});

it("measures a device's pace between its first and last entry", async () => {
  expect(await visit.listRows('pace')).toMatchObject([
    { deviceName: 'Phone d1', section: 'S3', entriesPerHour: 6 },
  ]);
});
