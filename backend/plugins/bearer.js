import { findCaller } from '../models/tokens.js';
import { Refusal } from '../refusal.js';
import { hashSecret } from '../services/secrets.js';

export const bearerOf = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

/**
 * Closes every route whose schema does not declare `security` of its own, and sets `request.caller`.
 * It runs before the body is read, so a stranger cannot make the server parse one.
 */
export function requireBearer(app) {
  async function authenticate(request) {
    const token = bearerOf(request);
    request.caller = token && (await findCaller(app.context.db, hashSecret(token)));
    if (!request.caller) throw new Refusal('unauthorized');
  }

  app.decorateRequest('caller', null);
  app.addHook('onRoute', (route) => {
    if (!route.schema?.security) route.onRequest = [authenticate].concat(route.onRequest ?? []);
  });
}
