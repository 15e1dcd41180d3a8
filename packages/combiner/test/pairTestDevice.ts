import { createExport } from './factories';
import { JSON_HEADERS } from './testCombiner';

/** Resolves with the response. The PIN is the right one unless `overrides` has another. */
export async function requestPairing(combiner, overrides = {}) {
  const { pin } = await combiner.getJson('overview');
  return fetch(`${combiner.uploadUrl}/crew/pairing`, {
    method: 'POST',
    headers: JSON_HEADERS,
    body: JSON.stringify({ pin, deviceId: 'p1', name: 'Ana', ...overrides }),
  });
}

export async function pairTestDevice(combiner, deviceId = 'p1', name = 'Ana') {
  const response = await requestPairing(combiner, { deviceId, name });
  const { credential } = await response.json();
  const sendRequest = (method, path, body) =>
    fetch(`${combiner.uploadUrl}/crew/${path}`, {
      method,
      headers: {
        ...(body && JSON_HEADERS),
        Authorization: `Bearer ${credential}`,
      },
      body: JSON.stringify(body),
    });
  return {
    credential,
    sendRequest,
    getJson: async path => (await sendRequest('GET', path)).json(),
    sendInventory: (inventoryId, minute, records) =>
      sendRequest(
        'PUT',
        `inventories/${inventoryId}`,
        createExport(deviceId, minute, records),
      ),
    sendAddedItems: (inventoryId, exportedAt, items) =>
      sendRequest('PUT', `inventories/${inventoryId}/added-items`, {
        exportedAt,
        items,
      }),
  };
}
