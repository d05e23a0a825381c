import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** For tokens and device secrets, which are too long to guess. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

/** Unlike a rename, a link never replaces a file: processes that start together end with one key. */
function makeKeyFile(file) {
  const draft = `${file}.${randomToken()}`;
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    rmSync(draft);
  }
}

/** The key of `keyedHash`, made on first use. No database or backup holds it. */
export function readKeyFile(file) {
  if (!existsSync(file)) makeKeyFile(file);
  return readFileSync(file, 'utf8');
}

/** For codes and addresses, which anyone with the database could find by trying them all. */
export const keyedHash = ({ secretKey }, ...parts) =>
  createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');
