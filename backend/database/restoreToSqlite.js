import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { copySqlite } from './backup.js';
import { isDamage } from './damage.js';
import { prepare } from './schema.js';
import { connectSqlite, readSqlite } from './sqlite.js';
import { filesOf, sizeOf, stagingFileOf } from './sqliteFiles.js';

/** A server holds a shared lock on its file for as long as it runs, and no longer. */
function refuseIfServed(file) {
  if (!sizeOf(file)) return;
  const connection = new Database(file, { timeout: 0 });
  try {
    connection.pragma('locking_mode = EXCLUSIVE');
    connection.exec('begin exclusive');
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') throw new Error(`a server is using ${file}: stop it first`);
    if (!isDamage(error)) throw error;
  } finally {
    connection.close();
  }
}

async function flush(fileOrFolder) {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

/** Moves them all: a -wal file that stayed behind would be read into the new database. */
async function moveAside(file, folder) {
  const files = filesOf(file).filter(existsSync);
  if (files.length > 0) await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const each of files) await rename(each, path.join(folder, path.basename(each)));
  if (!existsSync(folder)) return undefined;
  await flush(folder);
  const kept = path.join(folder, path.basename(file));
  return existsSync(kept) ? kept : folder;
}

export async function restoreToSqlite({ dataDir, databaseFile }, backup, { keepAs, signal }) {
  const staging = stagingFileOf(databaseFile);
  const wasCutShort = existsSync(staging);
  await writeFile(staging, '', { mode: 0o600 });
  try {
    refuseIfServed(databaseFile);
    readSqlite(backup.file, (connection) => copySqlite(connection, staging));
    const { db } = connectSqlite(staging);
    await prepare(db).finally(() => db.destroy());
    await flush(staging);
    signal?.throwIfAborted();
  } catch (error) {
    // An earlier restore may have moved the database away, and no server must start without one.
    if (!wasCutShort) await rm(staging);
    await rm(`${staging}-journal`, { force: true });
    throw error;
  }

  // A restore that was killed among the renames has left word of its folder, and this one goes on.
  const note = `${staging}-keeps`;
  if (!wasCutShort || !sizeOf(note)) await writeFile(note, path.basename(keepAs), { flush: true });
  const kept = await moveAside(databaseFile, path.join(dataDir, await readFile(note, 'utf8')));
  await rename(staging, databaseFile);
  await rm(note);
  await flush(dataDir);
  return kept;
}
