import { createHash } from 'node:crypto';
import { z } from 'zod';
import { RECORD_KINDS, toInstant } from '#core';
import { VERSION } from '../version.js';

// Changes whenever what this server accepts may have, so that phones offer again what it refused.
const RULES = createHash('sha256')
  .update(VERSION)
  .update(JSON.stringify(Object.values(RECORD_KINDS).map(({ schema }) => z.toJSONSchema(schema))))
  .digest('hex')
  .slice(0, 8);

/** Where a log stands: the stamp and the mark of its last write, and the rules that it is kept by. */
export const describeHead = ({ clock, mark }) => ({
  changed_at: toInstant(clock),
  mark,
  rules: RULES,
});
