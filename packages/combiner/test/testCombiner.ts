import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';

import { parseApiJson, stringifyApiJson } from '../src/apiJson';
import { startCombiner } from '../src/server/startCombiner';
import { createExport, encodeJson } from './factories';
import { createTemporaryDirectory } from './temporaryDirectory';

export const JSON_HEADERS = { 'Content-Type': 'application/json' };

const combiners = [];

afterEach(() => Promise.all(combiners.splice(0).map(({ stop }) => stop())));

/** By default the visit is named "monday", and has no other visit beside it. */
export async function startTestCombiner(overrides = {}) {
  const directory =
    overrides.directory ?? path.join(createTemporaryDirectory(), 'monday');
  const combiner = await startCombiner({
    directory,
    uploadHost: '127.0.0.1',
    uploadPort: 0,
    pagePort: 0,
    pageDirectory: path.join(__dirname, 'fixtures/page'),
    ...overrides,
  });
  combiners.push(combiner);
  const uploadUrl = `http://127.0.0.1:${combiner.uploadAddress.port}`;
  return {
    ...combiner,
    ...createClient(uploadUrl, combiner.pageUrl),
    directory,
    listUploadFiles: () => readdirSync(path.join(directory, 'uploads')),
  };
}

export function createClient(uploadUrl, pageUrl) {
  const requestApi = (apiPath, init) =>
    fetch(`${pageUrl}/api/${apiPath}`, init);
  const getJson = async apiPath =>
    parseApiJson(await (await requestApi(apiPath)).text());
  const putChange = (name, change) =>
    requestApi(name, {
      method: 'PUT',
      headers: JSON_HEADERS,
      body: stringifyApiJson(change),
    });
  const postFile = (apiPath, body) =>
    requestApi(apiPath, {
      method: 'POST',
      headers: { 'Content-Type': 'application/octet-stream' },
      body,
    });
  const sendUpload = (...exportArguments) =>
    fetch(uploadUrl, {
      method: 'POST',
      headers: JSON_HEADERS,
      body: encodeJson(createExport(...exportArguments)),
    });

  return {
    uploadUrl,
    pageUrl,
    requestApi,
    getJson,
    putChange,
    postFile,
    sendUpload,
    listRows: async listPath => (await getJson(`lists/${listPath}`)).rows,
    async sendAcceptedUpload(deviceId, ...exportArguments) {
      await sendUpload(deviceId, ...exportArguments);
      await putChange('devices', { deviceId, name: `Phone ${deviceId}` });
    },
    postMaster(content, overrides = {}, apiPath = 'master') {
      const query = new URLSearchParams({
        request: JSON.stringify({ fileName: 'items.csv', ...overrides }),
      });
      return postFile(`${apiPath}?${query}`, content);
    },
  };
}

/** Sends headers that fetch does not allow, and resolves with the status code. */
export function sendHeaders(url, method, headers) {
  return new Promise((resolve, reject) => {
    const clientRequest = request(url, { method, headers }, response => {
      resolve(response.statusCode);
      clientRequest.destroy();
    });
    clientRequest.on('error', reject).flushHeaders();
  });
}
