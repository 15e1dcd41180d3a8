import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnNode, waitForServerUrl } from './test/commands';
import { EMAIL, setUpEmptyDatabase } from './test/database';
import { requestToken } from './test/requests';

const database = setUpEmptyDatabase();
const deploymentDirectory = mkdtempSync(path.join(tmpdir(), 'shelftally-'));

afterAll(() => rmSync(deploymentDirectory, { recursive: true }));

it('records a sale and issues its token from a copy of dist outside the checkout', async () => {
  execSync('npm run build', { cwd: __dirname });
  cpSync(path.join(__dirname, 'dist'), deploymentDirectory, {
    recursive: true,
  });
  writeFileSync(
    path.join(deploymentDirectory, '.env'),
    `DATABASE_URL=${database.url}\nPORT=0\n`,
  );
  const options = { cwd: deploymentDirectory };

  await spawnNode(['purchases.cjs', 'add', EMAIL, '--order', 'INV-1'], options)
    .result;
  const serverUrl = await waitForServerUrl(
    spawnNode(['startUnlockServer.cjs'], options),
  );

  expect((await requestToken(serverUrl)).statusCode).toBe(200);
});
