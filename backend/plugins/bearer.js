import { findCaller } from '../models/tokens.js';
import { Refusal } from '../refusal.js';
import { hashSecret } from '../services/secrets.js';

export const bearerOf = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

/** A hook that sets `request.caller` to whom `find(db, hash)` takes the bearer for, or refuses. */
export const authenticateWith = (find) => async (request) => {
  const token = bearerOf(request);
  request.caller = token && (await find(request.server.context.db, hashSecret(token)));
  if (!request.caller) throw new Refusal('unauthorized');
};

/**
 * Closes every route whose schema does not declare `security` of its own, and sets `request.caller`.
 * It runs before the body is read, so a stranger cannot make the server parse one.
 */
export function requireBearer(app) {
  const authenticate = authenticateWith(findCaller);
  app.decorateRequest('caller', null);
  app.addHook('onRoute', (route) => {
    if (!route.schema?.security) route.onRequest = [authenticate].concat(route.onRequest ?? []);
  });
}
