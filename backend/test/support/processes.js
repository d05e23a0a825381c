import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { temporaryFolder } from './databases.js';

const THIS_CHECKOUT = path.resolve(import.meta.dirname, '../../..');

/** Resolves to the first truthy result of `check`. */
export async function until(check) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await sleep(10)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${check}`);
}

export const settingsFor = ({ dataDir, databaseUrl }) => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});

function launch(options, env, cwd = temporaryFolder(), checkout = THIS_CHECKOUT) {
  const child = spawn(process.execPath, [path.join(checkout, 'backend/cli.js'), ...options], {
    cwd,
    env: { PATH: process.env.PATH, HOME: cwd, PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name in output)
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

/** Runs the `baby-log` command to its end. Resolves to `{ code, stdout, stderr }`. */
export const runCommand = (...options) => launch(...options).ended;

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
