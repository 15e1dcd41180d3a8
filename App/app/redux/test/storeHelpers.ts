import { submitLine } from '@app/features/inventory/thunks';

import { createFakeKeyValueStore } from '../../../test/fakes/createFakeKeyValueStore';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createAppStore } from '../store';

/** Opens a new store on a copy of the stored `values`, as a restart does. */
export function reopenStore(values) {
  jest.useFakeTimers();
  return createAppStore(
    createFakeServices({
      keyValueStore: createFakeKeyValueStore(new Map(values)),
    }),
  );
}

export function sendLine(store, text) {
  return store.dispatch(submitLine({ text, origin: 'scan' }));
}
