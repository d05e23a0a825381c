import { wasDeleted } from '../models/deletions.js';
import { findCaller } from '../models/tokens.js';
import { deletedAccount, Refusal } from '../refusal.js';
import { hashSecret } from '../services/secrets.js';

export const bearerOf = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

/** A hook that sets `request.caller` to whom `find(db, hash)` takes the bearer for, or refuses. */
export const authenticateWith = (find) => async (request) => {
  const { db } = request.server.context;
  const token = bearerOf(request);
  const hash = token && hashSecret(token);
  request.caller = hash && (await find(db, hash));
  if (request.caller) return;
  throw hash && (await wasDeleted(db, hash)) ? deletedAccount() : new Refusal('unauthorized');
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
