import { createNoopModule } from './createCoreModules';
import type { Device, HttpRequest } from './createDevice';

interface RequestData {
  string?: string;
}

/** The native side of XMLHttpRequest. `device.handleRequest` is the server. */
export function createNetworkingModule(
  device: Device,
  emitDeviceEvent: (name: string, payload: unknown) => void,
) {
  function completeRequest(requestId: number, request: HttpRequest) {
    device.requests.push(request);
    const response = device.handleRequest(request);
    if (!response) {
      emitDeviceEvent('didCompleteNetworkResponse', [
        requestId,
        'Connection refused',
      ]);
      return;
    }
    const byteCount = Buffer.byteLength(request.body);
    emitDeviceEvent('didSendNetworkData', [requestId, byteCount, byteCount]);
    emitDeviceEvent('didReceiveNetworkResponse', [
      requestId,
      response.status,
      {},
      request.url,
    ]);
    emitDeviceEvent('didReceiveNetworkData', [requestId, response.body]);
    emitDeviceEvent('didCompleteNetworkResponse', [requestId, null]);
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    requestId: number,
    headers: [string, string][],
    data: RequestData,
  ) {
    completeRequest(requestId, {
      method,
      url,
      headers: Object.fromEntries(headers),
      body: data.string ?? '',
    });
  }

  function sendIosRequest(
    { method, url, headers, data }: HttpRequest & { data: RequestData },
    onCreate: (requestId: number) => void,
  ) {
    const requestId = device.requests.length + 1;
    onCreate(requestId);
    completeRequest(requestId, {
      method,
      url,
      headers,
      body: data.string ?? '',
    });
  }

  return {
    ...createNoopModule('abortRequest'),
    sendRequest:
      device.platform === 'android' ? sendAndroidRequest : sendIosRequest,
  };
}
