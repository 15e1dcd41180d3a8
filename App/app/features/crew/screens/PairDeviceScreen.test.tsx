import { act, screen } from '@testing-library/react-native';

import { CrewError } from '@shelftally/data/pairing/CrewError';
import { formatPairingCode } from '@shelftally/data/pairing/pairingCode';
import { createEntries, createItem } from '@shelftally/data/test/factories';

import { selectIsPaired } from '@app/features/pairing/selectors';
import { selectSettings } from '@app/features/settings/selectors';

import { listFeedbackLevels } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  blurScanField,
  getButton,
  getToast,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  scanIntoField,
  sendKeys,
  sendLines,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';
import { pairStore } from '../test/pairStore';

const PIN = '004217';
const CODE = formatPairingCode({ host: '127.0.0.1', port: 9000, pin: PIN });
const OATS = '012345678905';

function getStoredText({ keyValueStore }) {
  return [...keyValueStore.values.values()].join();
}

describe('a scanned pairing code', () => {
  it('changes the host only after Join is tapped', async () => {
    const { services, store } = await renderApp({
      isUnlocked: true,
      items: [createItem()],
    });
    await sendLines(CODE);
    await typeText('Your name', 'Ana');
    expect(screen.getByText('Your item master')).toBeOnTheScreen();
    expect(services.crewClient.pairDevice).not.toHaveBeenCalled();
    expect(selectSettings(store.getState()).wifiHost).toBeNull();

    await pressButton('Join');
    expect(screen.getByText('You joined Main Street')).toBeOnTheScreen();
    expect(selectSettings(store.getState())).toMatchObject({
      wifiHost: '127.0.0.1',
      wifiPort: 9000,
    });
    expect(getStoredText(services)).not.toContain(`"${PIN}"`);
  });

  it.each([
    ['after a forgotten key', () => sendLines(`*24${CODE}`)],
    ['at the quantity prompt', () => sendLines(OATS, CODE)],
    ['into Area', () => scanIntoField('Area', CODE)],
    ['into Quantity', () => scanIntoField('Quantity', CODE)],
  ])('is not stored when it is scanned %s', async (_description, scanCode) => {
    const { services, store } = await renderApp({
      settings: { defaultQtyOne: false, maxLen: 64 },
    });
    await scanCode();
    expect(
      screen.getByText('Joining a crew is not in the trial'),
    ).toBeOnTheScreen();
    expect(
      getStoredText(services) + JSON.stringify(store.getState()),
    ).not.toContain('JXKV');
    expect(selectSettings(store.getState()).currentArea).toBe('A1');
  });

  it('sounds the error tone for the keys before it', async () => {
    const { services } = await renderApp();
    await sendLines(OATS, `*24${CODE}`);
    expect(listFeedbackLevels(services)).toEqual(['success', 'error']);
  });

  it('is not stored when its scan is interrupted', async () => {
    const { services } = await renderApp({ settings: { maxLen: 64 } });
    await sendKeys(CODE.slice(0, 20));
    await blurScanField();
    await sendLines(CODE.slice(20));
    expect(getToast().getByText(/not read in full/)).toBeOnTheScreen();
    expect(getStoredText(services)).not.toContain('JXKV');
  });
});

it('joins with held entries only once the user has added them', async () => {
  const { store } = await renderApp({
    isUnlocked: true,
    entries: createEntries(3),
  });
  await sendLines(CODE);
  await typeText('Your name', 'Ana');
  await pressButton('Join');
  expect(screen.getByText(/First choose whether/)).toBeOnTheScreen();
  expect(selectIsPaired(store.getState())).toBe(false);
  await pressElement(screen.getByRole('checkbox'));
  await pressButton('Join');
  expect(selectIsPaired(store.getState())).toBe(true);
});

it('keeps the typed form after a wrong PIN', async () => {
  const { services } = await renderApp({ isUnlocked: true });
  services.crewClient.pairDevice.mockRejectedValue(new CrewError('wrongPin'));
  await openTab('Import/Export');
  await pressButton('Join a crew');
  await typeText('Your name', 'Ana');
  await typeText('Host', 'localhost');
  await typeText('PIN', '111111');
  await pressButton('Join');
  expect(screen.getByText('The PIN is not right')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ana')).toBeOnTheScreen();
});

describe('a paired device', () => {
  let session;
  let store;
  beforeEach(async () => {
    const app = await renderApp({ isUnlocked: true });
    ({ store } = app);
    ({ session } = app.services.crewClient);
    await act(() => pairStore(store));
    await advanceTime(1000);
    session.sendInventory.mockClear();
    await sendLines(OATS, OATS);
  });

  it('shows on Inventory how many entries wait, and then Sent', async () => {
    expect(screen.getByText('2 entries waiting')).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('uses its credential for Send over Wi-Fi', async () => {
    await openTab('Import/Export');
    await pressButton('Send over Wi-Fi');
    expect(screen.getByText('Sent 2 entries')).toBeOnTheScreen();
    expect(session.sendInventory).toHaveBeenCalledTimes(1);
  });

  it("deletes only after a choice about the store's total", async () => {
    await openTab('Import/Export');
    await pressButton(/^Delete/);
    await typeText('Type DELETE', 'DELETE');
    expect(getButton('Delete all entries')).toBeDisabled();
    await pressRadio('Take them out of the total');
    await pressButton('Delete all entries');
    await advanceTime(5000);
    expect(listEntries(store)).toEqual([]);
    expect(JSON.parse(session.sendInventory.mock.lastCall[1]).entries).toEqual(
      [],
    );
  });

  it('offers to join again, and not to finish, once it is removed', async () => {
    session.sendInventory.mockRejectedValue(new CrewError('removed'));
    await advanceTime(10_000);
    await openTab('Import/Export');
    await pressButton(/^Crew/);
    expect(screen.queryByText('I have finished')).toBeNull();
    await pressButton('Join a crew');
    expect(screen.getByLabelText('PIN')).toBeOnTheScreen();
  });

  it('says that entries are unsent before it leaves out of range', async () => {
    session.sendInventory.mockRejectedValue(new CrewError('unreachable'));
    await openTab('Import/Export');
    for (const name of [
      /^Crew/,
      'Leave the crew',
      'Leave',
      'Leave without sending the rest',
    ]) {
      await pressButton(name);
    }
    expect(screen.getByText('This phone is not in a crew.')).toBeOnTheScreen();
  });
});
