import { deleteAccount, describeAccount } from '../services/accounts.js';
import { account, nothing } from './schemas.js';

export function accountRoutes(app, context) {
  app.get('/account', {
    schema: { summary: 'The caller, and the log that they are in', response: { 200: account } },
    handler: ({ caller }) => describeAccount(context.db, caller),
  });

  app.delete('/account', {
    schema: { summary: 'Erases the account and the logs that it owns', response: { 204: nothing } },
    async handler({ caller }, reply) {
      await deleteAccount(context, caller.user_id);
      reply.code(204);
    },
  });
}
