import { createRecord } from '../../test/factories';
import { startTestCombiner } from '../../test/testCombiner';
import { OATS, startCountedVisit, UNKNOWN, WINE } from '../../test/testVisit';

let visit;
beforeEach(async () => {
  visit = await startCountedVisit();
});

async function listStatuses() {
  return (await visit.listRows('adjustments')).map(row => row.status);
}

async function getSectionQuantities() {
  const rows = await visit.listRows('sections');
  return Object.fromEntries(rows.map(row => [row.section, row.quantity]));
}

async function answerQuestion(isKept) {
  const [{ id }] = await visit.listRows('adjustment-questions');
  await visit.putChange('adjustment-answers', { id, isKept });
}

async function undoLatest() {
  const [{ id }] = await visit.listRows('adjustments');
  await visit.putChange('undone-adjustments', { id });
}

async function downloadCsv() {
  return (await visit.requestApi('exports/csv/detailed')).text();
}

describe('a corrected quantity', () => {
  beforeEach(() => visit.adjustEntry(OATS.code, '4'));

  it('is exported', async () => {
    expect(await downloadCsv()).toContain('Rolled Oats,4,2.50,10.00');
  });

  it("survives the device's next send", async () => {
    await visit.sendUpload('d1', 50, [
      OATS,
      WINE,
      UNKNOWN,
      createRecord('TEA', 45),
    ]);
    expect(await getSectionQuantities()).toEqual({ S1: 7, S3: 7 });
  });

  it('survives a restart', async () => {
    await visit.stop();
    const restarted = await startTestCombiner({ directory: visit.directory });
    expect((await restarted.getJson('overview')).totals.quantity).toBe(13);
  });

  it('is undone', async () => {
    await undoLatest();
    expect([await visit.getQuantity(), await listStatuses()]).toEqual([
      4020,
      ['undone'],
    ]);
  });

  it('is replaced by a second correction', async () => {
    await visit.adjustEntry(OATS.code, '5');
    expect([await visit.getQuantity(), await listStatuses()]).toEqual([
      14,
      ['applied', 'replaced'],
    ]);
  });

  it('applies again when the second correction is undone', async () => {
    await visit.adjustEntry(OATS.code, null);
    await undoLatest();
    expect(await visit.getQuantity()).toBe(13);
  });

  it('asks nothing when the device makes the same correction', async () => {
    await visit.sendUpload('d1', 50, [{ ...OATS, quantity: 4 }, WINE, UNKNOWN]);
    expect([await visit.getQuantity(), await listStatuses()]).toEqual([
      13,
      ['inactive'],
    ]);
  });

  it('asks nothing while a conflict omits its section', async () => {
    await visit.sendAcceptedUpload('d2', 50, [createRecord('TEA', 45)]);
    expect([await visit.getQuantity(), await listStatuses()]).toEqual([
      7,
      ['inactive'],
    ]);
  });

  describe.each([
    ['changes', [{ ...OATS, quantity: 40 }], { S1: 6 }, { S1: 42 }],
    [
      'moves',
      [{ ...OATS, section: 'S2' }],
      { S1: 2, S2: 4 },
      { S1: 2, S2: 4011 },
    ],
    ['deletes', [], { S1: 6 }, { S1: 2 }],
  ])(
    'when the device %s the entry',
    (_verb, records, keptQuantities, deviceQuantities) => {
      beforeEach(() => visit.sendUpload('d1', 50, [...records, WINE, UNKNOWN]));

      it.each([
        [true, keptQuantities],
        [false, deviceQuantities],
      ])('follows the answer isKept=%s', async (isKept, expectedQuantities) => {
        await answerQuestion(isKept);
        expect(await getSectionQuantities()).toEqual({
          ...expectedQuantities,
          S3: 7,
        });
        expect(await visit.listRows('adjustment-questions')).toEqual([]);
      });
    },
  );
});

it('removes one of two identical entries', async () => {
  await visit.sendUpload('d1', 50, [OATS, WINE, WINE, UNKNOWN]);
  await visit.adjustEntry('WINE', null);
  expect(await visit.getQuantity()).toBe(4020);
});

it('rejects the correction of an entry that changed after the page showed it', async () => {
  const [entry] = await visit.listRows('matching-entries?search=WINE');
  await visit.sendUpload('d1', 50, [OATS, { ...WINE, quantity: 3 }, UNKNOWN]);
  const response = await visit.adjustEntry('WINE', '5', { entry });
  expect((await response.json()).message).toMatch(/has just changed/);
});

