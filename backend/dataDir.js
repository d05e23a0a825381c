// Where the data is when DATA_DIR does not say.
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '..');

export const DATABASE_NAME = 'baby-log.sqlite';
export const HOME_DATA_DIR = path.join(homedir(), '.baby-log');
/** The one that `npm start` uses. */
export const CHECKOUT_DATA_DIR = path.join(ROOT, 'data');

const listInUse = () =>
  [HOME_DATA_DIR, CHECKOUT_DATA_DIR].filter((dir) => existsSync(path.join(dir, DATABASE_NAME)));

/** The folder that has a database. With none, a command run in a checkout does as `npm start`. */
export function dataDirToServe() {
  const isInCheckout = process.cwd() === ROOT && existsSync('scripts/start.js');
  return listInUse()[0] ?? (isInCheckout ? CHECKOUT_DATA_DIR : HOME_DATA_DIR);
}

/** The same, for a command that must not pick the wrong one of two. */
export function onlyDataDir() {
  const inUse = listInUse();
  if (inUse.length > 1)
    throw new Error(`set DATA_DIR: ${inUse.join(' and ')} both have a database`);
  return dataDirToServe();
}
