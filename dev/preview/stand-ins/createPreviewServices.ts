import axios, { type AxiosInstance } from 'axios';

import { createHttpCrewClient } from '@app/services/http/createHttpCrewClient';
import { createHttpInventoryUploader } from '@app/services/http/createHttpInventoryUploader';
import { createHttpLicenceClient } from '@app/services/http/createHttpLicenceClient';
import type { PdfRequest } from '@app/services/PdfRenderer';
import type { Services } from '@app/services/Services';

import { version } from '../../../App/package.json';
import { DEVICE_NUMBER, getSimulation } from '../simulation';
import { browserFileExporter, browserFilePicker } from './browserFiles';
import { browserLocaleProvider } from './browserLocaleProvider';
import { browserScanFeedback } from './browserScanFeedback';
import { createIndexedDbStore } from './createIndexedDbStore';

export function createPreviewServices(): Services {
  const deviceId = `preview-phone-${DEVICE_NUMBER}`;
  const proxiedClient = createProxiedClient();
  return {
    clipboardWriter: {
      copyText: text => void navigator.clipboard.writeText(text),
    },
    crewClient: createHttpCrewClient(proxiedClient),
    deviceInfoProvider: {
      getDeviceId: async () => deviceId,
      getAppVersion: () => version,
    },
    fileExporter: browserFileExporter,
    filePicker: browserFilePicker,
    inventoryUploader: createHttpInventoryUploader(proxiedClient),
    keyValueStore: createIndexedDbStore(deviceId),
    licenceClient: createHttpLicenceClient(location.origin),
    localeProvider: browserLocaleProvider,
    networkAccess: {
      isOffline: async () => getSimulation().isOffline || !navigator.onLine,
      requestLocalNetworkPermission: async () => true,
    },
    pdfRenderer: { renderPdf },
    scanFeedback: browserScanFeedback,
    wakeLock: { acquireLock: acquireScreenLock },
  };
}

/** A page cannot post to another origin, so the dev server forwards each request. */
function createProxiedClient(): AxiosInstance {
  const httpClient = axios.create();
  httpClient.interceptors.request.use(config => {
    if (getSimulation().isOutOfRange) throw new Error('isOutOfRange is set');
    return { ...config, url: '/upload-proxy', params: { target: config.url } };
  });
  return httpClient;
}

/** A page cannot print to a file, so the dev server does. */
async function renderPdf(request: PdfRequest): Promise<Uint8Array> {
  const { data } = await axios.post<ArrayBuffer>('/print-pdf', request, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}

function acquireScreenLock(): () => void {
  // The browser refuses the lock to a hidden or headless page.
  const lock = navigator.wakeLock.request().catch(() => null);
  return () => void lock.then(sentinel => sentinel?.release());
}
