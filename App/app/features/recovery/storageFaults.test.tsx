import { Text } from 'react-native';
import { screen } from '@testing-library/react-native';

import { createEntries } from '@shelftally/data/test/factories';

import { selectItemCount } from '@app/features/item-master/selectors';
import { LOG_KEY } from '@app/logger/errorLog';
import { WRITE_RETRY_DELAY_MS } from '@app/redux/persistence/createSliceWriter';

import { createTestStore } from '../../../test/createTestStore';
import { createFakeKeyValueStore } from '../../../test/fakes/createFakeKeyValueStore';
import {
  createFakeServices,
  getSharedText,
  listFeedbackLevels,
} from '../../../test/fakes/createFakeServices';
import { launchApp, renderApp, restartApp } from '../../../test/renderApp';
import {
  advanceTime,
  openTab,
  pressButton,
  scanOnScreen,
  sendLines,
} from '../../../test/screenHelpers';
import { listEntries } from '../../../test/storeHelpers';

const CODE = '012345678905';
const ITEMS = [{ code: 'UNCOUNTED', description: 'Oats' }];

/** Returns unopened services whose storage holds 203 entries on three pages. */
async function createServicesWithCount() {
  const { services } = await createTestStore({
    entries: createEntries(203),
    items: ITEMS,
    isUnlocked: true,
  });
  return createFakeServices({
    keyValueStore: createFakeKeyValueStore(services.keyValueStore.values),
  });
}

function queryRunningTotal(quantity) {
  return screen.queryByLabelText(
    `Running total: ${quantity} units, amount n/a`,
  );
}

async function skipDamage() {
  await pressButton('Continue without the damaged part');
  await pressButton('Continue');
}

