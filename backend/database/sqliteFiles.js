import { existsSync, statSync } from 'node:fs';
import { Damage } from './damage.js';

/** The files that make up a database. Its latest writes are in the second. */
export const filesOf = (file) => [file, `${file}-wal`, `${file}-shm`];

/** Where a restore builds the new database. While it is there, no server starts. */
export const stagingFileOf = (file) => `${file}.restoring`;

export const sizeOf = (file) => statSync(file, { throwIfNoEntry: false })?.size;

/** SQLite would take each of these for a new database, and the server would start empty. */
export function checkFiles(file) {
  const staging = stagingFileOf(file);
  if (existsSync(staging))
    throw new Error(`a restore is running or was cut short. Run it again, or delete ${staging}`);
  if (sizeOf(file) === 0) throw new Damage('the file is empty');
  if (!existsSync(file) && sizeOf(`${file}-wal`) > 0)
    throw new Damage('only its -wal file is left');
}

/** Reads every page. With `check`, `integrity_check` also compares each index with its table. */
export function checkPages(connection, check = 'quick_check') {
  const verdict = connection.pragma(`${check}(1)`, { simple: true });
  if (verdict !== 'ok') throw new Damage(`the file is malformed (${verdict.split('\n').at(-1)})`);
}
