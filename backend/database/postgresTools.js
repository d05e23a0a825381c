import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/**
 * Starts one of PostgreSQL's own programs, on a database if one is given. Gives its `stdin` and
 * `stdout`, and `ended`, which rejects with the reason if it fails. Other settings are those of `spawn`.
 */
export function startTool(program, options, { databaseUrl, ...settings } = {}) {
  const env = { ...process.env };
  const connection = [];
  if (databaseUrl) {
    // Anyone on the machine can read a command's arguments, so the password goes round them.
    const url = new URL(databaseUrl);
    if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
    url.password = '';
    connection.push('--no-password', `--dbname=${url}`);
  }
  const child = spawn(program, [...connection, ...options], { env, ...settings });
  // A program that stops reading has failed, and `ended` says why.
  child.stdin.on('error', () => {});

  async function end() {
    const [[status, killer], errors] = await Promise.all([
      once(child, 'close'),
      text(child.stderr),
    ]);
    if (status === 0) return;
    const reason = errors.split('\n')[0] || `${program} ended with ${killer ?? status}`;
    throw Object.assign(new Error(reason), { code: killer });
  }
  const ended = end().catch((error) => {
    throw error.code === 'ENOENT'
      ? new Error(`${program} must be installed and on the PATH`)
      : error;
  });
  return { stdin: child.stdin, stdout: child.stdout, ended };
}

/** Runs such a program to its end, and resolves to its output. */
export async function runTool(...command) {
  const { stdout, ended } = startTool(...command);
  const [output] = await Promise.all([text(stdout), ended]);
  return output;
}
