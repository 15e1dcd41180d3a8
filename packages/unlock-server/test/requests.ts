import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { TOKEN_REQUEST } from './database';

// Unlike fetch, node:http is unaffected by fake timers.
async function sendRequest(serverUrl, options, body) {
  const [response] = await once(
    request(serverUrl, options).end(body),
    'response',
  );
  const { statusCode, headers } = response;
  return { statusCode, headers, body: await json(response) };
}

/** A string `payload` is sent as it is. */
export function requestToken(
  serverUrl,
  { path = '/unlock/token', payload = TOKEN_REQUEST, headers = {} } = {},
) {
  return sendRequest(
    serverUrl,
    {
      method: 'POST',
      path,
      headers: { 'content-type': 'application/json', ...headers },
    },
    typeof payload === 'string' ? payload : JSON.stringify(payload),
  );
}

export function requestHealth(serverUrl) {
  return sendRequest(serverUrl, { path: '/health' });
}
