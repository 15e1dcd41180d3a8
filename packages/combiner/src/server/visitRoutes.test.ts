import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createRecord } from '../../test/factories';
import { OATS, startCountedVisit, WINE } from '../../test/testVisit';

let visit;
beforeEach(async () => {
  visit = await startCountedVisit();
});

const TEA = createRecord('TEA', 60, { section: 'S3' });

describe('after a second visit is started', () => {
  beforeEach(() => visit.putChange('visits/new', { name: 'tuesday' }));

  it('receives into that visit alone, on the same port', async () => {
    await visit.sendAcceptedUpload('d1', 70, [TEA]);
    expect(await visit.getQuantity()).toBe(1);
    await visit.putChange('visits/open', { name: 'monday' });
    expect(await visit.getQuantity()).toBe(4020);
  });

  it.each([
    [false, 1],
    [true, 4014],
  ])(
    "holds back the first visit's entries of the same hour, and totals isKept %s as %i",
    async (isKept, expectedQuantity) => {
      await visit.sendAcceptedUpload('d1', 70, [OATS, WINE, TEA]);
      const questions = await visit.listRows('questions');
      expect(questions).toMatchObject([
        { kind: 'otherVisit', quantity: 4013, isKept: null },
      ]);
      await visit.putChange('answers', {
        questionIds: [questions[0].id],
        isKept,
      });
      await visit.sendUpload('d1', 80, [OATS, WINE, TEA]);
      expect(await visit.getJson('overview')).toMatchObject({
        totals: { quantity: expectedQuantity },
        isExportable: true,
      });
    },
  );

  it('asks nothing in the first visit about entries that the second received too', async () => {
    await visit.sendAcceptedUpload('d1', 70, [OATS, WINE, TEA]);
    await visit.putChange('visits/open', { name: 'monday' });
    expect(await visit.listRows('questions')).toEqual([]);
  });

  it('still asks about a late upload when a visit is opened again', async () => {
    await visit.sendAcceptedUpload('d1', 70, [TEA]);
    await visit.sendUpload('d1', 20, [{ ...TEA, quantity: 5 }]);
    await visit.putChange('visits/open', { name: 'monday' });
    await visit.putChange('visits/open', { name: 'tuesday' });
    expect(await visit.listRows('questions')).toMatchObject([
      { kind: 'lateUpload' },
    ]);
  });

  it("remembers a device's name, and still waits for it to be accepted", async () => {
    await visit.sendUpload('d1', 70, [TEA]);
    expect(await visit.listRows('devices')).toMatchObject([
      { name: 'Phone d1', status: 'pending' },
    ]);
  });

  it('stays open when the first cannot be read', async () => {
    writeFileSync(path.join(visit.directory, 'count.json'), '{');
    const response = await visit.putChange('visits/open', { name: 'monday' });
    expect([
      response.status,
      (await visit.getJson('overview')).countName,
    ]).toEqual([400, 'tuesday']);
  });

  it('refuses to copy a plan from a visit that has none', async () => {
    const response = await visit.putChange('copied-plan', { name: 'monday' });
    expect((await response.json()).message).toBe('monday has no plan');
  });
});

describe('a second visit of the same store', () => {
  beforeEach(async () => {
    await visit.addPlanRange('S1', 'S3');
    await visit.adjustEntry('012345678905', '4');
    await visit.putChange('visits/new', {
      name: 'tuesday',
      previousName: 'monday',
    });
    await visit.postMaster(
      'code,description,price,department\nTEA,Tea,4.00,Grocery',
    );
    await visit.sendAcceptedUpload('d1', 70, [TEA]);
  });

  it('lists the change of each planned section from the corrected totals, largest first', async () => {
    expect(await visit.listRows('section-changes')).toMatchObject([
      {
        section: 'S1',
        status: 'notStarted',
        difference: { retailAmount: -500_000_000n },
      },
      {
        section: 'S3',
        difference: { quantity: -6, retailAmount: 40_000_000n },
      },
      { section: 'S2', difference: { retailAmount: 0n } },
    ]);
  });

  it('lists the change of each department, largest first', async () => {
    expect(await visit.listRows('department-changes')).toMatchObject([
      { department: 'Liquor', difference: { retailAmount: -400_000_000n } },
      { department: 'Grocery', difference: { retailAmount: -60_000_000n } },
      { department: null, difference: { quantity: -7 } },
    ]);
  });

  it('suggests only counted sections for checking', async () => {
    expect(await visit.listRows('suggestions-by-difference')).toMatchObject([
      { section: 'S3' },
    ]);
  });
});

it.each([' ', 'monday', '1/15/2027', '..', 'Main St.', 'nul'])(
  'creates no visit named %j',
  async name => {
    const response = await visit.putChange('visits/new', { name });
    expect([
      response.status,
      readdirSync(path.dirname(visit.directory)),
    ]).toEqual([400, ['monday']]);
  },
);

it('opens only a listed visit', async () => {
  const response = await visit.putChange('visits/open', { name: 'sunday' });
  expect((await response.json()).message).toBe(
    'There is no count named sunday.',
  );
});
