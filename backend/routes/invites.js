import { z } from 'zod';
import { displayNameRule, idRule, LIMITS } from '#core';
import { SMALL_BODY_BYTES } from '../plugins/jsonBodies.js';
import { compareCopy } from '../services/copies.js';
import { createInvite, redeemInvite, showInvite } from '../services/invites.js';
import { count, givenInvite, householdParams, instant, log, omittable } from './schemas.js';

const invite = z.object({
  code: z.string(),
  key: z.string().nullable(),
  expires_at: instant,
  link: z.url().nullable(),
});

const copy = z.object({
  id: idRule,
  field_at: omittable(z.object({ rest: instant }).catchall(instant)),
});
// The length is checked before any item is.
const stamps = z.array(z.unknown()).max(LIMITS.compareRecords).pipe(z.array(copy)).default([]);

export function inviteRoutes(app, context) {
  app.post('/households/:id/invites', {
    schema: {
      summary: 'Makes the one live invite code of a log, for its owner',
      params: householdParams,
      response: { 200: invite },
    },
    handler: ({ caller, params }) => createInvite(context, caller.user_id, params.id),
  });

  app.get('/households/:id/invites', {
    schema: {
      summary: "The log's unused invite, also an expired one, for its owner",
      params: householdParams,
      response: { 200: z.object({ invite: invite.nullable() }) },
    },
    handler: ({ caller, params }) => showInvite(context, caller.user_id, params.id),
  });

  app.post('/invites/redeem', {
    schema: {
      summary: 'Joins the log of an invite code, or with `preview` only shows it',
      body: givenInvite.extend({
        display_name: omittable(displayNameRule),
        preview: omittable(z.boolean()),
      }),
      response: { 200: log },
    },
    handler: ({ caller, ip, body }) =>
      redeemInvite(context, { user_id: caller.user_id, address: ip }, body),
  });

  app.post('/invites/compare', {
    bodyLimit: SMALL_BODY_BYTES,
    schema: {
      summary: "Counts what a joiner's copy of the log would add and change. It stores nothing",
      body: givenInvite.extend({ entries: stamps, measurements: stamps }),
      response: { 200: z.object({ entries: count, measurements: count, changed: count }) },
    },
    handler: ({ caller, ip, body }) =>
      compareCopy(context, { user_id: caller.user_id, address: ip }, body),
  });
}
