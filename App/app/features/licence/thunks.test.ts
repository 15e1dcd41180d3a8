import { START_TIME } from '@shelftally/data/test/factories';

import { getErrorLog } from '@app/logger/errorLog';

import { createTestStore } from '../../../test/createTestStore';
import {
  FAKE_EMAILS,
  FAKE_TOKEN,
} from '../../../test/fakes/createFakeLicenceClient';
import { DEVICE_ID } from '../../../test/fakes/createFakeServices';
import { reopenStore } from '../../../test/storeHelpers';
import { downloadToken } from './thunks';

describe('downloadToken', () => {
  it('sends the trimmed e-mail with the device ID', async () => {
    const { services, store } = await createTestStore();
    await store.dispatch(downloadToken(` ${FAKE_EMAILS.granted} `));
    expect(services.licenceClient.requestToken.mock.calls).toEqual([
      [FAKE_EMAILS.granted, DEVICE_ID],
    ]);
  });

  it('stores the licence before it resolves', async () => {
    const { services, store } = await createTestStore();
    jest.setSystemTime(START_TIME);
    await store.dispatch(downloadToken(FAKE_EMAILS.granted));
    const reopenedStore = await reopenStore(services.keyValueStore.values);
    expect(reopenedStore.getState().licence.record).toEqual({
      deviceId: DEVICE_ID,
      state: 'unlocked',
      token: FAKE_TOKEN,
      unlockedAt: START_TIME,
    });
  });

  it('sends no request when offline', async () => {
    const { services, store } = await createTestStore();
    services.networkAccess.isOffline.mockResolvedValue(true);
    expect(await store.dispatch(downloadToken(FAKE_EMAILS.granted))).toBe(
      'offline',
    );
    expect(services.licenceClient.requestToken).not.toHaveBeenCalled();
  });

  it('logs the cause of a failed request', async () => {
    const { services, store } = await createTestStore();
    await store.dispatch(downloadToken(FAKE_EMAILS.failed));
    expect(await getErrorLog(services).readRecords()).toMatchObject([
      { operation: 'download token', error: 'Simulated failure' },
    ]);
  });

  it.each(['', 'buyer', 'buyer@', '012345678905'])(
    'sends no request for the text "%s"',
    async text => {
      const { services, store } = await createTestStore();
      expect(await store.dispatch(downloadToken(text))).toBe('invalidEmail');
      expect(services.licenceClient.requestToken).not.toHaveBeenCalled();
    },
  );

  it.each(Object.entries(FAKE_EMAILS))(
    'leaves the e-mail in neither the state nor the storage after %s',
    async (status, email) => {
      const { services, store } = await createTestStore();
      expect(await store.dispatch(downloadToken(email))).toBe(status);
      await jest.runOnlyPendingTimersAsync();
      expect(
        JSON.stringify([store.getState(), ...services.keyValueStore.values]),
      ).not.toContain(email);
    },
  );
});
