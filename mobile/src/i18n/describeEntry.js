import { lengthOf } from '@baby-log/core';
import { KINDS_OF_TYPE } from '../domain/entryForm.js';

function sleepDetails({ entry, isStale, beganEarlier }, t, format) {
  if (!entry.ended_at) return [t(isStale ? 'entry.needsEnd' : 'entry.asleep')];
  const until = t('entry.until', { time: format.time(entry.ended_at) });
  return [format.duration(lengthOf(entry)), beganEarlier ? t('entry.fromDayBefore') : until];
}

/** The `title` and `detail` of a timeline's row, `{ entry, isStale?, beganEarlier? }`. */
export function describeEntry(row, t, format) {
  const { entry } = row;
  const kind = entry[KINDS_OF_TYPE[entry.type]?.field];
  // A bath is a bath, not an "other", and Korean has no word that covers both milk and solids.
  const isTitledByKind = kind && (entry.type === 'other' || kind === 'solids');
  const details =
    entry.type === 'sleep'
      ? sleepDetails(row, t, format)
      : [
          kind && !isTitledByKind && t(`kinds.${kind}`),
          entry.amount_ml !== null && format.quantity('amount_ml', entry.amount_ml),
          entry.ended_at && format.duration(lengthOf(entry)),
        ];
  return {
    title: t(isTitledByKind ? `kinds.${kind}` : `types.${entry.type}`),
    detail: [...details, entry.note?.replace(/\s+/g, ' ')].filter(Boolean).join(' · '),
  };
}
