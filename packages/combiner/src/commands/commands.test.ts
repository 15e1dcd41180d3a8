import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { buildSync } from 'esbuild';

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
afterEach(() => child.kill());

/** Starts a command as `npm run` does when it is called in `callerDirectory`. */
function spawnCommand(fileName, argumentText) {
  child = spawn(
    process.execPath,
    ['--import', 'tsx', fileName, ...argumentText.split(' ')],
    {
      cwd: __dirname,
      env: {
        ...process.env,
        INIT_CWD: callerDirectory,
        HOME: callerDirectory,
        USERPROFILE: callerDirectory,
      },
    },
  );
}

async function waitForResult() {
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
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
    expect(await script.text()).toContain('/api/');
  });

  it('lists the counts in the home directory when it has no argument', async () => {
    const earlier = await startTestCombiner({
      directory: path.join(callerDirectory, 'Shelftally', 'monday'),
    });
    await earlier.stop();
    spawnCommand('startCombiner.ts', '--host 127.0.0.1 --port 0 --page-port 0');
    const [output] = await once(child.stdout, 'data');
    const response = await fetch(`${/http:\S+/.exec(output)[0]}/api/visits`);
    expect((await response.json()).visits).toMatchObject([{ name: 'monday' }]);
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
    return waitForResult();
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

describe('check-master', () => {
  function writeMasterFile(lines) {
    writeFileSync(path.join(callerDirectory, 'items.csv'), lines.join('\n'));
  }

  /** Under tsx, an early exit usually loses none of stderr; in a bundle it does. */
  function spawnBundledCommand() {
    buildSync({
      entryPoints: [path.join(__dirname, 'checkMaster.ts')],
      outfile: path.join(callerDirectory, 'checkMaster.cjs'),
      bundle: true,
      platform: 'node',
    });
    child = spawn(process.execPath, ['checkMaster.cjs', 'items.csv'], {
      cwd: callerDirectory,
      env: { ...process.env, INIT_CWD: callerDirectory },
    });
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
    spawnCommand('checkMaster.ts', 'items.csv --json');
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
    spawnBundledCommand();
    const stderr = await readWithBackpressure(child.stderr);
    expect(stderr.split('\n').at(-2)).toBe(`  1000  ${longText}  ${longText}`);
  });

  it('exits with 1 and writes no output for a missing file', async () => {
    spawnCommand('checkMaster.ts', 'absent.csv');
    expect(await waitForResult()).toEqual({
      stdout: '',
      stderr: expect.stringContaining('no such file'),
      exitCode: 1,
    });
  });
});
