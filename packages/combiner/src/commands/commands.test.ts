import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import {
  createExport,
  createRecord,
  createRecords,
  encodeJson,
} from '../../test/factories';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { createClient, startTestCombiner } from '../../test/testCombiner';

let callerDirectory;
let child;
beforeEach(() => {
  callerDirectory = createTemporaryDirectory();
});
afterEach(() => child.kill('SIGKILL'));

/** Starts a command as `npm run` does when it is called in `callerDirectory`. */
function spawnCommand(fileName, argumentText) {
  child = spawn(
    process.execPath,
    ['--import', 'tsx', fileName, ...argumentText.split(' ')],
    {
      cwd: __dirname,
      env: { ...process.env, INIT_CWD: callerDirectory },
    },
  );
}

describe('start-combiner', () => {
  async function spawnCombiner() {
    spawnCommand(
      'startCombiner.ts',
      'visit --host 127.0.0.1 --port 0 --page-port 0',
    );
    const [output] = await once(child.stdout, 'data');
    return createClient(...String(output).match(/http:\S+/g));
  }

  it('builds and serves the page at the address that it prints', async () => {
    const { pageUrl } = await spawnCombiner();
    const html = await (await fetch(pageUrl)).text();
    const script = await fetch(pageUrl + /src="(.+?\.js)"/.exec(html)[1]);
    expect(await script.text()).toContain('Shelftally Combiner');
  });

  it('loses no acknowledged upload when it is killed', async () => {
    const client = await spawnCombiner();
    await client.sendUpload('d1', 10, [createRecord('X', 1)]);
    child.kill('SIGKILL');
    await once(child, 'exit');
    const restarted = await startTestCombiner({
      directory: path.join(callerDirectory, 'visit'),
    });
    expect(await restarted.listRows('devices')).toMatchObject([
      { deviceId: 'd1' },
    ]);
  });
});

describe('combine-exports', () => {
  async function combineTwoCounts(recordCount, optionText) {
    for (const deviceId of ['d1', 'd2']) {
      const content = encodeJson(
        createExport(deviceId, recordCount, createRecords(recordCount)),
      );
      writeFileSync(path.join(callerDirectory, `${deviceId}.json`), content);
    }
    spawnCommand('combineExports.ts', `d1.json d2.json ${optionText}`);
    const [stdout, stderr, [exitCode]] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'exit'),
    ]);
    return { stdout, stderr, exitCode };
  }

  it("writes all of an output that exceeds a pipe's buffer", async () => {
    const { stdout, exitCode } = await combineTwoCounts(
      10_000,
      '--format asc --mode detailed --on-conflict add',
    );
    expect([exitCode, stdout.length]).toEqual([0, 20_000 * 42]);
  });

  it('exits with 1 and writes no output on a conflict', async () => {
    expect(await combineTwoCounts(1, '--format csv --mode detailed')).toEqual({
      stdout: '',
      stderr: expect.stringContaining('A1/S1: '),
      exitCode: 1,
    });
  });
});
