import { z } from 'zod';
import { displayNameRule } from '#core';
import { createInvite, redeemInvite } from '../services/invites.js';
import { householdParams, instant, log, omittable, typedCode } from './schemas.js';

export function inviteRoutes(app, context) {
  app.post('/households/:id/invites', {
    schema: {
      summary: 'Makes the one live invite code of a log, for its owner',
      params: householdParams,
      response: {
        200: z.object({ code: z.string(), expires_at: instant, link: z.url().nullable() }),
      },
    },
    handler: ({ caller, params }) => createInvite(context, caller.user_id, params.id),
  });

  app.post('/invites/redeem', {
    schema: {
      summary: 'Joins the log of an invite code, or with `preview` only shows it',
      body: z.object({
        code: typedCode,
        display_name: omittable(displayNameRule),
        preview: omittable(z.boolean()),
      }),
      response: { 200: log },
    },
    handler: ({ caller, ip, body }) =>
      redeemInvite(context, { user_id: caller.user_id, address: ip }, body),
  });
}
