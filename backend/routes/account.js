import { z } from 'zod';
import { userIdRule } from '#core';
import { describeAccount } from '../services/accounts.js';
import { deleteAccount } from '../services/deletion.js';
import { claimEarlierId } from '../services/emailSignIn.js';
import { account, deviceSecret, nothing } from './schemas.js';

export function accountRoutes(app, context) {
  app.get('/account', {
    schema: { summary: 'The caller, and the log that they are in', response: { 200: account } },
    handler: ({ caller }) => describeAccount(context.db, caller),
  });

  app.post('/account/earlier-ids', {
    schema: {
      summary: "Counts an anonymous id, and the name that it left in any log, as the caller's",
      body: z.object({ user_id: userIdRule, secret: deviceSecret }),
      response: { 204: nothing },
    },
    async handler({ caller, body }, reply) {
      await claimEarlierId(context, caller.user_id, body);
      reply.code(204);
    },
  });

  app.delete('/account', {
    schema: { summary: 'Erases the account and the logs that it owns', response: { 204: nothing } },
    async handler({ caller }, reply) {
      await deleteAccount(context, caller.user_id);
      reply.code(204);
    },
  });
}
