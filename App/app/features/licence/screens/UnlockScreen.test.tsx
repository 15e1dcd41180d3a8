import { screen } from '@testing-library/react-native';

import { START_TIME } from '@shelftally/data/test/factories';

import { FAKE_EMAILS } from '../../../../test/fakes/createFakeLicenceClient';
import { DEVICE_ID } from '../../../../test/fakes/createFakeServices';
import { renderApp, restartApp } from '../../../../test/renderApp';
import {
  advanceTime,
  openTab,
  pressButton,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';

const OFFLINE_MESSAGE = 'Connect to the internet to download the token';
const FAILURE_MESSAGE = 'Could not download the token. Try again later.';

async function openUnlock() {
  await openTab('Settings');
  await pressButton(/^Unlock/);
}

async function renderUnlock(dataset) {
  const { services } = await renderApp(dataset);
  await openUnlock();
  return services;
}

async function requestToken(email) {
  await typeText('E-mail', email);
  await pressButton('Download token');
}

describe('UnlockScreen', () => {
  it('copies the device ID', async () => {
    const { clipboardWriter } = await renderUnlock();
    await pressButton('Copy');
    expect(clipboardWriter.copyText).toHaveBeenCalledWith(DEVICE_ID);
  });

  it('shows the unlocked state with its date', async () => {
    await renderUnlock();
    jest.setSystemTime(START_TIME);
    await requestToken(FAKE_EMAILS.granted);
    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
    expect(screen.getByText('Since Jan 15, 2027, 9:30 AM')).toBeOnTheScreen();
  });

  it.each([
    ['noPurchase', 'No purchase found for this e-mail'],
    ['boundToOtherDevice', 'Token is bound to another device'],
    ['offline', OFFLINE_MESSAGE],
    ['failed', FAILURE_MESSAGE],
  ])('stays in trial with the message for %s', async (status, message) => {
    await renderUnlock();
    await requestToken(FAKE_EMAILS[status]);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Trial')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    const { networkAccess } = await renderUnlock();
    networkAccess.isOffline.mockResolvedValue(true);
    await requestToken(FAKE_EMAILS.granted);
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the generic error when the connectivity check rejects', async () => {
    const { networkAccess } = await renderUnlock();
    networkAccess.isOffline.mockRejectedValue(new Error('Simulated failure'));
    await requestToken(FAKE_EMAILS.granted);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('shows progress instead of sending a second request', async () => {
    const { licenceClient } = await renderUnlock();
    licenceClient.requestToken.mockReturnValue(new Promise(() => {}));
    await submitText('E-mail', FAKE_EMAILS.granted);
    await submitText('E-mail', FAKE_EMAILS.granted);
    expect(screen.getByText('Downloading the token…')).toBeOnTheScreen();
    expect(licenceClient.requestToken).toHaveBeenCalledTimes(1);
  });

  it('shows a failed save until a retry succeeds', async () => {
    const { keyValueStore } = await renderUnlock();
    keyValueStore.faults.write = true;
    await requestToken(FAKE_EMAILS.granted);
    expect(screen.getByText('The token is not saved yet')).toBeOnTheScreen();
    keyValueStore.faults.write = false;
    await advanceTime(30_000);
    expect(screen.getByText('This phone is unlocked')).toBeOnTheScreen();
  });

  it('shows the trial for a licence stored for another device', async () => {
    const { services } = await renderApp({ isUnlocked: true });
    await restartApp(services, {
      deviceInfoProvider: { getDeviceId: async () => 'device-2' },
    });
    await openUnlock();
    expect(screen.getByText('Trial')).toBeOnTheScreen();
    expect(screen.queryByText(/^Since/)).not.toBeOnTheScreen();
  });
});
