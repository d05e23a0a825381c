import { editsOf, effectOfCopy, isTakenBack, foldRecord, rewrite, stampOf } from '@baby-log/core';
import { forChildOf, toLiveRecord } from './bringing.js';
import { differenceOf, withChanges } from './changes.js';
import { valuesLacking } from './measurements.js';

/**
 * What a set-aside log's `copy` does to the `stored` record of its id. The copy names its child as
 * this log does. Nothing that was deleted in a
 * copy is deleted in the log. The `clashes` are those of `foldRecord`.
 *
 * @returns {?(import('./bringing.js').Bringing & { clashes?: object[] })}
 */
export function bringCopy(kind, copy, stored, nowMs) {
  const bringing = bringValues(kind, copy, stored, nowMs);
  return isTakenBack(stored) ? { ...bringing, after: forChildOf(copy, bringing.after) } : bringing;
}

function bringValues(kind, copy, stored, nowMs) {
  if (copy.deleted) {
    if (!isTakenBack(stored)) return null;
    return { effect: 'held', before: stored, after: rewrite(stored, { undone: null }) };
  }
  const effect = effectOfCopy(copy, stored);
  // A copy that lists the same steps is no second source of the record.
  const isSecondSource = !stored.deleted && copy.steps !== stored.steps;
  const unchanged = isSecondSource ? toLiveRecord(stored, stored, nowMs) : null;
  const isNewer = effect === 'added' && stampOf(copy, 'rest') > stampOf(stored, 'rest');
  if (editsOf(copy).length === 0 && effect !== 'changed' && !isNewer)
    return effect ? { effect, before: stored, after: stored } : unchanged;

  // A record that the log has keeps its child, unless a parent has moved the copy since.
  const { record: after, clashes } = foldRecord(kind, copy, stored);
  const bringing = { effect, before: stored, after, clashes };
  if (effect === 'added') return bringing;
  const isChanged = Object.keys(differenceOf(kind, stored, after).after).length > 0;
  if (isChanged && !stored.deleted) return { ...bringing, effect: 'changed' };
  if (unchanged) return { ...bringing, effect: 'held' };
  return clashes.length > 0 ? { ...bringing, effect: 'overruled' } : null;
}

/** As `bringCopy`, for a measurement that the log has under another id, among those `ofDay`. */
export function bringMeasurement(copy, stored, ofDay, nowMs) {
  const lacking = valuesLacking(copy, stored, ofDay);
  const after =
    Object.keys(lacking).length > 0 ? withChanges('measurements', stored, lacking) : stored;
  const bringing = toLiveRecord(stored, after, nowMs);
  return bringing && { ...bringing, isAlias: true };
}
