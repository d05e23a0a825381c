// A backup ends with the hash of all that comes before. SQLite and `pg_restore` ignore that line.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { sizeOf } from './sqliteFiles.js';

const LABEL = '\nBaby Log backup, SHA-256 ';
const SEAL_BYTES = LABEL.length + 64;

async function sealOf(file, bytes, signal) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file, { end: bytes - 1, signal })) hash.update(chunk);
  return LABEL + hash.digest('hex');
}

/** Adds the seal to a finished backup, and flushes it to disk. */
export async function seal(file, signal) {
  const line = await sealOf(file, sizeOf(file), signal);
  const handle = await open(file, 'a');
  try {
    await handle.appendFile(line);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Throws if a backup differs from what was sealed. Resolves to whether it has a seal at all. */
export async function checkSeal(file, signal) {
  const start = Math.max(sizeOf(file) - SEAL_BYTES, 0);
  // Twice as far back, to find a seal that has lost its end.
  const tail = await text(createReadStream(file, { start: Math.max(start - SEAL_BYTES, 0) }));
  if (!tail.includes(LABEL)) return false;
  if (start > 0 && tail.endsWith(await sealOf(file, start, signal))) return true;
  throw new Error('it was changed or cut short after it was written');
}
