import { createExport, createRecord } from '../../test/factories';
import { pairTestDevice } from '../../test/pairTestDevice';
import { startCountedVisit } from '../../test/testVisit';

const LIGHTER = createRecord('777', 1, { quantity: 2 });
const ROUTES = [
  ['POST', 'status'],
  ['GET', 'setup'],
  ['GET', 'master/1/0'],
  ['PUT', 'inventories/i1'],
  ['PUT', 'inventories/i1/added-items'],
  ['DELETE', 'pairing'],
];

let visit;
let device;
beforeEach(async () => {
  visit = await startCountedVisit([]);
  device = await pairTestDevice(visit);
});

describe('access', () => {
  it.each([
    [
      'was removed',
      () => visit.putChange('device-removals', { deviceId: 'p1' }),
    ],
    ['has left', () => device.sendRequest('DELETE', 'pairing')],
    [
      'paired with another visit',
      () => visit.putChange('visits/new', { name: 'tuesday' }),
    ],
  ])(
    'answers only 401 to a device that %s',
    async (_description, revokeAccess) => {
      await revokeAccess();
      for (const route of ROUTES) {
        const response = await device.sendRequest(...route);
        expect([response.status, await response.text()]).toEqual([401, '']);
      }
    },
  );

  it('answers only 401 without a credential', async () => {
    for (const [method, path] of ROUTES) {
      const response = await fetch(`${visit.uploadUrl}/crew/${path}`, {
        method,
      });
      expect([response.status, await response.text()]).toEqual([401, '']);
    }
  });

  it("does not let POST / replace a paired device's count", async () => {
    await device.sendInventory('i1', 10, [LIGHTER]);
    const response = await visit.sendUpload('p1', 20, [
      { ...LIGHTER, quantity: 9 },
    ]);
    expect(response.status).toBe(401);
    expect(await visit.getQuantity()).toBe(2);
  });

  it('rejects POST / from a device that was removed', async () => {
    await visit.putChange('device-removals', { deviceId: 'p1' });
    expect((await visit.sendUpload('p1', 20, [LIGHTER])).status).toBe(401);
  });

  it('accepts POST / from a device that has left', async () => {
    await device.sendInventory('i1', 10, [LIGHTER]);
    await device.sendRequest('DELETE', 'pairing');
    await visit.sendUpload('p1', 20, [{ ...LIGHTER, quantity: 9 }]);
    expect(await visit.getQuantity()).toBe(9);
  });

  it("rejects an upload under another device's ID", async () => {
    await pairTestDevice(visit, 'p2', 'Ben');
    const response = await device.sendRequest(
      'PUT',
      'inventories/i1',
      createExport('p2', 10, [LIGHTER]),
    );
    expect(response.status).toBe(400);
    expect(await visit.getQuantity()).toBe(0);
  });
});

describe('the setup', () => {
  async function readEverything() {
    const setup = await device.getJson('setup');
    const page = await device.getJson(`master/${setup.master.version}/0`);
    return JSON.stringify([setup, page]);
  }

  it.each([
    [false, ['unitPrice']],
    [true, ['marginBasisPoints', 'unitPrice', 'unitCost', 'onHandQuantity']],
  ])(
    'with sharesCosts %s has the figures %j',
    async (sharesCosts, expectedNames) => {
      await visit.putChange('departments', {
        number: '5',
        name: 'Candy',
        margin: '25',
      });
      if (sharesCosts) await visit.putChange('cost-sharing', { sharesCosts });
      const names = (await readEverything()).match(
        /marginBasisPoints|unitPrice|unitCost|onHandQuantity/g,
      );
      expect(new Set(names)).toEqual(new Set(expectedNames));
    },
  );

  it('has no page of a master that was replaced', async () => {
    const { master } = await device.getJson('setup');
    await visit.postMaster('code,description,price\nTEA,Tea,1.00');
    expect(
      (await device.sendRequest('GET', `master/${master.version}/0`)).status,
    ).toBe(404);
  });

  it('keeps its version when a count arrives', async () => {
    const { version } = await device.getJson('setup');
    await device.sendInventory('i1', 10, [LIGHTER]);
    expect((await device.getJson('setup')).version).toBe(version);
  });
});

