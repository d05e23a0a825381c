import { setTimeout as sleep } from 'node:timers/promises';
import { isLockTimeout } from '../database/postgres.js';
import { Refusal } from '../refusal.js';
import { createTurns } from '../services/turns.js';

const WRITING = ['POST', 'PUT', 'PATCH', 'DELETE'];
const RETRY_MS = 400;

/** Waits for a locked row between tries, and so without holding one of the database's connections. */
async function untilUnlocked(deadline, write) {
  for (;;) {
    try {
      return await write();
    } catch (error) {
      if (!isLockTimeout(error) || performance.now() > deadline) throw error;
      await sleep(RETRY_MS * (0.5 + Math.random()));
    }
  }
}

/**
 * Runs each household's writes one at a time. Its lock would do that too, but with every waiting
 * write on a connection of its own, and a lock that was left behind would soon take them all.
 */
export function guardWrites(app) {
  const { config, health } = app.context;
  const takeTurn = createTurns(1);

  const guard = (handler) => async (request, reply) => {
    const { caller, id } = request;
    const deadline = performance.now() + config.lockWaitMs;
    const endTurn = await takeTurn(caller?.household_id ?? caller?.user_id ?? id);
    try {
      return await untilUnlocked(deadline, () => handler(request, reply));
    } catch (error) {
      if (!(error instanceof Refusal) && !isLockTimeout(error)) health.noteFailedWrite();
      throw error;
    } finally {
      endTurn();
    }
  };

  app.addHook('onRoute', (route) => {
    if (WRITING.includes(route.method)) route.handler = guard(route.handler);
  });
}
