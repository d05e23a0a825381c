import { RECORD_KINDS, userIdRule } from '#core';
import { createHousehold } from '../services/households.js';
import { editMember, removeMember } from '../services/members.js';
import { appearance, householdParams, log, member, nothing } from './schemas.js';

const memberParams = householdParams.extend({ userId: userIdRule });
const newBaby = RECORD_KINDS.babies.schema.partial({ id: true, updated_at: true });

export function householdRoutes(app, context) {
  app.put('/households/:id', {
    schema: {
      summary: "Puts a linked account's log on the server. A repeat changes nothing",
      params: householdParams,
      body: appearance.extend({ baby: newBaby }),
      response: { 200: log },
    },
    handler: ({ caller, params, body }) =>
      createHousehold(context, caller.user_id, params.id, body),
  });

  app.patch('/households/:id/members/:userId', {
    schema: {
      summary: "Changes the caller's own name or colour",
      params: memberParams,
      body: appearance,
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
