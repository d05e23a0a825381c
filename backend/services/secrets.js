import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** For tokens and device secrets, which are too long to guess. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

/** For codes and addresses, which anyone with the database could find by trying them all. */
export const keyedHash = ({ secretKey }, ...parts) =>
  createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');
