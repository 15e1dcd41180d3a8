import {
  CrewError,
  type CrewFailure,
} from '@shelftally/data/pairing/CrewError';
import type { PairingGrant } from '@shelftally/data/pairing/pairingApi';

import { selectMembership } from '@app/features/pairing/selectors';
import { getErrorLog } from '@app/logger/errorLog';
import type { AppThunk, PersistedSliceName, RootState } from '@app/redux/store';
import type { CrewSession } from '@app/services/CrewClient';
import type { Services } from '@app/services/Services';

import { selectUploadTarget } from '../selectors';

/** Resolves to null on success, and never rejects. */
export type CrewTask = AppThunk<Promise<CrewFailure | null>>;

const lastTasksByServices = new WeakMap<Services, Promise<unknown>>();

/** Runs one task at a time, so that a sync never stores its result after pairing or leaving. */
export function createCrewTask(runTask: AppThunk<Promise<void>>): CrewTask {
  return (dispatch, _getState, { services }) => {
    const result = Promise.resolve(lastTasksByServices.get(services))
      .then(() => dispatch(runTask))
      .then(
        () => null,
        error => {
          if (error instanceof CrewError) return error.failure;
          getErrorLog(services).logError('crew task', error);
          return 'unexpectedResponse';
        },
      );
    lastTasksByServices.set(services, result);
    return result;
  };
}

/** @throws CrewError when the device has no grant or no host. */
export function createSession(
  selectGrant: (state: RootState) => PairingGrant | null = selectMembership,
): AppThunk<CrewSession> {
  return (_dispatch, getState, { services }) => {
    const grant = selectGrant(getState());
    const target = selectUploadTarget(getState());
    if (!grant || !target) throw new CrewError('unreachable');
    return services.crewClient.createSession(target, grant);
  };
}

/**
 * Unlike `commitSlices`, this plays no tone and shows no notice.
 *
 * @throws CrewError when the slice is not stored.
 */
export function requireCommit(
  sliceName: PersistedSliceName,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { waitForCommit }) => {
    if (!(await waitForCommit(sliceName))) throw new CrewError('notSaved');
  };
}
