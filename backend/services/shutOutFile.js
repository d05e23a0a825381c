// A restore takes the database back, and leaves this file as it is.
import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const fileOf = (config) => path.join(config.dataDir, 'shut-outs.jsonl');

/** Notes a shut-out that has been committed. It stands whether or not the file can take it. */
export async function fileShutOut({ config, log }, { body }) {
  try {
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    // The break comes first, so that a line which a crash cut short spoils no other.
    await appendFile(fileOf(config), `\n${body}`, { mode: 0o600, flush: true });
  } catch (err) {
    log.error(
      { err },
      'DATA_DIR could not take a shut-out: after a restore, only phones repeat it',
    );
  }
}

const endOfPhones = z.object({
  user_id: z.string(),
  earlier_ids: z.array(z.string()),
  until: z.int(),
  spared: z.string(),
  at: z.int(),
});
const endOfSeat = z.object({
  household_id: z.string(),
  reason: z.enum(['left', 'removed']),
  at: z.int(),
});

function isShutOut(line) {
  try {
    return endOfPhones.or(endOfSeat).safeParse(JSON.parse(line)).success;
  } catch {
    return false;
  }
}

/** The body of each shut-out in the file, oldest first. A damaged line is passed over. */
export async function readShutOutFile(config) {
  if (!existsSync(fileOf(config))) return [];
  return (await readFile(fileOf(config), 'utf8')).split('\n').filter(isShutOut);
}
