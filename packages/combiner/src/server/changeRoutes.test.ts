import { createExport, createRecord, encodeJson } from '../../test/factories';
import { startTestCombiner } from '../../test/testCombiner';

const FIRST_RECORD = createRecord('X', 1, { quantity: 1 });
const SECOND_RECORD = createRecord('X', 2, { quantity: 10 });

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
  await combiner.sendAcceptedUpload('d1', 10, [FIRST_RECORD]);
});

async function getQuantity() {
  return (await combiner.getJson('overview')).totals.quantity;
}

describe('a new device', () => {
  beforeEach(() =>
    combiner.sendUpload('d2', 10, [{ ...SECOND_RECORD, section: 'S2' }]),
  );

  it('blocks exports and adds nothing while it is pending', async () => {
    expect(await combiner.getJson('overview')).toMatchObject({
      isExportable: false,
      totals: { quantity: 1 },
    });
  });

  it('is counted once it is named', async () => {
    await combiner.putChange('devices', { deviceId: 'd2', name: 'Back room' });
    expect(await getQuantity()).toBe(11);
  });

  it.each([
    [' ', 'Enter a name for this phone'],
    ['phone D1', 'Another phone is already named phone D1'],
  ])('cannot be named %j', async (name, message) => {
    const response = await combiner.putChange('devices', {
      deviceId: 'd2',
      name,
    });
    expect(await response.json()).toMatchObject({ message });
  });

  it('stops blocking exports when it is excluded, also after it sends again', async () => {
    await combiner.putChange('exclusions', {
      kind: 'device',
      id: 'd2',
      isExcluded: true,
    });
    await combiner.sendUpload('d2', 20, [createRecord('Y', 15)]);
    expect(await combiner.getJson('overview')).toMatchObject({
      isExportable: true,
      totals: { quantity: 1 },
    });
  });
});

describe.each(['device', 'count'])(
  'an excluded %s that sent four times',
  kind => {
    let id;
    beforeEach(async () => {
      for (const minute of [11, 12, 13]) {
        await combiner.sendUpload('d1', minute, [FIRST_RECORD]);
      }
      const [{ deviceId, uploads }] = await combiner.listRows('devices');
      id = kind === 'device' ? deviceId : uploads[0].countId;
      await combiner.putChange('exclusions', { kind, id, isExcluded: true });
    });

    it('stays out when it sends again', async () => {
      await combiner.sendUpload('d1', 20, [FIRST_RECORD, SECOND_RECORD]);
      expect(await getQuantity()).toBe(0);
    });

    it('is counted again when it is included', async () => {
      await combiner.putChange('exclusions', { kind, id, isExcluded: false });
      expect(await getQuantity()).toBe(1);
    });
  },
);

it('combines a file added on the page like an upload', async () => {
  await combiner.postFile(
    'uploads',
    encodeJson(createExport('d1', 20, [FIRST_RECORD, SECOND_RECORD])),
  );
  expect(await getQuantity()).toBe(11);
});

describe('a question', () => {
  let answerChange;
  beforeEach(async () => {
    await combiner.sendUpload('d1', 20, [{ ...SECOND_RECORD, section: 'S2' }]);
    const [{ id }] = await combiner.listRows('questions');
    answerChange = { questionIds: [id], isKept: false };
  });

  it('blocks exports until it is answered', async () => {
    expect((await combiner.requestApi('exports/csv/detailed')).status).toBe(
      400,
    );
    await combiner.putChange('answers', answerChange);
    expect((await combiner.requestApi('exports/csv/detailed')).status).toBe(
      200,
    );
  });

  it('can be answered differently later', async () => {
    await combiner.putChange('answers', answerChange);
    await combiner.putChange('answers', { ...answerChange, isKept: true });
    expect(await getQuantity()).toBe(11);
  });

  it('rejects an answer when its count changed after the page showed it', async () => {
    await combiner.sendUpload('d1', 15, [{ ...FIRST_RECORD, quantity: 2 }]);
    expect((await combiner.putChange('answers', answerChange)).status).toBe(
      400,
    );
  });
});

