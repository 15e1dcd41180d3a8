import { unzipSync } from 'fflate';

import { createXlsx } from '@shelftally/data/test/createXlsx';

import storageVersion1 from '../fixtures/storage-version-1.json';
import { createDevice } from './createDevice';
import { launchReleaseApp } from './launchReleaseApp';

const CODE = '012345678905';
const MASTER_ROWS = [
  ['code', 'description', 'price'],
  [CODE, 'Café 緑茶', '2.50'],
];
const MASTER_TEXT = MASTER_ROWS.join('\n');
const MASTER_FILE = { name: 'items.csv', bytes: Buffer.from(MASTER_TEXT) };
const WORKBOOK_BYTES = Buffer.from(createXlsx({ Items: MASTER_ROWS }));

async function pressControls(app, ...labels) {
  for (const label of labels) await app.pressControl(label);
}

/** Imports the master, and scans its item once in A1/S1. */
async function startCount(platform, masterFile = MASTER_FILE) {
  const device = createDevice(platform);
  device.pickedFile = masterFile;
  const app = await launchReleaseApp(device);
  await pressControls(
    app,
    'Import/Export',
    'Import item master',
    'Import',
    'Done',
    'Inventory',
  );
  await app.submitText('Area', 'A1');
  await app.submitText('Section', 'S1');
  device.playedTones = [];
  await app.sendLine(CODE);
  return { app, device };
}

function exportCount(app, ...optionLabels) {
  return pressControls(
    app,
    'Import/Export',
    'Export',
    ...optionLabels,
    'Export',
  );
}

/** Unlocks through the licence client, and sets the computer's address. */
async function startCountWithComputer(platform) {
  const { app, device } = await startCount(platform);
  device.handleRequest = () => ({ status: 200, body: '{"token":"token"}' });
  await pressControls(app, 'Settings', 'Unlock');
  await app.submitText('E-mail', 'owner@shelftally.test');
  await app.pressControl('Back');
  await app.submitText('Wi-Fi host', 'localhost');
  device.handleRequest = () => ({ status: 200, body: '' });
  device.requests = [];
  return { app, device };
}

function sendCount(app) {
  return pressControls(app, 'Import/Export', 'Send over Wi-Fi');
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  it('prices a scan from the imported master', async () => {
    const { app } = await startCount(platform);
    await app.sendLine('*24');
    expect(app.getScreenText()).toContain(
      'Running total: 24 units, amount 60.00',
    );
  });

  it.each([
    ['a workbook', 'items.xlsx', WORKBOOK_BYTES],
    [
      'UTF-16 text',
      'items.txt',
      Buffer.from(`\uFEFF${MASTER_TEXT}`, 'utf16le'),
    ],
  ])('imports a master from %s', async (_title, name, bytes) => {
    const { app } = await startCount(platform, { name, bytes });
    expect(app.getScreenText()).toContain('Café 緑茶');
  });

  it('rejects a scan on Settings with the error tone', async () => {
    const { app, device } = await startCount(platform);
    await app.pressControl('Settings');
    await app.sendLine(CODE);
    expect(device.playedTones).toEqual(['success', 'error']);
  });

  it('plays the saved tone once for each scan', async () => {
    const { app, device } = await startCount(platform);
    await app.sendLine(`${CODE}\n${CODE}`);
    expect(device.playedTones).toEqual(['success', 'success', 'success']);
  });

  it('continues the count after a restart', async () => {
    const { device } = await startCount(platform);
    const app = await launchReleaseApp(device);
    await app.sendLine(CODE);
    expect(app.getScreenText()).toContain(
      'Running total: 2 units, amount 5.00',
    );
  });

  it('opens storage version 1 with the same total', async () => {
    const device = createDevice(platform);
    device.storedValues = new Map(Object.entries(storageVersion1));
    const app = await launchReleaseApp(device);
    await app.pressControl('Totals');
    expect(app.getScreenText()).toContain('72.50');
  });

  it('shares a CSV export', async () => {
    const { app, device } = await startCount(platform);
    await exportCount(app);
    expect(device.sharedFiles[0].bytes.toString()).toContain(
      `${CODE},Café 緑茶,1,2.50,2.50`,
    );
  });

  it('shares a workbook', async () => {
    const { app, device } = await startCount(platform);
    await exportCount(app, 'Excel workbook', 'Next');
    const parts = Object.values(unzipSync(device.sharedFiles[0].bytes));
    expect(Buffer.concat(parts).toString()).toContain('Café 緑茶');
  });

  it('shares the file that the report is printed to', async () => {
    const { app, device } = await startCount(platform);
    await exportCount(app, 'Inventory report', 'Next');
    const [{ name, bytes }] = device.sharedFiles;
    expect(name).toMatch(/\.pdf$/);
    expect(bytes.toString()).toContain('2.50');
  });

  it('shares nothing when the export cannot be written', async () => {
    const { app, device } = await startCount(platform);
    device.isDiskFull = true;
    await exportCount(app);
    expect(app.getScreenText()).toContain('Could not write file');
    expect(device.sharedFiles).toEqual([]);
  });

  it('reports a dismissed share sheet', async () => {
    const { app, device } = await startCount(platform);
    device.isShareDismissed = true;
    await exportCount(app);
    expect(app.getScreenText()).toContain('Check that the file arrived');
  });

  it('warns of a scan that a full disk did not store', async () => {
    const { app, device } = await startCount(platform);
    device.isDiskFull = true;
    await app.sendLine(CODE);
    expect(app.getScreenText()).toContain('Not saved');
    expect(device.playedTones).toEqual(['success', 'error']);
  });

  it('stores that scan once the disk has space', async () => {
    const { app, device } = await startCount(platform);
    device.isDiskFull = true;
    await app.sendLine(CODE);
    device.isDiskFull = false;
    await app.advanceTime(10_000);
    const restartedApp = await launchReleaseApp(device);
    expect(restartedApp.getScreenText()).toContain('Running total: 2 units');
  });

  it('sends the count to the computer', async () => {
    const { app, device } = await startCountWithComputer(platform);
    await sendCount(app);
    expect(device.requests.at(-1)).toMatchObject({
      method: 'POST',
      url: 'http://localhost:8450/',
      body: expect.stringContaining(CODE),
    });
    expect(app.getScreenText()).toContain('Sent 1 entry');
  });

  it('reports a computer that refuses the connection', async () => {
    const { app, device } = await startCountWithComputer(platform);
    device.handleRequest = () => null;
    await sendCount(app);
    expect(app.getScreenText()).toContain('Computer not reachable');
  });
});

describe('on Android', () => {
  it('sends nothing when the local network permission is denied', async () => {
    const { app, device } = await startCountWithComputer('android');
    device.isPermissionGranted = false;
    await sendCount(app);
    expect(app.getScreenText()).toContain('Local network access is off');
    expect(device.requests).toEqual([]);
  });

  it('closes a modal screen on Back', async () => {
    const { app, device } = await startCount('android');
    await pressControls(app, 'Import/Export', 'Export');
    await app.pressAndroidBack();
    expect(app.getScreenText()).toContain('Import item master');
    expect(device.exitCount).toBe(0);
  });

  it('counts the next scan after Back returns to Inventory', async () => {
    const { app } = await startCount('android');
    await app.pressControl('Totals');
    await app.pressAndroidBack();
    await app.sendLine(CODE);
    expect(app.getScreenText()).toContain('Running total: 2 units');
  });

  it('leaves Back on Inventory to the system', async () => {
    const { app, device } = await startCount('android');
    await app.pressAndroidBack();
    expect(device.exitCount).toBe(1);
  });
});
