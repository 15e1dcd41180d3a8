import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import {
  createExport,
  createRecord,
  createRecords,
  encodeJson,
} from '../../test/factories';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { createClient, startTestCombiner } from '../../test/testCombiner';

const PACKAGE_DIRECTORY = path.join(__dirname, '../..');
const LOOPBACK_OPTIONS = '--host 127.0.0.1 --port 0 --page-port 0';

let callerDirectory;
let child;
let childExit;
beforeAll(() => {
  execSync('npm run build', { cwd: PACKAGE_DIRECTORY });
});
beforeEach(() => {
  callerDirectory = createTemporaryDirectory();
});
afterEach(async () => {
  child.kill();
  await childExit;
});

/** Starts Node as `npm run` does when it is called in `callerDirectory`. */
function spawnNode(argumentText) {
  child = spawn(process.execPath, argumentText.split(' '), {
    cwd: PACKAGE_DIRECTORY,
    env: {
      ...process.env,
      INIT_CWD: callerDirectory,
      HOME: callerDirectory,
      USERPROFILE: callerDirectory,
    },
  });
  childExit = once(child, 'exit');
}

function spawnSource(commandName, argumentText) {
  spawnNode(`--import tsx src/commands/${commandName}.ts ${argumentText}`);
}

/** Starts faster than the source, and loses buffered output at an early exit, which tsx hides. */
function spawnBundle(commandName, argumentText) {
  spawnNode(`dist/${commandName}.cjs ${argumentText}`);
}

async function waitForResult() {
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    childExit,
  ]);
  return { stdout, stderr, exitCode };
}

describe('start-combiner', () => {
  async function spawnCombiner(spawnCommand) {
    spawnCommand('startCombiner', `visit ${LOOPBACK_OPTIONS}`);
    const [output] = await once(child.stdout, 'data');
    return createClient(...String(output).match(/http:\S+/g));
  }

  it.each([
    ['source', spawnSource],
    ['bundle', spawnBundle],
  ])(
    'serves the page at the address that it prints, from its %s',
    async (_name, spawnCommand) => {
      const { pageUrl } = await spawnCombiner(spawnCommand);
      const html = await (await fetch(pageUrl)).text();
      const script = await fetch(pageUrl + /src="(.+?\.js)"/.exec(html)[1]);
      expect(await script.text()).toContain('/api/');
    },
  );

  it('lists the counts in the home directory when it has no argument', async () => {
    const earlier = await startTestCombiner({
      directory: path.join(callerDirectory, 'Shelftally', 'monday'),
    });
    await earlier.stop();
    spawnBundle('startCombiner', LOOPBACK_OPTIONS);
    const [output] = await once(child.stdout, 'data');
    const response = await fetch(`${/http:\S+/.exec(output)[0]}/api/visits`);
    expect((await response.json()).visits).toMatchObject([{ name: 'monday' }]);
  });

  it('exits with 1 and only the reason when the directory is locked', async () => {
    await startTestCombiner({ directory: path.join(callerDirectory, 'visit') });
    spawnBundle('startCombiner', `visit ${LOOPBACK_OPTIONS}`);
    expect(await waitForResult()).toEqual({
      stdout: '',
      stderr: expect.stringMatching(/^Another combiner .+\n$/),
      exitCode: 1,
    });
  });

  it('releases the lock and exits with 0 on SIGINT', async () => {
    await spawnCombiner(spawnBundle);
    child.kill('SIGINT');
    const [exitCode] = await childExit;
    const lockPath = path.join(callerDirectory, 'visit', 'combiner.lock');
    expect([exitCode, existsSync(lockPath)]).toEqual([0, false]);
  });

  it('exits with 1 and says what to do when its worker fails', async () => {
    const preloadPath = path.join(callerDirectory, 'throwOnRequest.cjs');
    writeFileSync(
      preloadPath,
      `require('node:diagnostics_channel').subscribe('http.server.request.start', () => {
        throw new Error('Injected fault');
      });`,
    );
    const { pageUrl } = await spawnCombiner((commandName, argumentText) =>
      spawnNode(
        `--require ${preloadPath} dist/${commandName}.cjs ${argumentText}`,
      ),
    );
    const [{ stderr, exitCode }] = await Promise.all([
      waitForResult(),
      Promise.allSettled([fetch(pageUrl)]),
    ]);
    expect(stderr).toMatch(/Injected fault.+Start it again/s);
    expect(exitCode).toBe(1);
  });

  it('loses no acknowledged upload when it is killed', async () => {
    const client = await spawnCombiner(spawnBundle);
    await client.sendUpload('d1', 10, [createRecord('X', 1)]);
    child.kill('SIGKILL');
    await childExit;
    const restarted = await startTestCombiner({
      directory: path.join(callerDirectory, 'visit'),
    });
    expect(await restarted.listRows('devices')).toMatchObject([
      { deviceId: 'd1' },
    ]);
  });
});

