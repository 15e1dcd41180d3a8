import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '../WakeLock';

export function createNativeWakeLock(): WakeLock {
  // The library has one global flag, and two screens overlap in a transition.
  const holders = new Set<symbol>();

  return {
    acquireLock() {
      const holder = Symbol();
      holders.add(holder);
      activateKeepAwake();

      return () => {
        holders.delete(holder);
        if (holders.size === 0) deactivateKeepAwake();
      };
    },
  };
}
