import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { runTool } from './postgresTools.js';
import { readSqlite } from './sqlite.js';
import { sizeOf } from './sqliteFiles.js';

/** One read transaction: a consistent copy that holds up no writer. */
export const copySqlite = (connection, file) => connection.prepare('vacuum into ?').run(file);

function backUpSqlite(source, file) {
  if (!sizeOf(source)) throw new Error(`there is no database at ${source}: check DATA_DIR`);
  readSqlite(source, (connection) => copySqlite(connection, file));
}

/** Copies the database to a new file, which appears only once it is whole. */
export async function backUp({ databaseUrl, databaseFile }, file) {
  if (existsSync(file)) throw new Error(`${file} already exists`);
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    if (databaseUrl)
      await runTool('pg_dump', ['--format=custom', `--file=${partial}`], databaseUrl);
    else backUpSqlite(databaseFile, partial);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
