import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { reasonOf } from './damage.js';
import { runTool } from './postgresTools.js';
import { seal } from './seal.js';
import { readSqlite } from './sqlite.js';
import { sizeOf } from './sqliteFiles.js';

/** One read transaction: a consistent copy that holds up no writer. */
export const copySqlite = (connection, file) => connection.prepare('vacuum into ?').run(file);

function backUpSqlite(source, file) {
  if (!sizeOf(source)) throw new Error(`there is no database at ${source}: check DATA_DIR`);
  readSqlite(source, (connection) => copySqlite(connection, file));
}

/** Copies the database to a new, sealed file, which appears only once it is whole. */
export async function writeBackup({ databaseUrl, databaseFile }, file, signal) {
  const [folder, partial] = [path.dirname(path.resolve(file)), `${file}.partial`];
  if (!existsSync(folder)) throw new Error(`there is no folder ${folder}`);
  if (existsSync(file)) throw new Error('it already exists');
  try {
    await writeFile(partial, '', { mode: 0o600 });
    if (databaseUrl)
      await runTool('pg_dump', ['--format=custom', `--file=${partial}`], { databaseUrl, signal });
    else backUpSqlite(databaseFile, partial);
    await seal(partial, signal);
    await rename(partial, file);
  } finally {
    for (const left of [partial, `${partial}-journal`]) await rm(left, { force: true });
  }
}

export const backUp = (config, file, signal) =>
  writeBackup(config, file, signal).catch((cause) => {
    throw new Error(`cannot back up to ${file}: ${reasonOf(cause, signal)}`, { cause });
  });
