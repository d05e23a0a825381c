import { createHash } from 'node:crypto';
import { z } from 'zod';
import { RECORD_KINDS, toInstant } from '#core';
import { VERSION } from '../version.js';
import { isPartnerBehind } from './children.js';

// Changes whenever what this server accepts may have, so that phones offer again what it refused.
const RULES = createHash('sha256')
  .update(VERSION)
  .update(JSON.stringify(Object.values(RECORD_KINDS).map(({ schema }) => z.toJSONSchema(schema))))
  .digest('hex')
  .slice(0, 8);

/**
 * Where a log stands: the change time and the mark of its last write, and the rules that it is kept by.
 * Whoever asks for every child also hears of them, and so that this server can hold them.
 */
export const describeHead = async (db, reader, { children }) => ({
  changed_at: toInstant(reader.clock),
  mark: reader.mark,
  rules: RULES,
  ...(children && {
    first_child: reader.baby_id,
    children: reader.children,
    partner_behind: await isPartnerBehind(db, reader, reader.user_id),
  }),
});
