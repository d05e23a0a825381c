import { BOUNCE_MS } from '@baby-log/core';

// Half a touch target: any further, and the finger was aimed anew.
const SAME_SPOT = 24;

/**
 * Whether a `press` only echoes the `previous` one: on the same `control`, unless that `repeats`,
 * or on another that the first press has just put under the finger, at the same `spot`.
 */
export function isBounce(press, previous) {
  if (!(Math.abs(press.at - previous?.at) < BOUNCE_MS)) return false;
  if (press.control === previous.control) return !press.repeats;
  const [here, there] = [press.spot, previous.spot];
  return Boolean(here && there) && Math.hypot(here.x - there.x, here.y - there.y) < SAME_SPOT;
}