async function exportCount() {
  await openTab('Import/Export');
  await pressButton('Export');
  await pressButton('Export');
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  [
    'a failed read',
    'Could not read the saved count',
    ({ faults }) => (faults.read = true),
  ],
  [
    'a damaged page',
    'Part of the saved data is damaged',
    ({ values }) => values.set('inventory/page/0/1', '[{"id'),
  ],
  [
    'a newer format version',
    'Update Shelftally to open this count',
    ({ values }) => values.set('settings/manifest', '{"formatVersion":3}'),
  ],
])('%s', (_title, expectedMessage, injectFault) => {
  it('shows its own error screen', async () => {
    const services = await createServicesWithCount();
    injectFault(services.keyValueStore);
    await launchApp(services);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('overwrites nothing', async () => {
    const services = await createServicesWithCount();
    injectFault(services.keyValueStore);
    const valuesBefore = new Map(services.keyValueStore.values);
    await launchApp(services);
    await pressButton('Retry');
    await advanceTime(60_000);
    services.keyValueStore.values.delete(LOG_KEY);
    expect(services.keyValueStore.values).toEqual(valuesBefore);
  });
});

it('opens the count on Retry after a failed read', async () => {
  const services = await createServicesWithCount();
  services.keyValueStore.faults.read = true;
  await launchApp(services);
  services.keyValueStore.faults.read = false;
  await pressButton('Retry');
  expect(queryRunningTotal(203)).toBeOnTheScreen();
});

it('continues with the intact pages when the user accepts the damage', async () => {
  const services = await createServicesWithCount();
  services.keyValueStore.values.delete('inventory/page/0/2');
  await launchApp(services);
  await skipDamage();
  expect(queryRunningTotal(200)).toBeOnTheScreen();
});

describe('an invalid row', () => {
  async function launchWithInvalidRows(...sliceNames) {
    const services = await createServicesWithCount();
    const { values, faults } = services.keyValueStore;
    for (const key of values.keys()) {
      if (sliceNames.some(name => key === `${name}/page/0/0`)) {
        values.set(key, values.get(key).replace('[', '[{"code":7},'));
      }
    }
    faults.write = true;
    await launchApp(services);
    return services;
  }

  it('says how many entries are lost', async () => {
    await launchWithInvalidRows('inventory');
    expect(screen.getByText(/^1 entry will be missing/)).toBeOnTheScreen();
  });

  it('exports every sound entry past damage in two slices, on a full disk', async () => {
    const services = await launchWithInvalidRows('inventory', 'itemMaster');
    await skipDamage();
    await skipDamage();
    await exportCount();
    expect(getSharedText(services).match(/A1,S1,/g)).toHaveLength(203);
  });
});

describe('when storage does not open', () => {
  async function launchWithReadFailure() {
    const services = createFakeServices();
    services.keyValueStore.faults.read = true;
    await launchApp(services);
    return services;
  }

  it('shares the log', async () => {
    const services = await launchWithReadFailure();
    await pressButton('Share the error log');
    expect(getSharedText(services)).toContain(
      'open storage: Error: Simulated read failure',
    );
  });

  it('reports a log that cannot be written', async () => {
    const services = await launchWithReadFailure();
    services.fileExporter.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Share the error log');
    expect(screen.getByText('Could not write file')).toBeOnTheScreen();
  });
});

it('waits for a slow read, however long it takes', async () => {
  const services = await createServicesWithCount();
  const { getMany } = services.keyValueStore;
  services.keyValueStore.getMany = keys =>
    new Promise(resolve => setTimeout(() => resolve(getMany(keys)), 60_000));
  await launchApp(services);
  // The language, the manifests and the pages are read in turn.
  await advanceTime(60_000);
  await advanceTime(119_000);
  expect(screen.getByText('Opening your count…')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(queryRunningTotal(203)).toBeOnTheScreen();
});

it('plays the error tone for a scan while the store opens', async () => {
  const services = createFakeServices();
  services.deviceInfoProvider.getDeviceId = () => new Promise(() => {});
  await launchApp(services);
  await scanOnScreen(CODE);
  expect(listFeedbackLevels(services)).toEqual(['error']);
});

describe('a full disk', () => {
  async function scanOnFullDisk() {
    const { services } = await renderApp();
    services.keyValueStore.faults.write = true;
    await sendLines(CODE);
    return services;
  }

  async function freeDiskSpace(services) {
    services.keyValueStore.faults.write = false;
    await advanceTime(WRITE_RETRY_DELAY_MS * 3);
  }

  it('plays the error tone instead of the success haptic', async () => {
    expect(listFeedbackLevels(await scanOnFullDisk())).toEqual(['error']);
  });

  it('shows "Not saved" for as long as writes fail', async () => {
    const services = await scanOnFullDisk();
    await advanceTime(60_000);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    await freeDiskSpace(services);
    expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
  });

  it('stores the scan once space is free', async () => {
    const services = await scanOnFullDisk();
    await freeDiskSpace(services);
    const { store } = await restartApp(services);
    expect(listEntries(store)).toMatchObject([{ code: CODE }]);
  });

  it('still exports the unsaved scan', async () => {
    const services = await scanOnFullDisk();
    await exportCount();
    expect(getSharedText(services)).toContain(CODE);
  });
});

describe('a rendering error', () => {
  async function scanWithRenderingError() {
    const { services } = await renderApp({
      entries: createEntries(2),
      items: ITEMS,
    });
    const renderText = Text.prototype.render;
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const renderSpy = jest
      .spyOn(Text.prototype, 'render')
      .mockImplementation(function () {
        if (this.props.children === CODE) {
          throw new Error('Simulated rendering failure');
        }
        return renderText.call(this);
      });
    // With the space, only the saved entry fails to render, not the scan field.
    await sendLines(`${CODE} `);
    renderSpy.mockRestore();
    return services;
  }

  it('shows the recovery screen', async () => {
    await scanWithRenderingError();
    expect(
      screen.getByText(/Your count of 3 entries is intact/),
    ).toBeOnTheScreen();
  });

  it('returns to the whole count', async () => {
    await scanWithRenderingError();
    await pressButton('Back to counting');
    expect(queryRunningTotal(3)).toBeOnTheScreen();
  });

  it('removes the item master and keeps the count', async () => {
    const services = await scanWithRenderingError();
    await pressButton('Remove the item master');
    await pressButton('Remove');
    const { store } = await restartApp(services);
    expect(selectItemCount(store.getState())).toBe(0);
    expect(queryRunningTotal(3)).toBeOnTheScreen();
  });

  it('exports the count from the recovery screen', async () => {
    const services = await scanWithRenderingError();
    await pressButton('Export the count as CSV');
    expect(getSharedText(services)).toContain(CODE);
  });
});
