/** A second tap within this time is the finger bouncing, in the app and on the widget. */
export const BOUNCE_MS = 400;
// Half a touch target: any further, and the finger was aimed anew.
const SAME_SPOT = 24;

/**
 * Whether a `press` only echoes the `previous` one. It may land on another control, which the first
 * has just put under the finger. Only a control that `repeats` takes its own echo as a new press.
 */
export function isBounce(press, previous) {
  if (!previous || (press.repeats && press.label === previous.label)) return false;
  const distance = Math.hypot(press.x - previous.x, press.y - previous.y);
  return distance < SAME_SPOT && Math.abs(press.at - previous.at) < BOUNCE_MS;
}
