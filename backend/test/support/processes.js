import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { temporaryFolder } from './databases.js';

export const THIS_CHECKOUT = path.resolve(import.meta.dirname, '../../..');

/** Resolves to the first truthy result of `check`. */
export async function until(check) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await sleep(10)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${check}`);
}

export const settingsFor = ({ dataDir = temporaryFolder(), databaseUrl }) => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});

/** The server's sources in a folder of their own, where `./data` is nobody's real data. */
export function copyCheckout() {
  const checkout = temporaryFolder();
  const [from, to] = [THIS_CHECKOUT, checkout].map((root) => (name) => path.join(root, name));
  const filter = (source) => path.basename(source) !== 'test';
  for (const name of ['package.json', 'backend', 'core', 'scripts/start.js'])
    cpSync(from(name), to(name), { recursive: true, filter });
  symlinkSync(from('node_modules'), to('node_modules'));
  return checkout;
}

export function launch(options, env, cwd = temporaryFolder(), checkout = THIS_CHECKOUT) {
  const child = spawn(process.execPath, [path.join(checkout, 'backend/cli.js'), ...options], {
    cwd,
    env: { PATH: process.env.PATH, HOME: cwd, DATA_DIR: cwd, PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name in output)
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

/** Runs the `baby-log` command to its end. Resolves to `{ code, stdout, stderr }`. */
export const runCommand = (...options) => launch(...options).ended;

/** Runs the command, which must fail with one line that matches `pattern`. */
export async function stopsWith(pattern, ...command) {
  const { code, stdout, stderr } = await runCommand(...command);
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, /^baby-log: .*\n$/);
  assert.match(stderr, pattern);
}

/** Serves from a process of its own, until `stop` or the end of test `t`. */
export async function startProcess(t, env, cwd, checkout) {
  const { child, output, ended } = launch([], env, cwd, checkout);
  function stop(signal) {
    child.kill(signal);
    return ended;
  }
  t.after(() => stop('SIGKILL'));

  const url = await until(() => {
    if (child.exitCode !== null) throw new Error(output.stderr);
    return /running at (\S+)\n/.exec(output.stdout)?.[1];
  });
  let readUpTo = 0;
  async function codeFor(email) {
    const line = new RegExp(`Sign-in code for ${email}: (\\d{6})\n`);
    const match = await until(() => line.exec(output.stdout.slice(readUpTo)));
    readUpTo += match.index + match[0].length;
    return match[1];
  }
  return { url, pid: child.pid, output, stop, codeFor };
}
