import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs one of PostgreSQL's own programs, on a database if one is given. Resolves to its output. */
export async function runTool(program, options, databaseUrl) {
  const env = { ...process.env };
  const connection = [];
  if (databaseUrl) {
    // Anyone on the machine can read a command's arguments, so the password goes round them.
    const url = new URL(databaseUrl);
    if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
    url.password = '';
    connection.push('--no-password', `--dbname=${url}`);
  }
  try {
    return (await promisify(execFile)(program, [...connection, ...options], { env })).stdout;
  } catch (cause) {
    const reason = cause.stderr.split('\n')[0] || `${program} must be installed and on the PATH`;
    throw new Error(reason, { cause });
  }
}
