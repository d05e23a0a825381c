import { setImmediate } from 'node:timers/promises';

const GIVE_UP_MS = 30_000;

export const never = () => new Promise(() => {});

/** Waits for `condition` without a timer, since tests replace those. */
export async function until(condition) {
  const deadline = performance.now() + GIVE_UP_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never came true: ${condition}`);
    await setImmediate();
  }
}
