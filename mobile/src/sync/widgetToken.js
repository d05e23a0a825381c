import { routes } from '../api/routes.js';
import { createQueue } from '../db/queue.js';
import { readStanding } from '../db/account/standing.js';
import { isOnServer } from '../domain/standing.js';
import { ignoreServerFailure } from './account/failures.js';

const KEY = 'token';

/**
 * Gives `keepWidgetToken(keychain)`, after which that keychain holds a token for the iOS widget if
 * the phone is signed in to a log on the server, and none otherwise. The server is asked once a
 * launch, and again when the phone's own token or its log has changed.
 */
export function createWidgetToken({ db, session, status }) {
  const enqueue = createQueue();
  let keptFor;

  async function keep(keychain) {
    const standing = await db.read(readStanding);
    const token = isOnServer(standing.phase) && (await session.tokenOf(standing));
    const seat = token ? `${token} ${standing.household_id}` : null;
    if (seat === keptFor || (seat && status.getState().offline)) return;
    // Sent plainly: signing in again is the sync's to do.
    const reply = token && (await session.send(routes.widgetToken(), { token }));
    await (reply ? keychain.set(KEY, reply.token) : keychain.remove(KEY));
    keptFor = seat;
  }

  return (keychain) => enqueue(() => keep(keychain).catch(ignoreServerFailure));
}
