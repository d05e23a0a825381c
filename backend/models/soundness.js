import { crc32 } from 'node:zlib';
import { z } from 'zod';
import { RECORD_KINDS } from '#core';

export const checksumOf = (body) => crc32(body);

const essentials = (kind, fields, more) =>
  RECORD_KINDS[kind].schema
    .pick(Object.fromEntries(['id', ...fields].map((field) => [field, true])))
    .extend({ updated_at: z.string(), ...more });

// What no phone can store a record without.
const ESSENTIALS = {
  entries: essentials('entries', ['type', 'started_at']),
  measurements: essentials('measurements', ['measured_on']),
  babies: essentials('babies', ['birth_date', 'sex'], { name: z.string() }),
};

/** Whether a stored row is as it was written. One from before checksums can only be seen to make sense. */
export function isSound({ kind, body, checksum }) {
  if (typeof checksum === 'number') return checksumOf(body) === checksum;
  try {
    return ESSENTIALS[kind].safeParse(JSON.parse(body)).success;
  } catch {
    return false;
  }
}
