import { syncRoutes } from '../api/syncRoutes.js';

/**
 * Tells the phone that there may be something to pull. It only makes things sooner: the poll never
 * depends on it.
 *
 * @typedef {object} Notifier
 * @property {() => () => void} register Starts listening, and gives a function that stops it.
 * @property {(handler: Function) => () => void} onMessage Gives a function that unsubscribes.
 */

/** A `Notifier` that does nothing over the network. Whoever holds it can `emit` a message. */
export function createLocalNotifier() {
  const handlers = new Set();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
      return () => (isRegistered = false);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit(message) {
      if (isRegistered) for (const handler of handlers) handler(message);
    },
  };
}

const REPEAT_AFTER_MS = 4000;

/**
 * A `Notifier` that holds a request open until the log changes. The scheduler has it `listenFrom`
 * where each sync ends. Its message is `{ from, page }`, which spares the phone a pull.
 */
export function createLongPoll({ session, now }) {
  const { onMessage, emit, register } = createLocalNotifier();
  let open = null;
  let last = null;

  function hangUp() {
    open?.abort();
    open = null;
    last = null;
  }

  async function listenFrom(from) {
    // A proxy that answers or fails at once must not turn this into a busy loop.
    const isRepeat = last?.cursor === from.cursor && Math.abs(now() - last.at) < REPEAT_AFTER_MS;
    if (open || isRepeat) return;
    open = new AbortController();
    last = { cursor: from.cursor, at: now() };
    const { signal } = open;
    // A failure carries no page. The sync that it sets off meets the cause, if it matters.
    const page = await session
      .tokenOf(from)
      .then((token) => session.send(syncRoutes.wait(from), { token, signal }))
      .catch(() => null);
    if (signal.aborted) return;
    open = null;
    emit(page && { from, page });
  }

  return { register, onMessage, listenFrom, hangUp };
}
