import { createPool } from '../src/database/pool';
import { createServer } from '../src/http/createServer';
import { parseSettings } from '../src/settings';
import { requestHealth, requestToken } from './requests';

const instances = [];

afterEach(async () => {
  for (const { server, pool } of instances.splice(0)) {
    await server.close();
    await pool.end();
  }
});

/** Starts an in-process server on loopback, with its own pool. */
export async function startTestServer(
  { url },
  environment = {},
  configureServer = () => {},
) {
  const settings = parseSettings({ DATABASE_URL: url, ...environment });
  const pool = createPool(url);
  const logLines = [];
  const logStream = { write: line => logLines.push(line) };
  const server = await createServer({ pool, settings, logStream });
  instances.push({ server, pool });
  configureServer(server);
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    getLog: () => logLines.join(''),
    requestHealth: () => requestHealth(serverUrl),
    requestToken: overrides => requestToken(serverUrl, overrides),
  };
}
