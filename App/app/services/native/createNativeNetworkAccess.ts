import { PermissionsAndroid, Platform } from 'react-native';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkAccess } from '../NetworkAccess';

const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

export function createNativeNetworkAccess(): NetworkAccess {
  // By default netinfo polls a Google URL from its first query onwards.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOffline() {
      // `fetch` returns a cached state, and `isConnected` is also false for
      // the type `unknown`.
      const { type } = await NetInfo.refresh();
      return type === NetInfoStateType.none;
    },

    async requestLocalNetworkPermission() {
      // iOS has no request API: it prompts on the first local connection.
      if (
        Platform.OS !== 'android' ||
        Platform.Version < LOCAL_NETWORK_PERMISSION_API_LEVEL
      ) {
        return true;
      }
      const status = await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
      );
      return status === PermissionsAndroid.RESULTS.GRANTED;
    },
  };
}