describe('added items', () => {
  const createItems = unitPrice => [
    { code: '777', description: 'Lighter', unitPrice },
  ];
  const getAmount = async () =>
    (await visit.getJson('overview')).totals.retailAmount;

  let otherDevice;
  beforeEach(async () => {
    otherDevice = await pairTestDevice(visit, 'p2', 'Ben');
    await device.sendAddedItems('i1', 2, createItems(15_000));
    await device.sendInventory('i1', 10, [LIGHTER]);
    await otherDevice.sendInventory('i1', 10, [
      createRecord('777', 2, { section: 'S2' }),
    ]);
  });

  it('price the code for every device', async () => {
    expect(await getAmount()).toBe(45_000_000n);
  });

  it('are not replaced by a delayed request', async () => {
    await device.sendAddedItems('i1', 1, createItems(990_000));
    expect(await getAmount()).toBe(45_000_000n);
  });

  it("keep their price against another device's item without one", async () => {
    await otherDevice.sendAddedItems('i1', 3, createItems(undefined));
    expect(await getAmount()).toBe(45_000_000n);
  });

  it('stay when their device leaves and sends many times', async () => {
    await device.sendRequest('DELETE', 'pairing');
    for (const quantity of [3, 4, 5]) {
      await visit.sendUpload('p1', 20 + quantity, [{ ...LIGHTER, quantity }]);
    }
    expect(await getAmount()).toBe(90_000_000n);
  });

  it('leave the total with their inventory', async () => {
    await device.sendInventory('i1', 20, []);
    expect(await getAmount()).toBe(0n);
  });

  describe('with different prices on two devices', () => {
    const isExportable = async () =>
      (await visit.getJson('overview')).isExportable;

    beforeEach(() => otherDevice.sendAddedItems('i1', 3, createItems(20_000)));

    it('hold the exports', async () => {
      expect(await isExportable()).toBe(false);
    });

    it.each([
      [
        'the devices agree',
        () => otherDevice.sendAddedItems('i1', 4, createItems(15_000)),
      ],
      [
        'the master has a price',
        () => visit.postMaster('code,description,price\n777,Lighter,1.50'),
      ],
    ])('allow the exports once %s', async (_description, settlePrice) => {
      await settlePrice();
      expect([await isExportable(), await getAmount()]).toEqual([
        true,
        45_000_000n,
      ]);
    });

    it('allow the exports once no entry has the code', async () => {
      await device.sendInventory('i1', 20, [createRecord('TEA', 3)]);
      await otherDevice.sendInventory('i1', 20, [
        createRecord('TEA', 4, { section: 'S2' }),
      ]);
      expect(await isExportable()).toBe(true);
    });
  });
});

describe('a device that pairs again', () => {
  const RECOUNT = createRecord('777', 15, { section: 'S2', quantity: 2 });

  beforeEach(async () => {
    await device.sendInventory('i1', 10, [LIGHTER]);
    device = await pairTestDevice(visit);
  });

  it.each([[[]], [[RECOUNT]]])(
    'raises a question about the count that it lost, when it sends %j',
    async records => {
      await device.sendInventory('i2', 20, records);
      expect(await visit.listRows('questions')).toMatchObject([
        { kind: 'cleared', sectionNames: ['A1/S1'] },
      ]);
    },
  );

  it('raises no question about a count that it still held, and deleted afterwards', async () => {
    await device.sendInventory('i1', 12, [LIGHTER]);
    await device.sendInventory('i2', 20, [RECOUNT]);
    expect(await visit.getJson('overview')).toMatchObject({
      totals: { quantity: 4 },
      hasQuestions: false,
    });
  });
});
