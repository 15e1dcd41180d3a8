import { cleanText } from '@shelftally/data/codes/cleanText';

import { commitSlices } from '@app/features/notices/commitSlices';
import { getErrorLog } from '@app/logger/errorLog';
import type { AppThunk } from '@app/redux/store';
import type { TokenResult } from '@app/services/LicenceClient';

import { selectDeviceId } from './selectors';
import { setLicence } from './slice';

export type DownloadStatus = TokenResult['status'] | 'invalidEmail';

// Permissive, because only the server knows which addresses have a purchase.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

/**
 * Requests this device's token and stores the licence. It does not use
 * createAsyncThunk, which would copy `email` into each action's `meta.arg`.
 */
export function downloadToken(
  emailText: string,
): AppThunk<Promise<DownloadStatus>> {
  return async (dispatch, getState, { services }) => {
    if (await services.networkAccess.isOffline()) return 'offline';
    const email = cleanText(emailText);
    if (!EMAIL_PATTERN.test(email)) return 'invalidEmail';

    const deviceId = selectDeviceId(getState());
    const result = await services.licenceClient.requestToken(email, deviceId);
    if (result.status === 'granted') {
      dispatch(
        setLicence({
          deviceId,
          state: 'unlocked',
          token: result.token,
          unlockedAt: Date.now(),
        }),
      );
      await dispatch(commitSlices('licence'));
    } else if ('cause' in result) {
      getErrorLog(services).logError('download token', result.cause);
    }
    return result.status;
  };
}
