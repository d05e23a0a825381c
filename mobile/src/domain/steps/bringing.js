import { isFromFile, isLasting, isTakenBack, rewrite, stampOf } from '@baby-log/core';
import { isOpenSleep, isStaleSleep, runningSleeps } from '../sleep.js';
import { correctionsOf, differingValues, withChanges } from './changes.js';
import { valuesLacking } from './measurements.js';
import { isKeyed, isOwnExport } from './planned.js';

/**
 * What a step does to one record that the log holds.
 *
 * @typedef {object} Bringing
 * @property {'added' | 'changed' | 'held' | 'overruled'} effect One that is only `held` is in the log
 *   by another step, and from now on by this one too. An `overruled` copy writes nothing.
 * @property {object} before
 * @property {object} after
 */

/** @returns {?Bringing} For a live record to which a step brings `after`, which may be no change. */
export function toLiveRecord(before, after, nowMs) {
  if (after !== before) return { effect: 'changed', before, after };
  return isLasting(before, nowMs) ? null : { effect: 'held', before, after };
}

/** A record that an Undo took out comes back for the child that this step brings it for. */
export const forChildOf = ({ baby_id }, record) =>
  record.baby_id === baby_id ? record : rewrite(record, { baby_id });

/**
 * What a file's row, the `item` that makes the `record`, does to the `stored` record that stands for
 * it. `ofDay` has the log's measurements of that day.
 *
 * @returns {?Bringing}
 */
export function bringRow({ item, record, stamp }, stored, { ofDay, nowMs }) {
  const { kind } = item;
  const { origin } = record;
  const differing = () => differingValues(kind, record, stored, isKeyed(item));
  if (isTakenBack(stored)) {
    // What an undone file said is nobody's now. What a parent stated is still theirs.
    const values = differing();
    const isStated = Object.keys(values).some((field) => !isFromFile(stampOf(stored, field)));
    const after = isStated ? stored : withChanges(kind, stored, { ...values, origin }, stamp);
    return { effect: 'added', before: stored, after: forChildOf(record, after) };
  }
  if (stored.deleted) return null;
  // Our own export gives a combined pair as one entry, which corrects neither.
  const isOfPair = isOwnExport(item) && stored.combined_with;
  if (stored.origin === origin || isOfPair) return toLiveRecord(stored, stored, nowMs);

  const changes = {
    ...correctionsOf(kind, differing(), stored, stamp),
    ...(kind === 'measurements' && valuesLacking(record, stored, ofDay)),
  };
  const isChanged = Object.keys(changes).length > 0;
  const after = isChanged ? withChanges(kind, stored, { ...changes, origin }, stamp) : stored;
  return toLiveRecord(stored, after, nowMs);
}

/** @returns {Bringing[]} For an entry that an earlier reading made in error: none if it was edited. */
export function removeStray(stored) {
  if (stored.deleted || !isFromFile(stored.updated_at)) return [];
  const after = withChanges('entries', stored, { deleted: true });
  return [{ effect: 'changed', before: stored, after }];
}

/**
 * Gives whether a file's sleep has no end and cannot be running, and would only put a warning on
 * Home. One is running if no sleep of the files or the log has ended since, and none runs in the log.
 */
export function judgeOpenSleeps(logged, lastEnd, now) {
  const ended = lastEnd ? [{ type: 'sleep', ended_at: lastEnd }] : [];
  const isAsleepHere = runningSleeps(logged, now).length > 0;
  return (record) => {
    const sleep = { ended_at: null, updated_at: '', ...record };
    return isOpenSleep(sleep) && (isAsleepHere || isStaleSleep(sleep, [...logged, ...ended], now));
  };
}
