import { START_TIME } from '@shelftally/data/test/factories';

import { groupRows, sumQuantities } from '../src/collections';
import { encodeJson } from './factories';

const HOUR_MS = 3_600_000;
const CLOCK_SHIFTS_MS = [1, 5, 30, 9000].flatMap(hours => [
  hours * HOUR_MS,
  -hours * HOUR_MS,
]);
const STEP_COUNT = 40;

/**
 * Simulates one night. Returns the uploads in their order of arrival, the
 * quantity on the shelves, each upload's real time, and a test for the entries
 * that are not on the shelves.
 *
 * Without `hasInputErrors` the crew only counts, corrects and sends, and requests
 * are still repeated and reordered. With it, one device runs release 1.0: its
 * `exportedAt` follows its clock, and its uploads are all sent, in order.
 *
 * With `hasPairedDevices`, every other device is paired, and deleting its count is routine.
 */
export function simulateCrew(seed, { hasInputErrors, hasPairedDevices }) {
  const getRandom = createRandom(seed);
  const pickRandom = values => values[getRandom(values.length)];
  const arrivals = [];
  const exportTimes = new Map();
  const staleKeys = new Set();
  let time = START_TIME;
  let sectionCount = 0;
  let shelfQuantity = 0;

  function addEntries(device, section, items) {
    const entries = items.map(({ code, quantity }) => {
      time += 1 + getRandom(20_000);
      return {
        area: 'A',
        section,
        code,
        quantity,
        createdAt: time + device.clockOffset,
      };
    });
    device.entries.push(...entries);
    return entries;
  }

  function createItems() {
    return Array.from({ length: 1 + getRandom(4) }, () => ({
      code: `C${getRandom(12)}`,
      quantity: pickRandom([1 + getRandom(40), (1 + getRandom(9000)) / 1000]),
    }));
  }

  function createShelf() {
    const items = createItems();
    shelfQuantity = sumQuantities([{ quantity: shelfQuantity }, ...items]);
    return { section: String(++sectionCount), items };
  }

  function markStale(device, entries) {
    for (const { createdAt } of entries) {
      staleKeys.add(`${device.deviceId} ${createdAt}`);
    }
  }

  function exportCount(device, source = 'network', mode = 'detailed') {
    time += 1000;
    device.exportedAt = Math.max(
      time + device.clockOffset,
      device.isOrdered ? device.exportedAt + 1 : -Infinity,
    );
    exportTimes.set(`${device.deviceId} ${device.exportedAt}`, time);
    const records =
      mode === 'detailed'
        ? device.entries
        : Array.from(
            groupRows(device.entries, entry => entry.code).values(),
            group => ({
              ...group[0],
              quantity: sumQuantities(group),
              createdAt: Math.min(...group.map(entry => entry.createdAt)),
            }),
          );
    const bytes = encodeJson({
      deviceId: device.deviceId,
      exportedAt: new Date(device.exportedAt),
      mode,
      entries: records.map(record => ({
        ...record,
        createdAt: new Date(record.createdAt),
      })),
    });
    const { deviceId, deletionCount, isPaired, isOrdered } = device;
    // A paired device's file can show a count that the device has not sent, which raises a question.
    if (source === 'file' && isOrdered && (!isPaired || hasInputErrors)) {
      return { bytes, origin: { source } };
    }
    const origin = { source: 'network', isOrdered };
    if (!isPaired) return { bytes, origin };
    const inventoryId = `inventory-${deletionCount}`;
    return { bytes, origin: { ...origin, inventoryId }, deviceId };
  }

  function deliverUpload(arrival, delayMs = 0) {
    const isDelayed = arrival.origin.isOrdered !== false;
    arrivals.push({
      ...arrival,
      arrivalTime: time + (isDelayed ? delayMs : 0),
    });
  }

  function deliverLate(device) {
    const source = pickRandom(['network', 'file']);
    deliverUpload(exportCount(device, source), pickRandom([0, HOUR_MS]));
  }

  /** A paired device's final upload arrives late, as from out of range. */
  function clearDevice(device, isKept = true) {
    if (!isKept) device.entries = [];
    if (device.isPaired) deliverUpload(exportCount(device), getRandom(HOUR_MS));
    device.deletionCount += 1;
    device.entries = [];
  }

  function countSection(device) {
    const { section, items } = createShelf();
    return addEntries(device, section, items);
  }

  const routineActions = {
    countSection,
    sendCount: device => deliverUpload(exportCount(device)),
    addFile: device =>
      deliverUpload(exportCount(device, 'file'), getRandom(HOUR_MS)),
    repeatSend(device) {
      const arrival = exportCount(device);
      deliverUpload(arrival);
      deliverUpload(arrival, getRandom(HOUR_MS));
    },
    reorderSends(device) {
      deliverUpload(exportCount(device), getRandom(HOUR_MS));
      countSection(device);
      deliverUpload(exportCount(device));
    },
    editQuantity(device) {
      const entry = pickRandom(device.entries);
      const { quantity } = entry;
      entry.quantity = 4011;
      deliverUpload(exportCount(device));
      entry.quantity = quantity;
    },
    deleteEntries(device) {
      const entries = addEntries(device, `T${++sectionCount}`, createItems());
      deliverUpload(exportCount(device));
      device.entries = device.entries.filter(entry => !entries.includes(entry));
      markStale(device, entries);
    },
  };

  const pairedActions = {
    deleteKeptCount(device) {
      clearDevice(device);
      countSection(device);
    },
    deleteDiscardedCount(device) {
      clearDevice(device);
      markStale(
        device,
        addEntries(device, `T${++sectionCount}`, createItems()),
      );
      deliverUpload(exportCount(device), getRandom(HOUR_MS));
      clearDevice(device, false);
      countSection(device);
    },
    leaveCrew(device) {
      if (getRandom(2) === 0) return;
      deliverUpload(exportCount(device));
      device.isPaired = false;
    },
    removeEveryEntry(device) {
      clearDevice(device);
      routineActions.deleteEntries(device);
      if (getRandom(2) === 0) deliverUpload(exportCount(device));
      countSection(device);
    },
  };

  const inputErrors = {
    changeClock(device) {
      device.clockOffset += pickRandom(CLOCK_SHIFTS_MS);
    },
    clearAfterSend(device) {
      deliverLate(device);
      clearDevice(device);
      if (getRandom(2) === 0) inputErrors.changeClock(device);
      if (getRandom(2) === 0) deliverUpload(exportCount(device));
      countSection(device);
    },
    recountUnderAnotherName(device) {
      deliverUpload(exportCount(device));
      clearDevice(device);
      const { section, items } = createShelf();
      markStale(device, addEntries(device, `W${section}`, items));
      deliverLate(device);
      clearDevice(device, false);
      if (getRandom(2) === 0) inputErrors.changeClock(device);
      addEntries(device, section, items);
    },
    countSectionTwice(device) {
      const other = pickRandom(
        devices.filter(candidate => candidate !== device),
      );
      const entries = countSection(device);
      const paddedSection = pickRandom(['', '0', '00']) + entries[0].section;
      addEntries(other, paddedSection, entries);
    },
    shareSection(device) {
      const other = pickRandom(
        devices.filter(candidate => candidate !== device),
      );
      const { section, items } = createShelf();
      addEntries(device, `Shared ${section}`, items);
      addEntries(other, `shared${section}`, createShelf().items);
    },
    addSummaryFile(device) {
      deliverUpload(exportCount(device, 'file', 'summarized'));
    },
  };

  const devices = Array.from({ length: 2 + getRandom(3) }, (_, index) => ({
    deviceId: `d${index}`,
    isPaired: hasPairedDevices && index % 2 === 0,
    isOrdered: !(hasInputErrors && index === 1),
    deletionCount: 0,
    clockOffset: 0,
    exportedAt: -Infinity,
    entries: [],
  }));
  for (const device of devices) {
    if (hasInputErrors && getRandom(3) === 0) {
      device.clockOffset = -(12 + getRandom(200)) * HOUR_MS;
      markStale(device, addEntries(device, '1', createItems()));
      device.clockOffset = 0;
    }
    if (getRandom(2) === 0) deliverUpload(exportCount(device));
    countSection(device);
  }
  const actions = Object.values({
    ...routineActions,
    ...(hasInputErrors && inputErrors),
  });
  for (let step = 0; step < STEP_COUNT; step++) {
    const device = pickRandom(devices);
    const extraActions = device.isPaired ? Object.values(pairedActions) : [];
    pickRandom([...actions, ...extraActions])(device);
  }
  for (const device of devices) {
    deliverUpload(exportCount(device, pickRandom(['network', 'file'])));
  }

  return {
    arrivals: arrivals.sort(
      (first, second) => first.arrivalTime - second.arrivalTime,
    ),
    deviceIds: devices.map(device => device.deviceId),
    shelfQuantity,
    getExportTime: (deviceId, { exportedAt }) =>
      exportTimes.get(`${deviceId} ${exportedAt}`),
    isStale: (deviceId, { createdAt }) =>
      staleKeys.has(`${deviceId} ${createdAt}`),
  };
}

/** Returns a function that gives an integer from 0 to `limit` - 1. */
function createRandom(seed) {
  let state = 1 + seed * 7919;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}