describe('combine-exports', () => {
  function writeTwoCounts(recordCount) {
    for (const deviceId of ['d1', 'd2']) {
      const content = encodeJson(
        createExport(deviceId, recordCount, createRecords(recordCount)),
      );
      writeFileSync(path.join(callerDirectory, `${deviceId}.json`), content);
    }
  }

  it("writes all of an output that exceeds a pipe's buffer", async () => {
    writeTwoCounts(10_000);
    spawnBundle(
      'combineExports',
      'd1.json d2.json --format asc --mode detailed --on-conflict add',
    );
    const { stdout, exitCode } = await waitForResult();
    expect([exitCode, stdout.length]).toEqual([0, 20_000 * 42]);
  });

  it('exits with 1 and writes no output on a conflict', async () => {
    writeTwoCounts(1);
    spawnSource(
      'combineExports',
      'd1.json d2.json --format csv --mode detailed',
    );
    expect(await waitForResult()).toEqual({
      stdout: '',
      stderr: expect.stringContaining('A1/S1: '),
      exitCode: 1,
    });
  });
});

describe('check-master', () => {
  function writeMasterFile(lines) {
    writeFileSync(path.join(callerDirectory, 'items.csv'), lines.join('\n'));
  }

  /** Pauses after each chunk, so that the pipe's buffer fills. */
  async function readWithBackpressure(stream) {
    let output = '';
    for await (const chunk of stream.setEncoding('utf8')) {
      output += chunk;
      await setTimeout(50);
    }
    return output;
  }

  it("writes all of a report that exceeds a pipe's buffer", async () => {
    writeMasterFile(
      Array.from({ length: 10_000 }, (_, index) => `${index},Milk,2.50`),
    );
    spawnBundle('checkMaster', 'items.csv --json');
    const { stdout, exitCode } = await waitForResult();
    expect([exitCode, JSON.parse(stdout).items.length]).toEqual([0, 10_000]);
  });

  it("writes all of an error that exceeds a pipe's buffer", async () => {
    // The error ends with each column and its sample: over 360 kB.
    const longText = '茶'.repeat(60);
    const extraCells = `,${longText}`.repeat(997);
    writeMasterFile([
      `Code,Name,Price${extraCells}`,
      `1,Milk,${longText}${extraCells}`,
      ...Array(999).fill(`1,Milk,${longText}`),
    ]);
    spawnBundle('checkMaster', 'items.csv');
    const stderr = await readWithBackpressure(child.stderr);
    expect(stderr.split('\n').at(-2)).toBe(`  1000  ${longText}  ${longText}`);
  });

  it('exits with 1 and writes no output for a missing file', async () => {
    spawnSource('checkMaster', 'absent.csv');
    expect(await waitForResult()).toEqual({
      stdout: '',
      stderr: expect.stringContaining('no such file'),
      exitCode: 1,
    });
  });
});
