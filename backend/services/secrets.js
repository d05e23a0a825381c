import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** For tokens and device secrets, which are too long to guess. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

/** The key of `keyedHash`, made on first use. No database or backup holds it. */
export function readKeyFile(file) {
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomToken(), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8');
}

/** For codes and addresses, which anyone with the database could find by trying them all. */
export const keyedHash = ({ secretKey }, ...parts) =>
  createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');
