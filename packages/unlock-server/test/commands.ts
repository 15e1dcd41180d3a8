import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const childProcesses = [];

afterEach(() => {
  childProcesses.splice(0).forEach(child => child.kill('SIGKILL'));
});

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue) {
  for (let attemptCount = 0; attemptCount < 3000; attemptCount++) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(10);
  }
  throw new Error(`Timed out waiting for ${getValue}`);
}

/** By default the process inherits no variable and finds no `.env` file. */
export function spawnNode(nodeArguments, { env = {}, cwd = __dirname }) {
  const child = spawn(process.execPath, nodeArguments, { env, cwd });
  childProcesses.push(child);
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return { child, output, result };
}

export function spawnCommand(name, commandArguments, env) {
  const scriptPath = require.resolve(`../src/commands/${name}.ts`);
  return spawnNode(['--import', 'tsx', scriptPath, ...commandArguments], {
    env,
  });
}

export function waitForServerUrl({ child, output }) {
  return waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(
        `The server exited with code ${child.exitCode}: ${output.stderr}`,
      );
    }
    return /listening at (http:[^"]+)/.exec(output.stdout)?.[1];
  });
}

export async function startServerProcess(databaseUrl) {
  const serverProcess = spawnCommand('startUnlockServer', [], {
    DATABASE_URL: databaseUrl,
    PORT: '0',
  });
  return { ...serverProcess, url: await waitForServerUrl(serverProcess) };
}

/** Uses a child process, because Jest cannot load node-pg-migrate, an ES module. */
export async function applyMigrations(databaseUrl) {
  const { exitCode, stderr } = await spawnCommand('purchases', ['list'], {
    DATABASE_URL: databaseUrl,
  }).result;
  if (exitCode !== 0) {
    throw new Error(`Migration exited with code ${exitCode}: ${stderr}`);
  }
}
