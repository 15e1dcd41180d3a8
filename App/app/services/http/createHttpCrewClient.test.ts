import { createItem } from '@shelftally/data/test/factories';

import {
  finishCounting,
  leaveCrew,
  leaveCrewOffline,
  pairDevice,
} from '@app/features/crew/membershipThunks';
import { selectProgress } from '@app/features/crew/selectors';
import {
  cancelPendingDeletion,
  queueFinalUpload,
} from '@app/features/crew/sync/sendChanges';
import { selectCatalog } from '@app/features/inventory/selectors';
import { deleteInventory } from '@app/features/inventory/thunks';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { replaceItemMaster } from '@app/features/item-master/slice';
import { selectIsPaired } from '@app/features/pairing/selectors';
import { selectSettings } from '@app/features/settings/selectors';

import { startCountedVisit } from '../../../../packages/combiner/test/testVisit';
import { createTestStore } from '../../../test/createTestStore';
import { listEntries, listItems } from '../../../test/storeHelpers';
import { createHttpCrewClient } from './createHttpCrewClient';
import {
  getClosedAddress,
  startRespondingServer,
  stopServers,
} from './test/loopbackServer';
import { pairApp } from './test/pairedApp';

const OWN_SETTINGS = { maxQty: 77, currency: { code: 'JPY', isChosen: true } };
const OWN_ITEM = createItem({ code: 'OWN' });
const EVERY_URL = /./;

let visit;
let app;
beforeEach(async () => {
  visit = await startCountedVisit([]);
  app = await pairApp(visit, { items: [OWN_ITEM], settings: OWN_SETTINGS });
});
afterEach(stopServers);

const listCodes = () => listItems(app.store).map(item => item.code);

async function getTotal() {
  const { totals, hasQuestions } = await visit.getJson('overview');
  return { quantity: totals.quantity, hasQuestions };
}

describe('pairing', () => {
  it.each([
    ['wrongPin', () => visit.uploadAddress],
    ['unreachable', getClosedAddress],
    ['unexpectedResponse', () => startRespondingServer(200, '<html>')],
  ])(
    'changes nothing after the failure %s',
    async (expectedFailure, getAddress) => {
      const { port } = await getAddress();
      const { store } = await createTestStore({
        isUnlocked: true,
        services: { crewClient: createHttpCrewClient() },
      });
      jest.useRealTimers();
      const state = store.getState();
      expect(
        await store.dispatch(
          pairDevice({ host: '127.0.0.1', port, pin: 'wrong', name: 'Ben' }),
        ),
      ).toBe(expectedFailure);
      expect(store.getState()).toBe(state);
    },
  );
});

describe('the setup', () => {
  it('is stored, and replaces the master, rules and currency', async () => {
    await app.runSync();
    await app.restartStore();
    const { currency } = await visit.getJson('overview');
    expect(listCodes()).toEqual(['012345678905', 'WINE', 'TEA']);
    expect(app.selectValue(selectSettings)).toMatchObject({
      maxQty: 9999,
      currency,
    });
  });

  it('changes nothing while its master is incomplete, and arrives after a restart', async () => {
    app.blockedUrl = /master/;
    await app.runSync();
    await app.restartStore();
    expect(listCodes()).toEqual(['OWN']);
    expect(app.selectValue(selectSettings)).toMatchObject(OWN_SETTINGS);
    app.blockedUrl = null;
    await app.runSync();
    expect(listCodes()).toHaveLength(3);
  });

  it('follows a changed rule without rebuilding the catalog', async () => {
    await app.runSync();
    const catalog = app.selectValue(selectCatalog);
    await visit.putChange('rule-switches', { name: 'expandUpcE', isOn: true });
    await app.runSync();
    expect(app.selectValue(selectSettings).expandUpcE).toBe(true);
    expect(app.selectValue(selectCatalog)).toBe(catalog);
  });

  it('loses its costs when the leader stops sharing them', async () => {
    for (const sharesCosts of [true, false]) {
      await visit.putChange('cost-sharing', { sharesCosts });
      await app.runSync();
      expect('unitCost' in listItems(app.store)[0]).toBe(sharesCosts);
    }
  });
});

