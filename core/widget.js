import { z } from 'zod';
import { BOUNCE_MS } from './limits.js';
import { idRule, toInstant } from './records.js';

// A widget's tap can reach the log twice: from the iOS widget straight to the server, and through
// the app. Both ways go by these rules, so both make the same entry.

/** The entry types that the widget has buttons for. */
export const TAP_TYPES = ['feed', 'diaper'];

export const millisecondsRule = z.int().min(0).max(Date.UTC(9999));

// Whatever passes this also passes the record rules, so no tap can fail the import of the others.
export const tapRule = z.object({
  // Swift spells a UUID in capitals.
  id: idRule.toLowerCase(),
  type: z.enum(TAP_TYPES),
  tappedAt: millisecondsRule,
  // The child that the widget showed. A tap with none is the first child's.
  babyId: idRule.optional(),
});

/**
 * The entries that queued taps stand for, oldest first and without bounces. Each is stamped with its
 * tap's time, so however late it arrives, it is older than any edit or deletion of it.
 */
export function entriesOfTaps(taps) {
  const previous = {};
  return [...taps]
    .sort((a, b) => a.tappedAt - b.tappedAt || (a.id < b.id ? -1 : 1))
    .filter(({ type, tappedAt, babyId }) => {
      const button = `${type} ${babyId}`;
      const isBounce = tappedAt - previous[button] < BOUNCE_MS;
      previous[button] = tappedAt;
      return !isBounce;
    })
    .map(({ id, type, tappedAt, babyId }) => {
      const at = toInstant(tappedAt);
      return { id, type, started_at: at, updated_at: at, ...(babyId && { baby_id: babyId }) };
    });
}
