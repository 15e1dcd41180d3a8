import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getUniqueId, getVersion } from 'react-native-device-info';

import { UNLOCK_SERVER_URL } from '@app/config';

import { createHttpCrewClient } from '../http/createHttpCrewClient';
import { createHttpInventoryUploader } from '../http/createHttpInventoryUploader';
import { createHttpLicenceClient } from '../http/createHttpLicenceClient';
import type { Services } from '../Services';
import { createNativeFileExporter } from './createNativeFileExporter';
import { createNativeFilePicker } from './createNativeFilePicker';
import { createNativeLocaleProvider } from './createNativeLocaleProvider';
import { createNativeNetworkAccess } from './createNativeNetworkAccess';
import { createNativePdfRenderer } from './createNativePdfRenderer';
import { createNativeScanFeedback } from './createNativeScanFeedback';
import { createNativeWakeLock } from './createNativeWakeLock';

// The SQLite file's name. With another one, the app would open an empty database.
const DATABASE_NAME = 'shelftally';

export function createNativeServices(): Services {
  return {
    clipboardWriter: { copyText: text => Clipboard.setString(text) },
    crewClient: createHttpCrewClient(),
    deviceInfoProvider: { getDeviceId: getUniqueId, getAppVersion: getVersion },
    fileExporter: createNativeFileExporter(),
    filePicker: createNativeFilePicker(),
    inventoryUploader: createHttpInventoryUploader(),
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    licenceClient: createHttpLicenceClient(UNLOCK_SERVER_URL),
    localeProvider: createNativeLocaleProvider(),
    networkAccess: createNativeNetworkAccess(),
    pdfRenderer: createNativePdfRenderer(),
    scanFeedback: createNativeScanFeedback(),
    wakeLock: createNativeWakeLock(),
  };
}
