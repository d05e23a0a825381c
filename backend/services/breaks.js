import { setImmediate } from 'node:timers/promises';

const WORK_MS = 2;

/** Gives a function for long work to await between steps. Every so often, it lets other requests in. */
export function createBreaks() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < WORK_MS) return;
    await setImmediate();
    since = performance.now();
  };
}
