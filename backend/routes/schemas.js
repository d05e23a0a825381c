import { z } from 'zod';
import {
  MEMBER_COLOURS,
  RECORD_KINDS,
  displayNameRule,
  idRule,
  LIMITS,
  normalise,
  userIdRule,
} from '#core';
import { REFUSAL_STATUS } from '../refusal.js';

/** As a route's `security`, these let in callers with no token. */
export const OPEN = [];
export const BEARER_OPTIONAL = [{}, { bearer: [] }];

/** A field that may be missing, null or empty: clients spell "nothing" in all three ways. */
export const omittable = (rule) =>
  z.preprocess((value) => (value === null || value === '' ? undefined : value), rule.optional());

/** A code as people type it: in any case or width, with spaces or a dash. */
export const typedCode = z
  .string()
  .max(200, { abort: true })
  .overwrite((text) =>
    normalise(text, 'NFKC')
      .toUpperCase()
      .replace(/[\s\p{Pd}\p{C}]/gu, ''),
  );

/** What a joiner shows: the code, with the key if it came in a link. */
export const givenInvite = z.object({ code: typedCode, key: omittable(typedCode) });

export const instant = z.iso.datetime();
export const nothing = z.null().describe('Done');

export const householdParams = z.object({ id: idRule });

export const appearance = z.object({
  display_name: displayNameRule.optional(),
  colour: omittable(z.enum(MEMBER_COLOURS)),
});

export const deviceSecret = z.string().min(16);

export const count = z.int().min(0);

/** What a member last merged or imported, or took back. `at` has one spelling, to compare as text. */
export const brought = z.object({
  how: z.enum(['merged', 'imported', 'undone']),
  entries: count,
  measurements: count,
  changed: count,
  // The children that came with it.
  children: z
    .array(idRule)
    .max(2 * LIMITS.children)
    .optional(),
  at: z.iso.datetime({ precision: 3 }),
});

export const shutOut = z.object({ body: z.string(), seal: z.string(), at: instant });

export const member = z.object({
  user_id: userIdRule,
  account_id: userIdRule.nullable(),
  display_name: z.string(),
  colour: z.enum(MEMBER_COLOURS),
  role: z.enum(['owner', 'member']),
  joined_at: instant,
  left_at: instant.nullable(),
  left_reason: z.enum(['left', 'removed', 'moved']).nullable(),
  profile_at: instant.nullable(),
  brought: brought.nullable(),
  shut_outs: z.array(shutOut).optional(),
});

export const log = z.object({
  household_id: idRule,
  baby: RECORD_KINDS.babies.schema,
  babies: z.array(RECORD_KINDS.babies.schema),
  members: z.array(member),
});

export const account = log.extend({
  user_id: userIdRule,
  email: z.email().nullable(),
  household_id: log.shape.household_id.nullable(),
  baby: log.shape.baby.nullable(),
  why_no_log: z.enum(['left', 'removed', 'moved', 'household_deleted']).nullable(),
  phones: count,
  partner_phones: count.nullable(),
  last_joined_at: instant.nullable(),
  earlier_household_ids: z.array(idRule),
  named_elsewhere: z.boolean(),
});

export const refusal = z
  .looseObject({ error: z.enum(Object.keys(REFUSAL_STATUS)) })
  .describe('A refusal, which stores nothing');