describe('a decision', () => {
  beforeEach(() => combiner.sendAcceptedUpload('d2', 10, [SECOND_RECORD]));

  async function createDecision(sideIndexes) {
    const [{ id, sides }] = await combiner.listRows('undecided-conflicts');
    return {
      conflictId: id,
      keptSideIds: sideIndexes.map(index => sides[index].id),
    };
  }

  async function keepSides(sideIndexes) {
    await combiner.putChange('decisions', await createDecision(sideIndexes));
  }

  it.each([
    [[1], 10],
    [[0, 2], 101],
    [[0, 1, 2], 111],
  ])('counts the sides %j of three', async (sideIndexes, expectedQuantity) => {
    await combiner.sendAcceptedUpload('d3', 10, [
      createRecord('X', 3, { quantity: 100 }),
    ]);
    await keepSides(sideIndexes);
    expect(await getQuantity()).toBe(expectedQuantity);
  });

  it('holds when a later upload changes only another section', async () => {
    await keepSides([1]);
    await combiner.sendUpload('d2', 20, [
      SECOND_RECORD,
      createRecord('Y', 15, { section: 'S2', quantity: 5 }),
    ]);
    expect(await getQuantity()).toBe(15);
  });

  it.each([
    [
      'the kept side is edited',
      [1],
      'd2',
      [{ ...SECOND_RECORD, quantity: 7 }],
      7,
    ],
    [
      'the discarded side is edited',
      [1],
      'd1',
      [{ ...FIRST_RECORD, quantity: 7 }],
      10,
    ],
    [
      'an added side gains an entry',
      [0, 1],
      'd1',
      [FIRST_RECORD, createRecord('Y', 15)],
      12,
    ],
  ])(
    'holds when %s',
    async (_description, sideIndexes, deviceId, records, expectedQuantity) => {
      await keepSides(sideIndexes);
      await combiner.sendUpload(deviceId, 20, records);
      expect(await getQuantity()).toBe(expectedQuantity);
    },
  );

  it('keeps the order of its sides when the first gains an entry', async () => {
    await keepSides([0, 1]);
    await combiner.sendUpload('d1', 20, [FIRST_RECORD, createRecord('Y', 15)]);
    expect(await combiner.listRows('decided-conflicts')).toMatchObject([
      { sides: [{ deviceName: 'Phone d1' }, { deviceName: 'Phone d2' }] },
    ]);
  });

  it('is asked again when an added side is deleted and counted anew', async () => {
    const otherRecord = createRecord('Z', 3, { section: 'S2' });
    await combiner.sendUpload('d1', 11, [FIRST_RECORD, otherRecord]);
    await keepSides([0, 1]);
    await combiner.sendUpload('d1', 20, [otherRecord, createRecord('X', 15)]);
    expect(await combiner.listRows('undecided-conflicts')).toHaveLength(1);
  });

  it.each([
    [
      'the discarded side gains an entry',
      'd1',
      [FIRST_RECORD, createRecord('Y', 15)],
    ],
    ['a third side appears', 'd3', [createRecord('X', 3)]],
  ])('is asked again when %s', async (_description, deviceId, records) => {
    await keepSides([1]);
    await combiner.sendAcceptedUpload(deviceId, 20, records);
    expect(await combiner.listRows('undecided-conflicts')).toMatchObject([
      { status: 'changed' },
    ]);
  });

  it('is rejected when a side changed after the page showed it', async () => {
    const decision = await createDecision([0]);
    await combiner.sendUpload('d2', 20, [{ ...SECOND_RECORD, quantity: 7 }]);
    expect((await combiner.putChange('decisions', decision)).status).toBe(400);
  });
});

describe('label patterns', () => {
  it('prices a scale label', async () => {
    await combiner.postMaster('code,description,price\n212345000007,Ham,1.00');
    await combiner.sendUpload('d1', 20, [
      FIRST_RECORD,
      createRecord('212345007495', 2, { quantity: 2 }),
    ]);
    await combiner.putChange('label-patterns', ['2IIIIIXPPPPC']);
    expect((await combiner.getJson('overview')).totals.retailAmount).toBe(
      149_800_000n,
    );
  });

  it('rejects an invalid pattern with its reason', async () => {
    const response = await combiner.putChange('label-patterns', [
      '2IIIII?PPPPC',
    ]);
    expect((await response.json()).message).toMatch('Use only digits');
  });
});
