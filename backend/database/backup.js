import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';

function copySqlite(source, file) {
  if (!existsSync(source)) throw new Error(`there is no database at ${source}: check DATA_DIR`);
  const connection = new Database(source);
  try {
    // One read transaction: a consistent copy that holds up no writer.
    connection.prepare('vacuum into ?').run(file);
  } finally {
    connection.close();
  }
}

async function dumpPostgres(databaseUrl, file) {
  // Anyone on the machine can read a command's arguments, so the password goes round them.
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
  url.password = '';
  const options = ['--format=custom', '--no-password', `--file=${file}`, `--dbname=${url}`];
  await promisify(execFile)('pg_dump', options, { env }).catch((error) => {
    throw new Error(error.stderr.split('\n')[0] || 'pg_dump must be installed and on the PATH');
  });
}

/** Copies the database to a new file, which appears only once it is whole. */
export async function backUp({ databaseUrl, databaseFile }, file) {
  if (existsSync(file)) throw new Error(`${file} already exists`);
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    await (databaseUrl ? dumpPostgres(databaseUrl, partial) : copySqlite(databaseFile, partial));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