describe('sending', () => {
  beforeEach(async () => {
    await app.runSync();
    await app.sendLines('TEA', '*40');
    await app.runSync();
  });

  async function deleteCount(isKept) {
    await app.dispatch(queueFinalUpload(isKept));
    await app.dispatch(deleteInventory());
  }

  it('values a keyed price on the combiner', async () => {
    await app.sendLines('LIGHTER', '**1.50');
    await app.runSync();
    expect((await visit.getJson('overview')).totals.retailAmount).toBe(
      1_615_000_000n,
    );
  });

  it("is valued by the visit's master after the device has replaced its own", async () => {
    const pages = [[createItem({ code: 'TEA', unitPrice: 990_000 })]];
    app.dispatch(
      replaceItemMaster({ ...app.selectValue(selectItemMaster), pages }),
    );
    await app.sendLines('TEA');
    await app.runSync();
    expect((await visit.getJson('overview')).totals.retailAmount).toBe(
      1_640_000_000n,
    );
  });

  it('replaces a count whose only entry was removed', async () => {
    await app.sendLines('--', 'WINE');
    await app.runSync();
    expect(await getTotal()).toEqual({ quantity: 1, hasQuestions: false });
  });

  it('sends nothing to another visit, and takes nothing from it', async () => {
    await visit.putChange('visits/new', { name: 'tuesday' });
    await app.sendLines('WINE');
    expect(await app.runSync()).toBe('otherVisit');
    expect(await visit.getQuantity()).toBe(0);
    expect(listCodes()).toHaveLength(3);
  });

  it.each([
    [true, 41],
    [false, 1],
  ])('after a deletion with isKept %s totals %i', async (isKept, quantity) => {
    await deleteCount(isKept);
    await app.sendLines('/', 'WINE');
    await app.runSync();
    expect(await getTotal()).toEqual({ quantity, hasQuestions: false });
  });

  it.each([
    [true, 6],
    [false, 1],
  ])(
    'after unsent changes, a deletion with isKept %s and a restart totals %i',
    async (isKept, quantity) => {
      app.blockedUrl = EVERY_URL;
      await app.sendLines('*4', 'WINE');
      await deleteCount(isKept);
      await app.sendLines('/', 'WINE');
      await app.runSync();
      await app.restartStore();
      app.blockedUrl = null;
      await app.runSync();
      expect(await getTotal()).toEqual({ quantity, hasQuestions: false });
      expect(app.selectValue(selectProgress)).toBe('sent');
    },
  );

  it('keeps a count in the total when the app stops before deleting it', async () => {
    await app.dispatch(queueFinalUpload(false));
    await app.runSync();
    await app.restartStore();
    app.dispatch(cancelPendingDeletion());
    await app.runSync();
    expect(await getTotal()).toEqual({ quantity: 40, hasQuestions: false });
  });

  it('stays finished after a deletion, until it counts again', async () => {
    const statuses = [];
    for (const runStep of [
      () => app.dispatch(finishCounting()),
      () => deleteCount(true),
      () => app.sendLines('WINE'),
    ]) {
      await runStep();
      await app.runSync();
      statuses.push((await visit.getJson('overview')).pairedDevices[0].status);
    }
    expect(statuses).toEqual(['finished', 'finished', 'counting']);
  });
});

describe('leaving', () => {
  beforeEach(async () => {
    await app.runSync();
    await app.sendLines('TEA');
  });

  it('sends the count, removes the master and restores the settings', async () => {
    await app.dispatch(leaveCrew());
    await app.restartStore();
    expect(await visit.getQuantity()).toBe(1);
    expect(listEntries(app.store)).toHaveLength(1);
    expect(listCodes()).toEqual([]);
    expect(app.selectValue(selectSettings)).toMatchObject(OWN_SETTINGS);
  });

  it('has the leader asked about a count that is deleted before pairing again', async () => {
    await app.dispatch(leaveCrew());
    await app.dispatch(deleteInventory());
    await app.pairDevice();
    await app.runSync();
    expect(await getTotal()).toEqual({ quantity: 0, hasQuestions: true });
  });

  it('does not happen out of range unless the user insists', async () => {
    app.blockedUrl = EVERY_URL;
    expect(await app.dispatch(leaveCrew())).toBe('unreachable');
    expect(app.selectValue(selectIsPaired)).toBe(true);
    await app.dispatch(leaveCrewOffline());
    expect(app.selectValue(selectIsPaired)).toBe(false);
  });

  it.each([
    ['in range', leaveCrew],
    ['out of range', leaveCrewOffline],
  ])('%s lets the device send without pairing', async (_description, leave) => {
    await app.dispatch(leave());
    await app.restartStore();
    await app.sendLines('WINE');
    expect(await app.sendOverWifi()).toMatchObject({ isConfirmed: true });
    expect(await getTotal()).toEqual({ quantity: 2, hasQuestions: false });
  });

  it('out of range delivers a final upload with the next send', async () => {
    await app.runSync();
    await app.dispatch(queueFinalUpload(false));
    await app.dispatch(deleteInventory());
    await app.dispatch(leaveCrewOffline());
    await app.sendOverWifi();
    expect(await getTotal()).toEqual({ quantity: 0, hasQuestions: false });
  });

  it('ends fully paired or fully unpaired, after whichever write it is interrupted', async () => {
    const { keyValueStore } = app.services;
    const { setMany } = keyValueStore;
    const snapshots = [];
    keyValueStore.setMany = async values => {
      await setMany(values);
      snapshots.push(new Map(keyValueStore.values));
    };
    await app.dispatch(leaveCrewOffline());

    const outcomes = new Set();
    for (const values of snapshots) {
      app.services = { ...app.services, keyValueStore: { values } };
      await app.restartStore();
      await app.runSync();
      const { maxQty } = app.selectValue(selectSettings);
      outcomes.add(
        [app.selectValue(selectIsPaired), listCodes().length, maxQty].join(),
      );
    }
    expect([...outcomes]).toEqual(['true,3,9999', 'false,0,77']);
  });
});
