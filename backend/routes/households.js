import { z } from 'zod';
import { displayNameRule, LIMITS, RECORD_KINDS, userIdRule } from '#core';
import { deleteEarlierLog } from '../services/deletion.js';
import { createHousehold } from '../services/households.js';
import { editMember } from '../services/profiles.js';
import { removeMember } from '../services/shutOuts.js';
import {
  appearance,
  brought,
  householdParams,
  instant,
  log,
  member,
  nothing,
  omittable,
} from './schemas.js';

const memberParams = householdParams.extend({ userId: userIdRule });
const newBaby = RECORD_KINDS.babies.schema.partial({ id: true, updated_at: true });
const author = member
  .pick({ user_id: true, colour: true })
  .extend({ account_id: omittable(userIdRule), display_name: displayNameRule });
const authors = z.array(author).max(LIMITS.authors).default([]);

export function householdRoutes(app, context) {
  app.put('/households/:id', {
    schema: {
      summary: "Puts a linked account's log on the server. A repeat changes nothing",
      params: householdParams,
      body: appearance.extend({
        baby: newBaby,
        authors,
      }),
      response: { 200: log },
    },
    handler: ({ caller, params, body }) =>
      createHousehold(context, caller.user_id, params.id, body),
  });

  app.delete('/households/:id', {
    schema: {
      summary: 'Erases a solo log that its owner has moved out of',
      params: householdParams,
      response: { 204: nothing },
    },
    async handler({ caller, params }, reply) {
      await deleteEarlierLog(context, caller.user_id, params.id);
      reply.code(204);
    },
  });

  app.patch('/households/:id/members/:userId', {
    schema: {
      summary: "Changes the caller's own name or colour, or tells what they brought",
      params: memberParams,
      body: appearance.extend({
        profile_at: omittable(instant),
        brought: omittable(brought),
        authors,
      }),
      response: { 200: member },
    },
    handler: ({ caller, params, body }) => editMember(context, caller.user_id, params, body),
  });

  app.delete('/households/:id/members/:userId', {
    schema: {
      summary: 'The owner removes the member, or the member leaves',
      params: memberParams,
      response: { 204: nothing },
    },
    async handler({ caller, params }, reply) {
      await removeMember(context, caller.user_id, params);
      reply.code(204);
    },
  });
}
