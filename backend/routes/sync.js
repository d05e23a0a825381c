import { z } from 'zod';
import { KINDS, LIMITS, RECORD_KINDS, idRule } from '#core';
import { pull, pullWhenChanged } from '../services/pull.js';
import { push } from '../services/push.js';
import { instant, member, omittable } from './schemas.js';

const JSON_TYPE = 'application/json; charset=utf-8';

const byKind = (toRule) =>
  Object.fromEntries(
    Object.entries(RECORD_KINDS).map(([kind, { schema }]) => [kind, toRule(schema)]),
  );

// Described, but checked later and one by one, so that a bad record holds up no other.
export function uncheckedList(schema) {
  const { $schema, ...description } = z.toJSONSchema(schema, { io: 'input' });
  return z.array(z.unknown().meta(description)).default([]);
}

const changeTime = omittable(
  z.iso.datetime({ offset: true }).transform((text) => Date.parse(text)),
);
const target = z.object({
  household_id: omittable(idRule),
  seen: changeTime,
  seen_mark: omittable(z.coerce.number().int()),
});
const cursor = target.extend({
  since: changeTime,
  children: omittable(z.stringbool()),
  count: omittable(z.stringbool()),
  latest_since: changeTime,
});

const head = z.object({
  changed_at: instant,
  mark: z.int(),
  rules: z.string(),
  first_child: idRule.optional(),
  children: z.int().optional(),
  partner_behind: z.boolean().optional(),
});
const records = z.object({ ...byKind(z.array), server_time: instant });
const page = records.extend({
  latest: z.object(byKind(z.array)).optional(),
  members: z.array(member),
  next_since: instant,
  has_more: z.boolean(),
  remaining: z.int().optional(),
  head: head.optional(),
});
const rejection = z.object({
  kind: z.enum(KINDS),
  id: z.string().nullable(),
  field: z.string().nullable(),
  error: z.string(),
});

export function syncRoutes(app, context) {
  app.post('/sync/push', {
    bodyLimit: LIMITS.pushBytes,
    schema: {
      summary: 'Stores records, last writer wins. Returns the stored row of each that lost',
      body: target.extend({
        since: changeTime,
        if_seen: omittable(z.boolean()),
        children: omittable(z.boolean()),
        ...byKind(uncheckedList),
      }),
      response: {
        200: records.extend({
          rejected: z.array(rejection),
          changed_at: instant,
          head,
          page: page.optional(),
        }),
      },
    },
    handler: async ({ caller, body }) => push(context, caller, body),
  });

  app.get('/sync/pull', {
    schema: {
      summary: 'A page of what changed on the server after `since`',
      querystring: cursor.extend({ previous: omittable(z.stringbool()) }),
      response: { 200: page },
    },
    handler({ caller, query }, reply) {
      reply.type(JSON_TYPE);
      return pull(context, caller, query);
    },
  });

  app.get('/sync/wait', {
    schema: {
      summary: 'The same page as soon as there is a change, or an empty one after 25 s',
      querystring: cursor,
      response: { 200: page },
    },
    async handler({ caller, query }, reply) {
      const { waiters, config } = context;
      const household_id = query.household_id ?? caller.household_id;
      // The watch starts before the clock is read, so no change can fall between the two.
      const waiter = waiters.watch(household_id, config.waitMs);
      reply.raw.once('close', waiter.end);
      try {
        return await pullWhenChanged(context, caller, { ...query, household_id }, waiter);
      } finally {
        waiter.end();
        reply.type(JSON_TYPE);
        if (waiters.isClosed) reply.header('connection', 'close');
      }
    },
  });
}