describe('a renamed section', () => {
  beforeEach(() => visit.adjustSection('S3', 'S2'));

  it('is exported with a correction made after the rename', async () => {
    await visit.adjustEntry('999', '8');
    expect(await downloadCsv()).toContain('A1,S2,999,,8,');
  });

  it('keeps that correction when the rename is undone', async () => {
    const [{ id }] = await visit.listRows('adjustments');
    await visit.adjustEntry('999', '8');
    await visit.putChange('undone-adjustments', { id });
    expect(await getSectionQuantities()).toEqual({ S1: 4013, S3: 8 });
  });

  it('asks when the device adds entries under the old name', async () => {
    await visit.sendUpload('d1', 50, [
      OATS,
      WINE,
      UNKNOWN,
      createRecord('TEA', 45, { section: 'S3' }),
    ]);
    await answerQuestion(true);
    expect(await getSectionQuantities()).toEqual({ S1: 4013, S2: 8 });
  });

  it('survives an edit of one of its entries on the device', async () => {
    await visit.sendUpload('d1', 50, [OATS, WINE, { ...UNKNOWN, quantity: 9 }]);
    expect(await getSectionQuantities()).toEqual({ S1: 4013, S2: 9 });
  });

  it("conflicts with another device's count of the old name only once it is undone", async () => {
    await visit.sendAcceptedUpload('d2', 50, [
      createRecord('TEA', 45, { section: 'S3' }),
    ]);
    expect(await getSectionQuantities()).toEqual({ S1: 4013, S2: 7, S3: 1 });
    await undoLatest();
    expect(await visit.listRows('undecided-conflicts')).toHaveLength(1);
  });

  it('asks when another device counts the new name', async () => {
    await visit.sendAcceptedUpload('d2', 50, [
      createRecord('TEA', 45, { section: 's02' }),
    ]);
    expect(await listStatuses()).toEqual(['questioned']);
    await answerQuestion(true);
    expect(await getSectionQuantities()).toEqual({ S1: 4013, S2: 8 });
  });

  it('leaves a new count of the old name alone once the device has renamed it too', async () => {
    await visit.sendUpload('d1', 50, [
      OATS,
      WINE,
      { ...UNKNOWN, section: 'S2' },
      createRecord('TEA', 45, { section: 'S3' }),
    ]);
    expect(await getSectionQuantities()).toEqual({ S1: 4013, S2: 7, S3: 1 });
    expect(await listStatuses()).toEqual(['inactive']);
  });
});

it('rejects a rename to a counted section', async () => {
  const response = await visit.adjustSection('S3', 's01');
  expect((await response.json()).message).toMatch(
    /^A1\/s01 is already counted/,
  );
});

describe('a removed section', () => {
  beforeEach(() => visit.adjustSection('S3', null));

  it("stays out after the device's next send", async () => {
    await visit.sendUpload('d1', 50, [
      OATS,
      WINE,
      UNKNOWN,
      createRecord('TEA', 45),
    ]);
    expect(await getSectionQuantities()).toEqual({ S1: 4014 });
  });

  it.each([
    ['adds to it', [UNKNOWN, createRecord('TEA', 45, { section: 'S3' })]],
    ['renames it', [{ ...UNKNOWN, section: 'S4' }]],
  ])('asks when the device %s', async (_action, records) => {
    await visit.sendUpload('d1', 50, [OATS, WINE, ...records]);
    await answerQuestion(true);
    expect(await getSectionQuantities()).toEqual({ S1: 4013 });
  });
});

describe('a priced code', () => {
  beforeEach(() =>
    visit.putChange('price-adjustments', {
      code: '999',
      description: 'Lighter',
      price: '1,50',
      department: 'Grocery',
      reason: 'Shelf label',
    }),
  );

  it('is exported', async () => {
    expect(await downloadCsv()).toContain('999,Lighter,7,1.50,10.50');
  });

  it('adds to its department', async () => {
    expect(await visit.listRows('departments')).toMatchObject([
      { department: 'Grocery', retailAmount: 100_380_000_000n },
      { department: 'Liquor' },
    ]);
  });

  it('yields to a master that lists it', async () => {
    await visit.postMaster('code,description,price\n999,Matches,2.00');
    expect((await visit.getSection('S3')).retailAmount).toBe(140_000_000n);
    expect(await listStatuses()).toEqual(['inactive']);
  });
});

it.each(['S2', null])(
  'rejects the new section %j for a count that was kept over another',
  async newSection => {
    await visit.sendAcceptedUpload('d2', 50, [createRecord('TEA', 45)]);
    const [{ id, sides }] = await visit.listRows('undecided-conflicts');
    await visit.putChange('decisions', {
      conflictId: id,
      keptSideIds: [sides[0].id],
    });
    const response = await visit.adjustSection('S1', newSection);
    expect((await response.json()).message).toMatch(
      'Another count of this section is left out.',
    );
  },
);
